import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { getRecoveryInterval, queryClient } from '../../infrastructure/api/query-client';
import { useCurrentUser } from '../../infrastructure/session/session-store';
import type { MemorialDetail, MemorialListItem } from './memorial';

export const MEMORIAL_LIST_KEY = ['memorials'];

export function getSlugKey(qrSlug: string): readonly unknown[] {
  return ['slug', qrSlug];
}

export function getMemorialDetailKey(memorialId: string): readonly unknown[] {
  return ['memorial', memorialId, 'detail'];
}

export function fetchMemorial(memorialId: string): Promise<MemorialDetail> {
  const params = { path: { memorial_id: memorialId } };
  return callApi((api) => api.GET('/memorials/{memorial_id}', { params }));
}

export function useMemorial(memorialId: string): UseQueryResult<MemorialDetail> {
  return useQuery({
    queryKey: getMemorialDetailKey(memorialId),
    queryFn: () => fetchMemorial(memorialId),
    // features/offline decides when a memorial is evicted.
    gcTime: Infinity,
    refetchInterval: getRecoveryInterval,
  });
}

/** Resolves a slug to a memorial id. The same request fills the cache of `useMemorial`. */
export function createSlugQueryOptions(qrSlug: string): UseQueryOptions<string> {
  return {
    queryKey: getSlugKey(qrSlug),
    queryFn: async () => {
      const params = { path: { qr_slug: qrSlug } };
      const memorial = await callApi((api) => api.GET('/memorials/by-slug/{qr_slug}', { params }));
      queryClient.setQueryData(getMemorialDetailKey(memorial.id), memorial);
      return memorial.id;
    },
    // A slug never changes.
    staleTime: 'static',
  };
}

/** The memorials that the user owns or was invited to. */
export function useMemorialList(): UseQueryResult<MemorialListItem[]> {
  return useQuery({
    queryKey: MEMORIAL_LIST_KEY,
    queryFn: async () => (await callApi((api) => api.GET('/memorials'))).items,
    enabled: useCurrentUser() !== null,
    refetchInterval: getRecoveryInterval,
  });
}

/** Refetches everything that belongs to one memorial, and the list on Home. */
export async function refreshMemorial(memorialId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['memorial', memorialId] }),
    queryClient.invalidateQueries({ queryKey: MEMORIAL_LIST_KEY }),
  ]);
}
