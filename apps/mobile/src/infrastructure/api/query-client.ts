import { onlineManager, QueryClient, type QueryState } from '@tanstack/react-query';

import { ApiError } from './api-error';

const RECOVERY_INTERVAL_MS = 15_000;

/**
 * A query key starts with the `resource` of the live event that invalidates it. Everything that
 * belongs to one memorial starts with `['memorial', id]`.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Offline requests fail with a message instead of pausing.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 5000,
      retry: (failureCount, error) =>
        failureCount < 1 &&
        onlineManager.isOnline() &&
        error instanceof ApiError &&
        error.isRetryable,
    },
    mutations: { networkMode: 'always' },
  },
});

/** A `refetchInterval` that retries while cached data is shown because the API is unreachable. */
export function getRecoveryInterval({ state }: { state: QueryState }): number | false {
  const isUnreachable = state.error instanceof ApiError && state.error.isRetryable;
  return isUnreachable && state.data !== undefined && RECOVERY_INTERVAL_MS;
}
