import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../shared/components/badge';
import type { ListRowProps } from '../../shared/components/list-row';
import { usePendingCommentCount } from './comment-queries';

function formatPendingCount(count: number): string {
  return `${count.toLocaleString()} waiting`;
}

export function PendingCountBadge({ count }: { count: number | null }): ReactNode {
  if (!count) return null;
  return <Badge label={formatPendingCount(count)} icon="clock" tone="accent" />;
}

/** Subscribes to the count itself, because an open action sheet keeps the props that it got. */
function LivePendingCountBadge({ memorialId }: { memorialId: string }): ReactNode {
  const count = usePendingCommentCount(memorialId);
  if (count === 0) return null;
  // At large text sizes, only the number fits beside the row's label.
  return (
    <View role="img" aria-label={formatPendingCount(count)}>
      <Badge label={count.toLocaleString()} icon="clock" tone="accent" />
    </View>
  );
}

export function createModerationMenuAction(memorialId: string): ListRowProps {
  return {
    label: 'Moderation',
    icon: 'moderation',
    trailing: <LivePendingCountBadge memorialId={memorialId} />,
    onPress: () => router.navigate(`/memorials/${memorialId}/moderation`),
  };
}
