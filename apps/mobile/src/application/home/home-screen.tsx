import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { SignInCard } from '../../features/accounts/sign-in-card';
import { VerificationNotice } from '../../features/accounts/verification-notice';
import WelcomeScreen from '../../features/accounts/welcome-screen';
import { ReceivedInvites } from '../../features/invites/received-invites';
import { UnsentUploadNotices } from '../../features/media-editor/unsent-upload-notices';
import { useMemorialList } from '../../features/memorials/memorial-queries';
import { useRecentMemorials } from '../../features/offline/memorial-cache';
import { OfflineNotice } from '../../features/offline/offline-banner';
import { useHealthCheck, useIsOffline } from '../../features/offline/use-is-offline';
import { TransferNotices } from '../../features/ownership/transfer-notices';
import { QueryView } from '../../features/requests/query-view';
import { queryClient } from '../../infrastructure/api/query-client';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { ListCard } from '../../shared/components/card';
import { ListRow } from '../../shared/components/list-row';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { RowsSkeleton } from '../../shared/components/skeleton';
import { FeaturedMemorialSkeleton } from './featured-memorial-card';
import { HomeHeader } from './home-header';
import { InvitedMemorials } from './invited-memorials';
import { ListPlaceholder } from './list-placeholder';
import { OwnedMemorials } from './owned-memorials';
import { RecentlyViewed } from './recently-viewed';
import { useShowsWelcome } from './use-shows-welcome';

/** The first query key element of everything that Home shows. */
const HOME_RESOURCES = ['memorials', 'invites', 'transfers', 'cart', 'me', 'health'];

function refreshHome(): Promise<unknown> {
  return Promise.all(
    HOME_RESOURCES.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
  );
}

export default function HomeScreen(): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  const recentMemorials = useRecentMemorials();
  const hasRecentMemorials = recentMemorials.length > 0;
  const listQuery = useMemorialList();
  const healthQuery = useHealthCheck(useIsFocused() && !isSignedIn && hasRecentMemorials);
  const query = isSignedIn ? listQuery : healthQuery;
  const isOffline = useIsOffline(query);
  if (useShowsWelcome()) return <WelcomeScreen />;

  // The list of an expired session is still cached.
  const memorials = isSignedIn ? listQuery.data : undefined;
  const ownedMemorials = memorials?.filter(({ role }) => role === 'owner') ?? [];
  const unlistedMemorials = recentMemorials.filter(
    ({ id }) => !memorials?.some((item) => item.id === id),
  );
  const isListMissing = isSignedIn && !memorials;
  const contentQuery = {
    data: hasRecentMemorials || memorials,
    error: query.error,
    refetch: refreshHome,
  };
  const skeleton = (
    <>
      <FeaturedMemorialSkeleton />
      <RowsSkeleton rowCount={1} hasPortraits />
    </>
  );
  return (
    <Screen>
      <HomeHeader hasCreateButton={ownedMemorials.length > 0} />
      <QueryView query={contentQuery} skeleton={skeleton}>
        {() => (
          <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refreshHome} />}>
            {isOffline && !isListMissing && <OfflineNotice />}
            <VerificationNotice />
            <TransferNotices />
            <ReceivedInvites />
            {memorials && <UnsentUploadNotices memorials={memorials} />}
            {/* The first-memorial card is tall enough to hide a list below it. */}
            {memorials && ownedMemorials.length === 0 && <InvitedMemorials />}
            {isListMissing && <ListPlaceholder query={listQuery} />}
            {memorials && <OwnedMemorials memorials={ownedMemorials} />}
            {ownedMemorials.length > 0 && <InvitedMemorials />}
            <RecentlyViewed memorials={isOffline ? recentMemorials : unlistedMemorials} />
            {!isSignedIn && <SignInCard />}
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
