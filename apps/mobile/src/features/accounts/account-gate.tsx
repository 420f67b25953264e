import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser, type User } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';

/** Asks for what the user still lacks: a session, or a verified email address. */
export function AccountRequiredState(): ReactNode {
  return useCurrentUser() ? (
    <MessageState icon="mail" title="Confirm your email" message="It takes one short code.">
      <Button label="Enter the code" onPress={() => router.navigate('/verify-email')} />
    </MessageState>
  ) : (
    <MessageState icon="account" title="Sign in to continue" message="You’ll come back here.">
      <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
    </MessageState>
  );
}

interface AccountGateProps {
  allowsUnverified?: boolean;
  children: (user: User) => ReactNode;
}

/** Guards the body of a screen that needs an account. */
export function AccountGate({ allowsUnverified, children }: AccountGateProps): ReactNode {
  const user = useCurrentUser();
  return user && (user.emailVerified || allowsUnverified) ? (
    children(user)
  ) : (
    <AccountRequiredState />
  );
}
