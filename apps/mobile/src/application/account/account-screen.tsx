import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileCard } from '../../features/accounts/profile-card';
import { SignInCard } from '../../features/accounts/sign-in-card';
import { VerificationNotice } from '../../features/accounts/verification-notice';
import { PlanRow } from '../../features/plan/plan-row';
import { runAction } from '../../features/requests/run-action';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { ListCard } from '../../shared/components/card';
import { TabHeader } from '../../shared/components/headers';
import { ListRow } from '../../shared/components/list-row';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { AppearanceRow } from './appearance-row';
import { confirmSignOut } from './sign-out';

export default function AccountScreen(): ReactNode {
  const user = useCurrentUser();
  return (
    <Screen>
      <TabHeader overline="Rosemary" title="Account" />
      <ScreenScrollView>
        {user ? <ProfileCard user={user} /> : <SignInCard />}
        <VerificationNotice />
        {user && (
          <ListCard>
            <ListRow
              label="Profile"
              icon="account"
              onPress={() => router.navigate('/account/profile')}
            />
            <PlanRow user={user} />
            <ListRow label="Orders" icon="shipping" onPress={() => router.navigate('/orders')} />
            <ListRow
              label="Addresses"
              icon="address"
              onPress={() => router.navigate('/addresses')}
            />
            <ListRow
              label="Recently deleted"
              icon="undo"
              onPress={() => router.navigate('/account/recently-deleted')}
            />
          </ListCard>
        )}
        <ListCard>
          <AppearanceRow />
          <ListRow label="About and help" icon="info" onPress={() => router.navigate('/about')} />
        </ListCard>
        {user && (
          <ListCard>
            <ListRow
              label="Sign out"
              icon="signOut"
              trailing={null}
              onPress={() => runAction(confirmSignOut)}
            />
            <ListRow
              label="Delete account"
              icon="delete"
              isDestructive
              onPress={() => router.navigate('/account/delete')}
            />
          </ListCard>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
