import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import type { BillingStatus } from '../../infrastructure/billing';
import { getServices } from '../../infrastructure/services';

export type Plan = Schemas['PlanResponse'];

export const BILLING_STATUS_KEY = ['billing-status'];
const PLAN_STATUS_KEY = ['plan', 'status'];

export function hasPlus(status: Plan['status']): boolean {
  return status === 'active' || status === 'canceling';
}

export function usePlan(): UseQueryResult<Plan> {
  return useQuery({ queryKey: PLAN_STATUS_KEY, queryFn: () => callApi((api) => api.GET('/plan')) });
}

export function useUsage(): UseQueryResult<Schemas['MemorialUsage'][]> {
  return useQuery({
    queryKey: ['plan', 'usage'],
    queryFn: async () => (await callApi((api) => api.GET('/me/usage'))).items,
    // An upload does not invalidate this key.
    staleTime: 0,
  });
}

export function usePlanLimits(): UseQueryResult<Schemas['PlanLimits']> {
  return useQuery({
    queryKey: ['plan', 'limits'],
    queryFn: () => callApi((api) => api.GET('/plan/limits')),
  });
}

export function useBillingStatus(productId: string): UseQueryResult<BillingStatus> {
  return useQuery({
    queryKey: [...BILLING_STATUS_KEY, productId],
    queryFn: () => getServices().billing.getStatus(productId),
  });
}

/** Has the server ask the store, on mount and on each return from another app. */
export function usePlanRefresh(): void {
  useQuery({ queryKey: ['plan-refresh'], queryFn: refreshPlan, retry: false });
}

export async function refreshPlan(): Promise<Plan> {
  const plan = await callApi((api) => api.POST('/plan/refresh'));
  storePlan(plan);
  return plan;
}

/** Caches `plan`. A new status also refetches every quota, which resumes blocked uploads. */
export function storePlan(plan: Plan): void {
  const previousStatus = queryClient.getQueryData<Plan>(PLAN_STATUS_KEY)?.status;
  queryClient.setQueryData(PLAN_STATUS_KEY, plan);
  if (plan.status === previousStatus) return;
  for (const queryKey of [['memorial'], ['plan'], ['me'], BILLING_STATUS_KEY]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
