import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../shared/components/button';
import type { ListRowProps } from '../../shared/components/list-row';
import { confirmAction, showActionSheet } from '../../shared/feedback/feedback';
import { useSentInvites } from '../invites/invite-queries';
import { runAction } from '../requests/run-action';
import type { Member } from './ownership-queries';

interface MemberPickerButtonProps extends Omit<ButtonProps, 'onPress'> {
  memorialId: string;
  sheetTitle: string;
  onSelect: (member: Member) => Promise<void>;
}

/** Lets the owner select one of the people who have accepted an invite. */
export function MemberPickerButton({
  memorialId,
  sheetTitle,
  onSelect,
  ...buttonProps
}: MemberPickerButtonProps): ReactNode {
  const invitesQuery = useSentInvites(memorialId);
  const openInvites = (): void => router.navigate(`/memorials/${memorialId}/invites`);

  async function suggestInvite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Invite them first',
      message:
        'You can choose anyone who has accepted an invitation to this memorial. Nobody has yet.',
      confirmLabel: 'Invite someone',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) openInvites();
  }

  async function showMembers(): Promise<void> {
    const { data: invites = [] } = await invitesQuery.refetch({ throwOnError: true });
    const memberActions = invites.flatMap<ListRowProps>(
      ({ status, userId: id, displayName, email }) => {
        if (status !== 'accepted' || !id || !displayName) return [];
        const onPress = (): Promise<void> => runAction(() => onSelect({ id, displayName }));
        return { label: displayName, detail: email, icon: 'account', onPress };
      },
    );
    if (memberActions.length === 0) return suggestInvite();
    showActionSheet({
      title: sheetTitle,
      actions: [
        ...memberActions,
        { label: 'Invite someone else', icon: 'add', onPress: openInvites },
      ],
    });
  }

  return <Button {...buttonProps} onPress={() => runAction(showMembers)} />;
}
