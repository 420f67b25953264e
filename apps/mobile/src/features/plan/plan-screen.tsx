import { spacing } from '@rosemary/tokens';
import type { ReactNode } from 'react';

import { queryClient } from '../../infrastructure/api/query-client';
import { StackHeader } from '../../shared/components/headers';
import { PullToRefresh } from '../../shared/components/pull-to-refresh';
import { Screen, ScreenScrollView } from '../../shared/components/screen';
import { HeroSkeleton, RowsSkeleton, Skeleton } from '../../shared/components/skeleton';
import { AccountGate } from '../accounts/account-gate';
import { QueryView } from '../requests/query-view';
import { runAction } from '../requests/run-action';
import { LimitsTable } from './limits-table';
import { PlanFooter } from './plan-footer';
import { hasPlus, refreshPlan, usePlan, usePlanRefresh } from './plan-queries';
import { SubscriptionCard } from './subscription-card';
import { UpgradeCard } from './upgrade-card';
import { UsageSection } from './usage-section';

export default function PlanScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Plan" />
      <AccountGate>{(user) => <PlanContent userId={user.id} />}</AccountGate>
    </Screen>
  );
}

async function refreshScreen(): Promise<void> {
  await refreshPlan();
  await queryClient.invalidateQueries({ queryKey: ['plan'] });
}

function PlanContent({ userId }: { userId: string }): ReactNode {
  const planQuery = usePlan();
  usePlanRefresh();
  return (
    <QueryView query={planQuery} skeleton={<PlanSkeleton />}>
      {(plan) => (
        <ScreenScrollView
          refreshControl={<PullToRefresh onRefresh={() => runAction(refreshScreen)} />}
        >
          {hasPlus(plan.status) ? (
            <SubscriptionCard plan={plan} />
          ) : (
            <>
              <UpgradeCard plan={plan} userId={userId} />
              <LimitsTable />
            </>
          )}
          <UsageSection />
          <PlanFooter plan={plan} />
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

function PlanSkeleton(): ReactNode {
  return (
    <>
      <HeroSkeleton hasButton />
      <Skeleton width={190} height={28} marginTop={spacing.md} />
      <RowsSkeleton rowCount={2} hasPortraits />
    </>
  );
}
