import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../shared/components/button';
import { StackHeader } from '../../shared/components/headers';
import { MessageState } from '../../shared/components/message-state';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { goBack } from '../../shared/navigation';
import { AccountGate } from '../accounts/account-gate';
import { BannerScreenSkeleton, MemorialBanner } from '../memorials/memorial-banner';
import { MemorialQueryView } from '../memorials/memorial-query-view';
import { QueryView } from '../requests/query-view';
import { IncomingTransferCard } from './incoming-transfer-card';
import { OfferCard } from './offer-card';
import {
  refreshOwnership,
  selectIncomingTransfers,
  useOwnership,
  useTransfers,
} from './ownership-queries';
import { SuccessionCard } from './succession-card';

interface OwnershipViewProps {
  memorialId: string;
  userId: string;
}

export default function OwnershipScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <StackHeader title="Who looks after it" />
      <AccountGate>{(user) => <OwnershipContent memorialId={id} userId={user.id} />}</AccountGate>
    </Screen>
  );
}

/** A recipient's view needs only the transfers, because a closed account's memorial answers 404. */
function OwnershipContent({ memorialId, userId }: OwnershipViewProps): ReactNode {
  const query = useTransfers();
  return (
    <QueryView query={query} skeleton={<BannerScreenSkeleton />}>
      {(allTransfers) => {
        const transfers = selectIncomingTransfers(allTransfers, memorialId);
        if (!transfers[0]) return <OwnerView memorialId={memorialId} userId={userId} />;
        return (
          <ScreenScrollView
            refreshControl={<PullToRefresh onRefresh={() => refreshOwnership(memorialId)} />}
          >
            <MemorialBanner memorial={transfers[0].memorial} />
            {transfers.map((transfer) => (
              <IncomingTransferCard key={transfer.kind} transfer={transfer} />
            ))}
          </ScreenScrollView>
        );
      }}
    </QueryView>
  );
}

/** Shows the owner their controls, and any other member the owner's name. */
function OwnerView({ memorialId, userId }: OwnershipViewProps): ReactNode {
  const query = useOwnership(memorialId);
  return (
    <MemorialQueryView memorialId={memorialId} skeleton={<BannerScreenSkeleton />}>
      {(memorial) => (
        <QueryView query={query} skeleton={<BannerScreenSkeleton />}>
          {({ owner, offer, succession }) =>
            owner.id === userId ? (
              <ScreenScrollView
                refreshControl={<PullToRefresh onRefresh={() => refreshOwnership(memorialId)} />}
              >
                <MemorialBanner memorial={memorial} />
                <SuccessionCard memorialId={memorialId} succession={succession} />
                <OfferCard memorialId={memorialId} offer={offer} />
              </ScreenScrollView>
            ) : (
              <MessageState title={`${owner.displayName} looks after this memorial`}>
                <Button label="Go back" variant="secondary" onPress={goBack} />
              </MessageState>
            )
          }
        </QueryView>
      )}
    </MemorialQueryView>
  );
}
