import type { ListRowProps } from '../../shared/components/list-row';
import { showActionSheet } from '../../shared/feedback/feedback';
import type { MemorialDetail } from '../memorials/memorial';
import { runAction } from '../requests/run-action';
import type { SentInvite } from './invite-queries';
import { OPTION_BY_ROLE } from './invite-roles';
import {
  changeInviteRole,
  confirmRevokeInvite,
  resendInvite,
  sendInvite,
  shareInviteLink,
} from './sender-actions';

export function showInviteMenu(invite: SentInvite, memorial: MemorialDetail): void {
  const { email, role, status } = invite;
  const otherRole = OPTION_BY_ROLE[role === 'editor' ? 'viewer' : 'editor'];
  const actions: (ListRowProps | false)[] = [
    status === 'pending' && {
      label: 'Resend the email',
      icon: 'mail',
      onPress: () => runAction(() => resendInvite(invite)),
    },
    status === 'pending' && {
      label: 'Share the link',
      detail: 'It works only with this email address',
      icon: 'share',
      onPress: () => runAction(() => shareInviteLink(invite, memorial)),
    },
    status !== 'revoked' && {
      label: `Change to ${otherRole.label.toLowerCase()}`,
      detail: otherRole.description,
      icon: otherRole.icon,
      onPress: () => runAction(() => changeInviteRole(invite, otherRole.value)),
    },
    status !== 'revoked' && {
      label: 'Revoke',
      icon: 'block',
      isDestructive: true,
      onPress: () => runAction(() => confirmRevokeInvite(invite, memorial)),
    },
    status === 'revoked' && {
      label: 'Invite again',
      detail: 'Sends a new, view-only invitation',
      icon: 'mail',
      onPress: () => runAction(() => sendInvite(memorial.id, { email, role: 'viewer' })),
    },
  ];
  showActionSheet({
    title: invite.displayName ?? email,
    actions: actions.filter((action) => action !== false),
  });
}
