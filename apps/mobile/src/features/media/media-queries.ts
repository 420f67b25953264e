import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import type { Schemas } from '../../infrastructure/api/types';
import type { MemorialDetail } from '../memorials/memorial';
import { getMemorialDetailKey, refreshMemorial } from '../memorials/memorial-queries';
import { filterSection, type MediaItem, type Quota } from './media-item';

export function getQuotaKey(memorialId: string): readonly unknown[] {
  return ['memorial', memorialId, 'quota'];
}

function getEditableItemsKey(memorialId: string): readonly unknown[] {
  return ['memorial', memorialId, 'editableMedia'];
}

export function fetchQuota(memorialId: string): Promise<Quota> {
  const params = { path: { memorial_id: memorialId } };
  return callApi((api) => api.GET('/memorials/{memorial_id}/quota', { params }));
}

export function getCachedQuota(memorialId: string): Quota | undefined {
  return queryClient.getQueryData(getQuotaKey(memorialId));
}

export function useQuota(memorialId: string): UseQueryResult<Quota> {
  return useQuery({ queryKey: getQuotaKey(memorialId), queryFn: () => fetchQuota(memorialId) });
}

/** The items of every kind and status, for the owner and editors. */
export function useEditableItems(memorialId: string): UseQueryResult<MediaItem[]> {
  const params = { path: { memorial_id: memorialId } };
  return useQuery({
    queryKey: getEditableItemsKey(memorialId),
    queryFn: async () =>
      (await callApi((api) => api.GET('/memorials/{memorial_id}/media/all', { params }))).items,
  });
}

function flattenPages({ pages }: InfiniteData<MemorialDetail['gallery']>): MediaItem[] {
  // An item that moves between two requests can be on both pages.
  const entries = pages.flatMap(({ items }) => items.map((item) => [item.id, item] as const));
  return [...new Map(entries).values()];
}

/** The ready photos and videos. The first page comes from `memorial`, without a request. */
export function useGalleryItems(memorial: MemorialDetail): UseInfiniteQueryResult<MediaItem[]> {
  return useInfiniteQuery({
    queryKey: ['memorial', memorial.id, 'gallery'],
    queryFn: ({ pageParam }) => {
      const params = { path: { memorial_id: memorial.id }, query: { cursor: pageParam } };
      return callApi((api) => api.GET('/memorials/{memorial_id}/media', { params }));
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    initialData: { pages: [memorial.gallery], pageParams: [null] },
    initialDataUpdatedAt: () => {
      const detailState = queryClient.getQueryState(getMemorialDetailKey(memorial.id));
      return detailState?.isInvalidated ? 0 : detailState?.dataUpdatedAt;
    },
    select: flattenPages,
  });
}

export function fetchMediaItem(mediaId: string): Promise<MediaItem> {
  const params = { path: { media_id: mediaId } };
  return callApi((api) => api.GET('/media/{media_id}', { params }));
}

function updateCachedItems(memorialId: string, update: (items: MediaItem[]) => MediaItem[]): void {
  queryClient.setQueryData<MediaItem[]>(
    getEditableItemsKey(memorialId),
    (items) => items && update(items),
  );
}

/** Replaces `item` in the cache of `useEditableItems`, or appends it. */
export function cacheMediaItem(item: MediaItem): void {
  updateCachedItems(item.memorialId, (items) =>
    items.some(({ id }) => id === item.id)
      ? items.map((cachedItem) => (cachedItem.id === item.id ? item : cachedItem))
      : [...items, item],
  );
}

export async function updateMediaItem(
  mediaId: string,
  body: Schemas['MediaItemUpdate'],
): Promise<void> {
  const params = { path: { media_id: mediaId } };
  cacheMediaItem(await callApi((api) => api.PATCH('/media/{media_id}', { params, body })));
}

export async function deleteMediaItem(memorialId: string, mediaId: string): Promise<void> {
  const params = { path: { media_id: mediaId } };
  try {
    await callApi((api) => api.DELETE('/media/{media_id}', { params }));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  updateCachedItems(memorialId, (items) => items.filter(({ id }) => id !== mediaId));
  void refreshMemorial(memorialId);
}

/** Returns a function that optimistically moves an item to `targetIndex` within its section. */
export function useMoveMediaItem(
  memorialId: string,
): (item: MediaItem, targetIndex: number) => Promise<void> {
  const queryKey = getEditableItemsKey(memorialId);
  const { mutateAsync } = useMutation({
    mutationKey: queryKey,
    // Mutations of one scope run in order.
    scope: { id: `move-media/${memorialId}` },
    mutationFn: ({ mediaId, afterId }: { mediaId: string; afterId: string | null }) => {
      const params = { path: { media_id: mediaId } };
      return callApi((api) => api.POST('/media/{media_id}/move', { params, body: { afterId } }));
    },
    onSettled: () => {
      const isLastMove = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastMove) void refreshMemorial(memorialId);
    },
  });

  return async (item, targetIndex) => {
    void queryClient.cancelQueries({ queryKey });
    const previousItems = queryClient.getQueryData<MediaItem[]>(queryKey) ?? [];
    const items = previousItems.filter(({ id }) => id !== item.id);
    const predecessor = filterSection(items, item.kind)[targetIndex - 1];
    items.splice(predecessor ? items.indexOf(predecessor) + 1 : 0, 0, item);
    queryClient.setQueryData(queryKey, items);
    try {
      await mutateAsync({ mediaId: item.id, afterId: predecessor?.id ?? null });
    } catch (error) {
      queryClient.setQueryData(queryKey, previousItems);
      throw error;
    }
  };
}
