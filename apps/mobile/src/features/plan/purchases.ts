import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { PurchaseReference, PurchaseResult } from '../../infrastructure/billing';
import { getServices } from '../../infrastructure/services';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import { BILLING_STATUS_KEY, hasPlus, storePlan, type Plan } from './plan-queries';

/** `unconfirmed`: the store has charged the user, and the server has not granted Plus yet. */
export type PurchaseOutcome = PurchaseResult['outcome'] | 'unconfirmed';

const UNFINISHED_PURCHASES_KEY = ['unfinished-purchases'];
// The server allows 30 verifications an hour.
const RETRY_INTERVAL_MS = 5 * 60 * 1000;

/** Excludes `purchase_invalid`: the store's server can learn of a purchase after the phone does. */
function isFinalRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'sandbox_purchase_refused', 'purchase_owned_by_another_account');
}

/** Finishes `purchase` only after the server has accepted it, so a failure loses no payment. */
export async function submitPurchase(purchase: PurchaseReference): Promise<Plan> {
  const plan = await callApi((api) => api.POST('/plan/purchases', { body: purchase }));
  storePlan(plan);
  await getServices().billing.finishPurchase(purchase);
  return plan;
}

/** Returns the number of submitted purchases. A refused one stays unfinished for its own account. */
export async function submitUnfinishedPurchases(): Promise<number> {
  const purchases = await getServices().billing.listUnfinishedPurchases();
  for (const result of await Promise.allSettled(purchases.map(submitPurchase))) {
    if (result.status === 'rejected' && !isFinalRefusal(result.reason)) throw result.reason;
  }
  return purchases.length;
}

export async function purchasePlus(productId: string, userId: string): Promise<PurchaseOutcome> {
  const result = await getServices().billing.purchase(productId, userId);
  if (result.outcome !== 'purchased') return result.outcome;
  try {
    return hasPlus((await submitPurchase(result.purchase)).status) ? 'purchased' : 'unconfirmed';
  } catch (error) {
    if (isFinalRefusal(error)) throw error;
    void queryClient.invalidateQueries({ queryKey: UNFINISHED_PURCHASES_KEY });
    return 'unconfirmed';
  }
}

/**
 * Submits unfinished purchases at launch, at sign-in and on each store update. After a failure it
 * retries on reconnection, in the foreground and at an interval.
 */
export function usePurchaseSync(): void {
  const user = useCurrentUser();
  useQuery({
    queryKey: [...UNFINISHED_PURCHASES_KEY, user?.id],
    queryFn: submitUnfinishedPurchases,
    enabled: user?.emailVerified === true,
    staleTime: ({ state }) => (state.error ? 0 : Infinity),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
    retry: false,
  });

  useEffect(
    () =>
      getServices().billing.watchPurchases(() => {
        // Unlike an invalidation, a reset also restarts the query's first fetch.
        void queryClient.resetQueries({ queryKey: UNFINISHED_PURCHASES_KEY });
        void queryClient.invalidateQueries({ queryKey: BILLING_STATUS_KEY });
      }),
    [],
  );
}
