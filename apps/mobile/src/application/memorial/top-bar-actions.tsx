import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { canEditMemorial, type MemorialDetail } from '../../features/memorials/memorial';
import { IconButton } from '../../shared/components/icon-button';
import { showActionSheet } from '../../shared/feedback/feedback';
import { useMenuActions } from './use-menu-actions';

interface TopBarActionsProps {
  memorial: MemorialDetail;
  /** Whether the hero, which holds the Share QR button, is out of view. */
  isCompact: boolean;
}

export function TopBarActions({ memorial, isCompact }: TopBarActionsProps): ReactNode {
  const actions = useMenuActions(memorial);
  const path = `/memorials/${memorial.id}`;
  return (
    <>
      {isCompact && (
        <IconButton
          variant="hero"
          icon="qrCode"
          label="Share QR"
          onPress={() => router.navigate(`${path}/share`)}
        />
      )}
      {!isCompact && canEditMemorial(memorial) && (
        <IconButton
          variant="hero"
          icon="edit"
          label="Edit"
          onPress={() => router.navigate(`${path}/edit`)}
        />
      )}
      {actions.length > 0 && (
        <IconButton
          variant="hero"
          icon="more"
          label="More"
          onPress={() => showActionSheet({ title: memorial.fullName, actions })}
        />
      )}
    </>
  );
}
