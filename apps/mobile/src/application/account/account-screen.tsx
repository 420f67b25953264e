import { spacing } from '@rosemary/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInCard } from '../../features/accounts/sign-in-card';
import { VerificationNotice } from '../../features/accounts/verification-notice';
import { PlanRow } from '../../features/plan/plan-row';
import { runAction } from '../../features/requests/run-action';
import { useCurrentUser, type User } from '../../infrastructure/session/session-store';
import { ListCard } from '../../shared/components/card';
import { TabHeader } from '../../shared/components/headers';
import { HeroCard } from '../../shared/components/hero-card';
import { Avatar } from '../../shared/components/initial';
import { ListRow } from '../../shared/components/list-row';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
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
              onPress={() => void runAction(confirmSignOut)}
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

function ProfileCard({ user }: { user: User }): ReactNode {
  return (
    <HeroCard style={styles.profile}>
      <Avatar name={user.displayName} size={64} />
      <View style={styles.identity}>
        <Text variant="title" color="onHero">
          {user.displayName}
        </Text>
        <Text variant="caption" color="onHero">
          {user.email}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: spacing.xxl, flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1 },
});
