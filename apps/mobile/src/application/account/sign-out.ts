import { router } from 'expo-router';

import { callApi } from '../../infrastructure/api/client';
import { endSession } from '../../infrastructure/session/session-store';
import { confirmAction } from '../../shared/feedback/feedback';
import { hasUnsentUserData } from '../user-data';

/** Ends the session if the user confirms, and returns whether they did. */
export async function confirmEndSession(): Promise<boolean> {
  const hasUnsentData = await hasUnsentUserData();
  const isConfirmed = await confirmAction({
    title: 'Sign out?',
    message: hasUnsentData
      ? 'Some of your changes are only on this phone. Signing out deletes them.'
      : 'Your memorials stay safe in your account.',
    confirmLabel: hasUnsentData ? 'Delete changes and sign out' : 'Sign out',
    isDestructive: hasUnsentData,
  });
  if (!isConfirmed) return false;
  // Signing out works offline too: the token is deleted here, and expires on the server.
  callApi((api) => api.POST('/auth/logout')).catch(() => undefined);
  await endSession();
  return true;
}

export async function confirmSignOut(): Promise<void> {
  if (await confirmEndSession()) router.navigate('/');
}
