import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import { getMemorialDetailKey } from '../memorials/memorial-queries';

export type DeletedMemorial = Schemas['DeletedMemorial'];
export type MemorialDeletionPreview = Schemas['MemorialDeletionPreview'];
export type AccountDeletionPreview = Schemas['AccountDeletionPreview'];

export function useDeletedMemorials(): UseQueryResult<DeletedMemorial[]> {
  return useQuery({
    queryKey: ['memorials', 'deleted'],
    queryFn: async () => (await callApi((api) => api.GET('/deleted-memorials'))).items,
  });
}

// The user confirms a deletion on the basis of its preview, so a cached one is never shown.
const PREVIEW_OPTIONS = { gcTime: 0 };

export function useMemorialDeletionPreview(
  memorialId: string,
): UseQueryResult<MemorialDeletionPreview> {
  const params = { path: { memorial_id: memorialId } };
  return useQuery({
    ...PREVIEW_OPTIONS,
    queryKey: ['memorial', memorialId, 'deletion-preview'],
    queryFn: () =>
      callApi((api) => api.GET('/memorials/{memorial_id}/deletion-preview', { params })),
  });
}

export function useAccountDeletionPreview(): UseQueryResult<AccountDeletionPreview> {
  return useQuery({
    ...PREVIEW_OPTIONS,
    queryKey: ['memorials', 'deletion-preview'],
    queryFn: () => callApi((api) => api.GET('/me/deletion-preview')),
  });
}

/** Also refetches an inactive detail query, which holds stale content or a stale 404. */
async function refreshDeletionState(memorialId: string): Promise<void> {
  await Promise.all([
    queryClient.refetchQueries({ queryKey: getMemorialDetailKey(memorialId) }),
    queryClient.invalidateQueries({ queryKey: ['memorials'] }),
    queryClient.invalidateQueries({ queryKey: ['transfers'] }),
  ]);
}

export async function deleteMemorial(memorialId: string): Promise<void> {
  const params = { path: { memorial_id: memorialId } };
  await callApi((api) => api.DELETE('/memorials/{memorial_id}', { params }));
  await refreshDeletionState(memorialId);
}

export async function restoreMemorial(memorialId: string): Promise<void> {
  const params = { path: { memorial_id: memorialId } };
  await callApi((api) => api.POST('/memorials/{memorial_id}/restore', { params }));
  await refreshDeletionState(memorialId);
}
