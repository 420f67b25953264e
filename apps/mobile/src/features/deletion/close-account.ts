import { router } from 'expo-router';

import { callApi } from '../../infrastructure/api/client';
import { getServices } from '../../infrastructure/services';
import { endSession } from '../../infrastructure/session/session-store';
import { showDialog } from '../../shared/feedback/feedback';
import { formatTimestampDate } from '../../shared/formatting/timestamps';
import { runAction } from '../requests/run-action';

const RENEWAL_REMINDER =
  'If you haven’t cancelled Plus yet, do so in your Apple Account’s subscriptions, or it will keep renewing.';

export async function closeAccount(password: string, isPlusRenewing: boolean): Promise<void> {
  const { purgeAt } = await callApi((api) => api.DELETE('/me', { body: { password } }));
  // Not awaited: the phone is cleared even if the user never returns from the store's page.
  if (isPlusRenewing) void runAction(() => getServices().billing.cancel());
  await endSession();
  router.dismissTo('/');

  const message = `If you change your mind, sign in before ${formatTimestampDate(purgeAt)} to restore it.`;
  void showDialog({
    title: 'Your account is closed',
    message: isPlusRenewing ? `${message}\n\n${RENEWAL_REMINDER}` : message,
    choices: [],
    cancelLabel: 'Done',
  });
}
