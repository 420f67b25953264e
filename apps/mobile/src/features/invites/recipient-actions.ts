/** The recipient's operations on an invite. */
import { router } from 'expo-router';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import { confirmAction, showToast } from '../../shared/feedback/feedback';
import type { MemorialDetail } from '../memorials/memorial';
import { refreshMemorial } from '../memorials/memorial-queries';
import { runAction } from '../requests/run-action';
import { refreshReceivedInvites, type ReceivedInvite } from './invite-queries';

/** Accepts the invite of `token` and returns its memorial's id. A repeat changes nothing. */
export async function acceptInvite(token: string): Promise<string> {
  const request = callApi((api) => api.POST('/invites/accept', { body: { token } }));
  // A refusal also removes the invite from Home.
  const { memorialId } = await request.finally(refreshReceivedInvites);
  await Promise.all([
    // A reset also discards a cached `memorial_private` refusal.
    queryClient.resetQueries({ queryKey: ['memorial', memorialId] }),
    queryClient.invalidateQueries({ queryKey: ['memorials'] }),
  ]);
  return memorialId;
}

export async function confirmDeclineInvite({ token, inviterName }: ReceivedInvite): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Decline this invitation?',
    message: `To join later, you would need a new one from ${inviterName}.`,
    confirmLabel: 'Decline invitation',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runAction(() => callApi((api) => api.POST('/invites/decline', { body: { token } })));
  await refreshReceivedInvites();
}

export async function confirmLeaveMemorial(memorial: MemorialDetail): Promise<void> {
  const consequence =
    memorial.visibility === 'private'
      ? 'You won’t be able to open it unless you are invited again.'
      : 'You will only be able to read it as any visitor can.';
  const isConfirmed = await confirmAction({
    title: 'Leave this memorial?',
    message: `${consequence} Anything you added stays.`,
    confirmLabel: 'Leave memorial',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await runAction(async () => {
    const params = { path: { memorial_id: memorial.id } };
    await callApi((api) => api.POST('/memorials/{memorial_id}/leave', { params }));
    void refreshMemorial(memorial.id);
    router.dismissTo('/');
    showToast('You have left the memorial');
  });
}
