import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { callApi } from '../../infrastructure/api/client';
import { updateCurrentUser, type User } from '../../infrastructure/session/session-store';
import { Button } from '../../shared/components/button';
import { Card } from '../../shared/components/card';
import { Text } from '../../shared/components/text';
import { showToast } from '../../shared/feedback/feedback';
import { runAction } from '../requests/run-action';
import { ResendCodeButton } from './resend-code-button';
import { recordVerificationCode, sendVerificationCode } from './verification-code';

async function cancelEmailChange(): Promise<void> {
  const user = await callApi((api) => api.DELETE('/me/pending-email'));
  updateCurrentUser(user);
  if (!user.emailVerified) recordVerificationCode(user.id);
  showToast('Your email address stays the same');
}

export function PendingEmailCard({ user }: { user: User }): ReactNode {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        Confirm your new address
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {`Your email changes to ${user.pendingEmail} once you enter the code we sent there.`}
      </Text>
      <Button label="Enter the code" onPress={() => router.navigate('/verify-email')} />
      <ResendCodeButton sendCode={() => sendVerificationCode(user.id)} />
      <Button
        label="Cancel the change"
        variant="text"
        onPress={() => runAction(cancelEmailChange)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm, gap: spacing.sm },
  message: { marginBottom: spacing.xs },
});
