import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { callApi } from '../../infrastructure/api/client';
import type { PlaqueLayout } from '../plaques/plaque-preview';
import type { PlaqueOptions } from './design-draft';
import type { Product } from './product';

const LAYOUT_DEBOUNCE_MS = 100;
const LAYOUT_CACHE_DURATION_MS = 30_000;

export function useProducts(): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => (await callApi((api) => api.GET('/products'))).items,
  });
}

interface LayoutResult {
  /** The last layout that the server accepted. */
  layout: PlaqueLayout | undefined;
  /** The failure of the last request that finished. */
  error: Error | null;
}

/** Requests the layout of a design. The previous result stays until the next request finishes. */
export function usePlaqueLayout(
  options: PlaqueOptions,
  engravingText: string,
): LayoutResult & { refetch: () => Promise<unknown> } {
  const body = { ...options, engravingText };
  const query = useQuery({
    queryKey: ['plaque-layout', body],
    queryFn: async ({ signal }) => {
      // The next change to the design changes the query key, which aborts `signal`.
      await new Promise((resolve) => setTimeout(resolve, LAYOUT_DEBOUNCE_MS));
      if (signal.aborted) throw new Error('The layout request was superseded.');
      return callApi((api) => api.POST('/plaque-layouts', { body }));
    },
    staleTime: LAYOUT_CACHE_DURATION_MS,
    gcTime: LAYOUT_CACHE_DURATION_MS,
  });

  const [previous, setPrevious] = useState<LayoutResult>({ layout: undefined, error: null });
  const layout = query.data ?? previous.layout;
  const error = query.isPending ? previous.error : query.error;
  if (layout !== previous.layout || error !== previous.error) setPrevious({ layout, error });
  return { layout, error, refetch: query.refetch };
}
