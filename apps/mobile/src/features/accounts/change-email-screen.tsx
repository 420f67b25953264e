import type { ReactNode } from 'react';

import { PageTitle, StackHeader } from '../../shared/components/headers';
import { Screen } from '../../shared/components/screen';
import { AccountGate } from './account-gate';
import { useAuthNavigation } from './auth-navigation';
import { EmailChangeForm } from './email-change-form';

export default function ChangeEmailScreen(): ReactNode {
  const { switchScreen } = useAuthNavigation();
  return (
    <Screen>
      <StackHeader />
      <AccountGate allowsUnverified>
        {(user) => (
          <EmailChangeForm user={user} onCodeSent={() => switchScreen('/verify-email')}>
            <PageTitle
              overline="Your account"
              title="Change your email"
              description={`We’ll send a code to the new address. Until you enter it, you sign in with ${user.email}.`}
            />
          </EmailChangeForm>
        )}
      </AccountGate>
    </Screen>
  );
}
