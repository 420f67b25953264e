/** The recently viewed memorials, synchronised across storage, the query cache and the image cache. */
import type { Query, QueryKey } from '@tanstack/react-query';
import { create } from 'zustand';

import { resolveUrl } from '../../infrastructure/api/client';
import { queryClient } from '../../infrastructure/api/query-client';
import { getServices } from '../../infrastructure/services';
import type { MemorialDetail, MemorialListItem } from '../memorials/memorial';
import { getMemorialDetailKey, getSlugKey, MEMORIAL_LIST_KEY } from '../memorials/memorial-queries';
import {
  deleteListRow,
  deleteMemorialRow,
  readListRow,
  readMemorialRows,
  writeListRow,
  writeMemorialRow,
  type CacheEntry,
  type ListRow,
} from './offline-storage';
import { isExpired, listExcessEntries } from './retention';

const IMAGE_URL_FIELDS = ['smallUrl', 'mediumUrl', 'largeUrl'];

/** `entries` are sorted by `viewedAt`, newest first. */
const useCacheStore = create<{ entries: CacheEntry[]; listRow?: ListRow }>(() => ({ entries: [] }));

export function useRecentMemorials(): MemorialDetail[] {
  return useCacheStore(({ entries }) => entries).map(({ memorial }) => memorial);
}

function listEntries(): CacheEntry[] {
  return useCacheStore.getState().entries;
}

function findEntry(memorialId: string): CacheEntry | undefined {
  return listEntries().find(({ memorial }) => memorial.id === memorialId);
}

function setEntries(entries: CacheEntry[]): void {
  useCacheStore.setState({ entries: entries.sort((a, b) => b.viewedAt - a.viewedAt) });
}

function getListItems(): MemorialListItem[] {
  return useCacheStore.getState().listRow?.memorials ?? [];
}

export function findDetailQuery(memorialId: string): Query | undefined {
  return queryClient.getQueryCache().find({ queryKey: getMemorialDetailKey(memorialId) });
}

export function isUnobserved(query: Query): boolean {
  return query.getObserversCount() === 0;
}

function extractImageUrls(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, fieldValue]) =>
    IMAGE_URL_FIELDS.includes(name) ? [String(fieldValue)] : extractImageUrls(fieldValue),
  );
}

function listImageUrls(memorialId: string): string[] {
  const loadedUrls = extractImageUrls([
    queryClient.getQueriesData({ queryKey: ['memorial', memorialId] }),
    getListItems().find(({ id }) => id === memorialId),
  ]);
  return [...new Set([...(findEntry(memorialId)?.imageUrls ?? []), ...loadedUrls])];
}

/** Puts `data` in the query cache until the app closes. Its first observer refetches it. */
function seedQuery(queryKey: QueryKey, data: unknown, updatedAt: number): void {
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  queryClient.setQueryData(queryKey, data, { updatedAt });
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/** Stores the memorial's loaded data, and evicts the least recently viewed beyond the limits. */
export function storeMemorial(memorialId: string, viewedAt: number): void {
  const state = queryClient.getQueryState<MemorialDetail>(getMemorialDetailKey(memorialId));
  if (!state?.data) return;
  const { data: memorial, dataUpdatedAt: fetchedAt } = state;
  const imageUrls = listImageUrls(memorialId);
  const entry = writeMemorialRow({ memorial, fetchedAt, viewedAt, imageUrls });
  setEntries([entry, ...listEntries().filter((other) => other.memorial.id !== memorial.id)]);
  seedQuery(getSlugKey(memorial.qrSlug), memorial.id, fetchedAt);
  for (const excess of listExcessEntries(listEntries())) evictMemorial(excess.memorial.id);
}

/** Rewrites a stored memorial if it was fetched again or has loaded more images. */
export function updateStoredMemorial(memorialId: string): void {
  const entry = findEntry(memorialId);
  if (!entry) return;
  const state = queryClient.getQueryState(getMemorialDetailKey(memorialId));
  const isCurrent =
    state?.data === entry.memorial &&
    state.dataUpdatedAt === entry.fetchedAt &&
    listImageUrls(memorialId).length === entry.imageUrls.length;
  if (!isCurrent) storeMemorial(memorialId, entry.viewedAt);
}

/** Deletes a memorial's row, its images and those of its queries that no screen observes. */
export function evictMemorial(memorialId: string): void {
  void getServices().deleteCachedImages(listImageUrls(memorialId).map(resolveUrl));
  void deleteMemorialRow(memorialId);
  setEntries(listEntries().filter(({ memorial }) => memorial.id !== memorialId));
  queryClient.removeQueries({ queryKey: ['memorial', memorialId], predicate: isUnobserved });
  queryClient.removeQueries({
    queryKey: ['slug'],
    predicate: (query) => query.state.data === memorialId && isUnobserved(query),
  });
}

/** Stores Home's list, and evicts the memorials that have left it. An open one gets its own refusal. */
export function storeMemorialList(listRow: ListRow): void {
  const knownMemorials = [...getListItems(), ...listEntries().map(({ memorial }) => memorial)];
  const removedIds = new Set(knownMemorials.filter(({ role }) => role).map(({ id }) => id));
  for (const { id } of listRow.memorials) removedIds.delete(id);
  for (const id of removedIds) {
    if (!findDetailQuery(id)?.isActive()) evictMemorial(id);
  }
  useCacheStore.setState({ listRow });
  writeListRow(listRow);
}

function evictExpiredListItems(): void {
  const { listRow } = useCacheStore.getState();
  if (!listRow) return;
  const { fetchedAt } = listRow;
  const memorials = listRow.memorials.filter(
    (item) => findEntry(item.id) !== undefined || !isExpired(item, fetchedAt),
  );
  if (memorials.length === listRow.memorials.length) return;
  storeMemorialList({ memorials, fetchedAt });
  seedQuery(MEMORIAL_LIST_KEY, memorials, fetchedAt);
}

export function evictExpiredMemorials(): void {
  for (const { memorial, fetchedAt } of listEntries()) {
    if (!isExpired(memorial, fetchedAt)) continue;
    evictMemorial(memorial.id);
    // A screen that still shows the memorial has to load it again.
    void queryClient.resetQueries({ queryKey: getMemorialDetailKey(memorial.id) });
  }
  evictExpiredListItems();
}

export function renewStoredImages(): void {
  const urls = listEntries().flatMap(({ imageUrls }) => imageUrls);
  void getServices().renewCachedImages(urls.map(resolveUrl));
}

export async function restoreMemorialCache(): Promise<void> {
  const [entries, listRow] = await Promise.all([readMemorialRows(), readListRow()]);
  setEntries(entries);
  useCacheStore.setState({ listRow });
  if (listRow) seedQuery(MEMORIAL_LIST_KEY, listRow.memorials, listRow.fetchedAt);
  evictExpiredMemorials();
  for (const { memorial, fetchedAt } of listEntries()) {
    seedQuery(getMemorialDetailKey(memorial.id), memorial, fetchedAt);
    seedQuery(getSlugKey(memorial.qrSlug), memorial.id, fetchedAt);
  }
}

export async function clearMemorialCache(): Promise<void> {
  const memorialIds = listEntries().map(({ memorial }) => memorial.id);
  useCacheStore.setState({ entries: [], listRow: undefined });
  // A reset alone would leave the `initialData` of these queries in memory.
  queryClient.removeQueries({ queryKey: ['memorial'], predicate: isUnobserved });
  await Promise.all([deleteListRow(), ...memorialIds.map(deleteMemorialRow)]);
}
