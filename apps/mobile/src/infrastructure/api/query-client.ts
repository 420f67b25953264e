import { onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';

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
