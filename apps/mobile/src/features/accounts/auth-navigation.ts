/**
 * Sign in, Sign up and Verify email replace one another above the screen that needed an account,
 * so that screen keeps its state. Their `next` parameter names a screen to open afterwards.
 */
import { router, useLocalSearchParams, useNavigation } from 'expo-router';

import type { Schemas } from '../../infrastructure/api/types';
import { startSession, useSessionStore } from '../../infrastructure/session/session-store';
import { goBack } from '../../shared/navigation';

type AuthPath = '/sign-in' | '/sign-up' | '/verify-email' | '/reset-password';

interface AuthNavigation {
  switchScreen: (pathname: AuthPath, params?: { email: string }) => void;
  completeSignIn: (response: Schemas['AuthResponse']) => Promise<void>;
  leaveAuthFlow: () => void;
}

/** Nothing navigates once the screen has lost focus, which it can during a slow request. */
export function useAuthNavigation(): AuthNavigation {
  const navigation = useNavigation();
  const params = useLocalSearchParams<{ next?: string }>();
  // A link can set `next`, so only a path inside the app is accepted.
  const next = /^\/\w/.test(params.next ?? '') ? params.next : undefined;

  function switchScreen(pathname: AuthPath, extraParams?: { email: string }): void {
    if (!navigation.isFocused()) return;
    router.replace({ pathname, params: { ...(next && { next }), ...extraParams } });
  }

  function leaveAuthFlow(): void {
    if (!navigation.isFocused()) return;
    if (next) router.replace(next);
    else goBack();
  }

  async function completeSignIn(response: Schemas['AuthResponse']): Promise<void> {
    await startSession(response);
    if (response.user.emailVerified) leaveAuthFlow();
    else switchScreen('/verify-email');
  }

  return { switchScreen, completeSignIn, leaveAuthFlow };
}

/** Opens `path`, after sign-in and email verification if the user still needs them. */
export function openWithVerifiedUser(path: string): void {
  const { user } = useSessionStore.getState();
  if (user?.emailVerified) router.navigate(path);
  else router.navigate({ pathname: user ? '/verify-email' : '/sign-in', params: { next: path } });
}
