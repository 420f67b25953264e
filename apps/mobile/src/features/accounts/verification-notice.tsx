import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../infrastructure/session/session-store';
import { Notice } from '../../shared/components/notice';

export function VerificationNotice(): ReactNode {
  const user = useCurrentUser();
  if (!user || user.emailVerified) return null;
  return (
    <Notice
      icon="mail"
      message="Confirm your email address to create a memorial or write a tribute."
      action={{ label: 'Enter the code', onPress: () => router.navigate('/verify-email') }}
    />
  );
}
