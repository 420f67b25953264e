import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { describeError } from '../../infrastructure/api/error-messages';
import { useCurrentUser, type User } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { MessageState } from '../../shared/components/message-state';
import { useColors } from '../../shared/theme/theme';
import { AccountGate } from '../accounts/account-gate';
import { MemorialErrorState } from '../memorials/memorial-error-state';
import { acceptInvite } from './recipient-actions';

interface InviteLinkProps {
  token: string;
  onSwitchAccount: () => Promise<void>;
}

/** Accepts the invite of `token` once a verified user is signed in, and opens its memorial. */
export function InviteLink(props: InviteLinkProps): ReactNode {
  if (useCurrentUser()) {
    return <AccountGate>{(user) => <InviteAcceptance user={user} {...props} />}</AccountGate>;
  }
  return (
    <MessageState
      title="You’re invited to a memorial"
      message="To open it, use the email address that the invitation was sent to."
    >
      <Button label="Create an account" onPress={() => router.navigate('/sign-up')} />
      <Button label="Sign in" variant="secondary" onPress={() => router.navigate('/sign-in')} />
    </MessageState>
  );
}

function InviteAcceptance({
  token,
  user,
  onSwitchAccount,
}: InviteLinkProps & { user: User }): ReactNode {
  const colors = useColors();
  // Acceptance is idempotent, so it runs as a query, which retries when the connection returns.
  const {
    data: memorialId,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invite-link', token, user.id],
    queryFn: () => acceptInvite(token),
    gcTime: 0,
  });
  const homeButton = (
    <Button label="Go to Home" variant="secondary" onPress={() => router.dismissTo('/')} />
  );

  if (memorialId) return <Redirect href={`/memorials/${memorialId}`} />;
  if (!error) {
    return (
      <MessageState title="Opening your invitation">
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
      </MessageState>
    );
  }
  if (hasErrorCode(error, 'invite_email_mismatch')) {
    return (
      <MessageState
        icon="account"
        title="This invitation is for another address"
        message={`${describeError(error)} You are signed in as ${user.email}.`}
      >
        <Button label="Switch account" onPress={onSwitchAccount} />
        {homeButton}
      </MessageState>
    );
  }
  if (hasErrorCode(error, 'invite_revoked', 'invite_not_found')) {
    return (
      <MessageState
        icon="mail"
        title={describeError(error)}
        message="Look for a newer email from Rosemary, or ask the person who invited you to send another."
      >
        {homeButton}
      </MessageState>
    );
  }
  if (hasErrorCode(error, 'already_member')) {
    return <MessageState title="This memorial is already yours">{homeButton}</MessageState>;
  }
  return <MemorialErrorState error={error} onRetry={refetch} />;
}
