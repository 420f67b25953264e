import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '../../infrastructure/api/api-error';
import { resolveUrl, sendWithSession } from '../../infrastructure/api/client';
import { getRecoveryInterval } from '../../infrastructure/api/query-client';
import { useIsOnline } from '../../infrastructure/connectivity';
import { getServices } from '../../infrastructure/services';

/** Whether the phone has no network, or the last attempt of `query` did not reach the API. */
export function useIsOffline(query: Pick<UseQueryResult, 'error' | 'failureReason'>): boolean {
  const error = query.failureReason ?? query.error;
  return !useIsOnline() || (error instanceof ApiError && error.isRetryable);
}

/** A query for `useIsOffline`, on a screen that has no request of its own. */
export function useHealthCheck(isEnabled: boolean): UseQueryResult {
  return useQuery({
    queryKey: ['health'],
    queryFn: () =>
      sendWithSession(async () => {
        const { status } = await getServices().fetch(new Request(resolveUrl('/health')));
        return { status, body: null };
      }),
    enabled: isEnabled,
    // With data, the error stays during a refetch, so the banner does not flicker.
    initialData: null,
    initialDataUpdatedAt: 0,
    refetchInterval: getRecoveryInterval,
  });
}
