/** The owner's operations on an invite. */
import { Share } from 'react-native';

import { callApi, resolveUrl } from '../../infrastructure/api/client';
import type { Schemas } from '../../infrastructure/api/types';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import { playSuccessHaptic } from '../../shared/haptics';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import type { SentInvite } from './invite-queries';
import { OPTION_BY_ROLE } from './invite-roles';

export async function sendInvite(
  memorialId: string,
  body: Schemas['InviteCreate'],
  header?: { 'Idempotency-Key': string },
): Promise<void> {
  const params = { path: { memorial_id: memorialId }, header };
  const { email } = await callApi((api) =>
    api.POST('/memorials/{memorial_id}/invites', { params, body }),
  );
  playSuccessHaptic();
  showToast(`Invitation sent to ${email}`);
  void refreshMemorial(memorialId);
}

export async function resendInvite(invite: SentInvite): Promise<void> {
  const params = { path: { invite_id: invite.id } };
  await callApi((api) => api.POST('/invites/{invite_id}/resend', { params }));
  showToast(`Invitation sent again to ${invite.email}`);
  await refreshMemorial(invite.memorialId);
}

export function shareInviteLink(
  { email, token }: SentInvite,
  memorial: MemorialDetail,
): Promise<unknown> {
  const link = resolveUrl(`/i/${token}`);
  return Share.share({
    message: `Join me in remembering ${memorial.fullName}. Open this link and sign in as ${email}: ${link}`,
  });
}

export async function changeInviteRole(
  invite: SentInvite,
  role: SentInvite['role'],
): Promise<void> {
  const params = { path: { invite_id: invite.id } };
  await callApi((api) => api.PATCH('/invites/{invite_id}', { params, body: { role } }));
  showToast(`Role changed to ${OPTION_BY_ROLE[role].label.toLowerCase()}`);
  await refreshMemorial(invite.memorialId);
}

function describeRevocation(invite: SentInvite, memorial: MemorialDetail): string {
  if (invite.status === 'pending') return `The link sent to ${invite.email} will stop working.`;
  const consequence =
    memorial.visibility === 'private'
      ? 'will lose access to this memorial straight away'
      : 'will only be able to read this memorial as any visitor can';
  return `${invite.displayName ?? invite.email} ${consequence}. Any plan to pass it on to them is cancelled. Their tributes stay.`;
}

export async function confirmRevokeInvite(
  invite: SentInvite,
  memorial: MemorialDetail,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Revoke this invitation?',
    message: describeRevocation(invite, memorial),
    confirmLabel: 'Revoke invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  const params = { path: { invite_id: invite.id } };
  await callApi((api) => api.DELETE('/invites/{invite_id}', { params }));
  showToast('Invitation revoked');
  await refreshMemorial(invite.memorialId);
}
