import { router } from 'expo-router';

import { openWithVerifiedUser } from '../../features/accounts/auth-navigation';
import { canEditMemorial, type MemorialDetail } from '../../features/memorials/memorial';
import type { ListRowProps } from '../../shared/components/list-row';

/** Returns the entries of a memorial's menu that apply to the current user. */
export function useMenuActions(memorial: MemorialDetail): ListRowProps[] {
  const canEdit = canEditMemorial(memorial);
  const isOwner = memorial.role === 'owner';
  const openScreen = (name: string): void => router.navigate(`/memorials/${memorial.id}/${name}`);

  const actions: (ListRowProps | false)[] = [
    canEdit && { label: 'Edit', icon: 'edit', onPress: () => openScreen('edit') },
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
  ];
  return actions.filter((action) => action !== false);
}
