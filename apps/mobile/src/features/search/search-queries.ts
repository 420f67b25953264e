import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import type { MemorialSummary } from '../memorials/memorial';

export interface SearchCriteria {
  name: string;
  birthYear: number | undefined;
  deathYear: number | undefined;
}

const DEBOUNCE_DELAY_MS = 150;
// Long enough for backspacing. No live event reports that a memorial became private.
const CACHE_DURATION_MS = 5000;

/** The previous results stay as placeholder data until those of `criteria` arrive. */
export function useMemorialSearch(
  criteria: SearchCriteria,
  isEnabled: boolean,
): UseInfiniteQueryResult<MemorialSummary[]> {
  return useInfiniteQuery({
    queryKey: ['search', criteria],
    queryFn: async ({ pageParam: cursor, signal }) => {
      // The next keystroke changes the query key, which aborts `signal`.
      if (!cursor) await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
      if (signal.aborted) throw new Error('The search was superseded.');
      return callApi((api) => api.GET('/search', { params: { query: { ...criteria, cursor } } }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    gcTime: CACHE_DURATION_MS,
    enabled: isEnabled,
  });
}
