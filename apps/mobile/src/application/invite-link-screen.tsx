import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InviteLink } from '../features/invites/invite-link';
import { StackHeader } from '../shared/components/headers';
import { Screen } from '../shared/components/screen';
import { confirmEndSession } from './account/sign-out';

async function switchAccount(): Promise<void> {
  if (await confirmEndSession()) router.navigate('/sign-in');
}

export default function InviteLinkScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <Screen>
      <StackHeader />
      <InviteLink token={token} onSwitchAccount={switchAccount} />
    </Screen>
  );
}
