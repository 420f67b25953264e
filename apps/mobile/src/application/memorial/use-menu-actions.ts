import { router } from 'expo-router';

import { canEditMemorial, type MemorialDetail } from '../../features/memorials/memorial';
import type { ListRowProps } from '../../shared/components/list-row';

/** Returns the entries of a memorial's menu that apply to the current user. */
export function useMenuActions(memorial: MemorialDetail): ListRowProps[] {
  const canEdit = canEditMemorial(memorial);
  const openScreen = (name: string): void => router.navigate(`/memorials/${memorial.id}/${name}`);

  const actions: (ListRowProps | false)[] = [
    canEdit && { label: 'Edit', icon: 'edit', onPress: () => openScreen('edit') },
  ];
  return actions.filter((action) => action !== false);
}
