import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { queryClient } from '../infrastructure/api/query-client';
import { useSessionStore } from '../infrastructure/session/session-store';
import { confirmAction } from '../shared/feedback/feedback';
import { clearUserData } from './user-data';

async function offerSignIn(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Please sign in again',
    message: 'You were signed out. Anything you were writing is still on this phone.',
    confirmLabel: 'Sign in',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) router.navigate('/sign-in');
}

/**
 * Reacts to sign-in, sign-out and expiry. As an effect it runs after the screens have disabled
 * the queries that need a session, so those are not refetched without one.
 */
export function useSessionEffects(): void {
  const { token, dataOwnerId } = useSessionStore();
  const previousSession = useRef({ token, dataOwnerId });

  useEffect(() => {
    const previous = previousSession.current;
    previousSession.current = { token, dataOwnerId };
    if (previous.dataOwnerId !== null && previous.dataOwnerId !== dataOwnerId) {
      void clearUserData();
    } else if (previous.token !== token) {
      void queryClient.invalidateQueries();
      if (token === null) void offerSignIn();
    }
  }, [token, dataOwnerId]);
}
