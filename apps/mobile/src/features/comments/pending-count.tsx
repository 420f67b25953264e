import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '../../shared/components/badge';
import type { ListRowProps } from '../../shared/components/list-row';
import { usePendingCommentCount } from './comment-queries';

export function PendingCountBadge({ count }: { count: number | null }): ReactNode {
  if (!count) return null;
  return <Badge label={`${count.toLocaleString()} waiting`} icon="clock" tone="accent" />;
}

/** Subscribes to the count itself, because an open action sheet keeps the props that it got. */
function LivePendingCountBadge({ memorialId }: { memorialId: string }): ReactNode {
  return <PendingCountBadge count={usePendingCommentCount(memorialId)} />;
}

export function createModerationMenuAction(memorialId: string): ListRowProps {
  return {
    label: 'Moderation',
    icon: 'moderation',
    trailing: <LivePendingCountBadge memorialId={memorialId} />,
    onPress: () => router.navigate(`/memorials/${memorialId}/moderation`),
  };
}
