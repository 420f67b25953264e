import { router } from 'expo-router';

import { openWithVerifiedUser } from '../../features/accounts/auth-navigation';
import { createModerationMenuAction } from '../../features/comments/pending-count';
import { confirmLeaveMemorial } from '../../features/invites/recipient-actions';
import { canEditMemorial, type MemorialDetail } from '../../features/memorials/memorial';
import { openReportScreen } from '../../features/reports/report-navigation';
import type { ListRowProps } from '../../shared/components/list-row';

/** Returns the entries of a memorial's menu that apply to the current user. */
export function useMenuActions(memorial: MemorialDetail): ListRowProps[] {
  const canEdit = canEditMemorial(memorial);
  const isOwner = memorial.role === 'owner';
  const openScreen = (name: string): void => router.navigate(`/memorials/${memorial.id}/${name}`);

  const actions: (ListRowProps | false)[] = [
    canEdit && { label: 'Edit', icon: 'edit', onPress: () => openScreen('edit') },
    canEdit && createModerationMenuAction(memorial.id),
    isOwner && { label: 'Invites', icon: 'people', onPress: () => openScreen('invites') },
    {
      label: 'Reminders',
      icon: 'bell',
      onPress: () => openWithVerifiedUser(`/memorials/${memorial.id}/reminders`),
    },
    memorial.role !== null && {
      label: 'Who looks after it',
      icon: 'ownership',
      onPress: () => openScreen('ownership'),
    },
    isOwner && { label: 'Download a copy', icon: 'download', onPress: () => openScreen('export') },
    isOwner && {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => openScreen('delete'),
    },
    !isOwner && {
      label: 'Report this memorial',
      icon: 'flag',
      onPress: () => openReportScreen(memorial.id),
    },
    (memorial.role === 'viewer' || memorial.role === 'editor') && {
      label: 'Leave this memorial',
      icon: 'signOut',
      isDestructive: true,
      onPress: () => confirmLeaveMemorial(memorial),
    },
  ];
  return actions.filter((action) => action !== false);
}
