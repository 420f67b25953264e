import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openWithVerifiedUser } from '../../features/accounts/auth-navigation';
import { VerificationNotice } from '../../features/accounts/verification-notice';
import WelcomeScreen from '../../features/accounts/welcome-screen';
import { CartButton } from '../../features/cart/cart-button';
import { ReceivedInvites } from '../../features/invites/received-invites';
import { useMemorialList } from '../../features/memorials/memorial-queries';
import { TransferNotices } from '../../features/ownership/transfer-notices';
import { QueryView } from '../../features/requests/query-view';
import { ListCard } from '../../shared/components/card';
import { TabHeader } from '../../shared/components/headers';
import { IconButton } from '../../shared/components/icon-button';
import { ListRow } from '../../shared/components/list-row';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { Skeleton } from '../../shared/components/skeleton';
import { InvitedMemorials } from './invited-memorials';
import { OwnedMemorials } from './owned-memorials';
import { useShowsWelcome } from './use-shows-welcome';

function formatToday(): string {
  return new Date().toLocaleDateString(undefined, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
}

export default function HomeScreen(): ReactNode {
  const query = useMemorialList();
  if (useShowsWelcome()) return <WelcomeScreen />;

  const ownedMemorials = query.data?.filter(({ role }) => role === 'owner') ?? [];
  const skeleton = (
    <>
      <Skeleton height={234} />
      <Skeleton height={92} />
    </>
  );
  return (
    <Screen>
      <TabHeader overline={formatToday()} title="My memorials">
        {ownedMemorials.length > 0 && (
          <IconButton
            icon="add"
            label="New memorial"
            onPress={() => openWithVerifiedUser('/memorials/new')}
          />
        )}
        <CartButton />
      </TabHeader>
      <QueryView query={query} skeleton={skeleton}>
        {() => (
          <ScreenScrollView refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
            <VerificationNotice />
            <TransferNotices />
            <ReceivedInvites />
            <OwnedMemorials memorials={ownedMemorials} />
            <InvitedMemorials />
            {ownedMemorials.length < 2 && (
              <ListCard>
                <ListRow
                  label="Scan a plaque"
                  icon="scan"
                  onPress={() => router.navigate('/scan')}
                />
                <ListRow
                  label="Find someone by name"
                  icon="search"
                  onPress={() => router.navigate('/search')}
                />
              </ListCard>
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
