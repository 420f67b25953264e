import type { Query, QueryKey } from '@tanstack/react-query';

import { queryClient } from '../api/query-client';

export const COALESCING_DELAY_MS = 250;

const scheduledQueries = new WeakSet<Query>();

function findQueries(queryKey: QueryKey): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey });
}

async function waitForFetch(query: Query): Promise<void> {
  if (query.state.fetchStatus !== 'idle') await Promise.allSettled([query.promise]);
}

/** Keeps `query.state.error` until the refetch settles, so that no skeleton replaces it meanwhile. */
function invalidateQuery(query: Query): Promise<void> {
  const { error, status } = query.state;
  // Starting a fetch synchronously resets a query without data to `pending`.
  const refetch = queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
  if (error) query.setState({ error, status });
  return refetch;
}

/**
 * Refetches `query` once for a burst of calls. A running fetch may predate the change, so it
 * settles first: joining it would lose the change, and cancelling it could starve a slow network.
 */
async function scheduleInvalidation(query: Query): Promise<void> {
  if (scheduledQueries.has(query)) return;
  scheduledQueries.add(query);
  await new Promise<void>((resolve) => setTimeout(resolve, COALESCING_DELAY_MS));
  await waitForFetch(query);
  scheduledQueries.delete(query);
  await invalidateQuery(query);
}

/** Invalidates the queries whose key starts with `queryKey`. */
export function invalidateResource(queryKey: QueryKey): void {
  for (const query of findQueries(queryKey)) void scheduleInvalidation(query);
}

/** Invalidates a memorial's queries, except those for which `isCurrent` holds once fetched. */
export function invalidateMemorialUnless(
  memorialId: string,
  isCurrent: (state: Query['state']) => boolean,
): void {
  for (const query of findQueries(['memorial', memorialId])) {
    void waitForFetch(query).then(async () => {
      if (!isCurrent(query.state)) await scheduleInvalidation(query);
    });
  }
}
