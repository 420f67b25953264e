/** Applies the results of requests to the memorial cache. */
import {
  focusManager,
  hashKey,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';

import { queryClient } from '../../infrastructure/api/query-client';
import type { MemorialListItem } from '../memorials/memorial';
import { isAccessRefusal } from '../memorials/memorial-error-state';
import { getMemorialDetailKey, MEMORIAL_LIST_KEY } from '../memorials/memorial-queries';
import {
  evictExpiredMemorials,
  evictMemorial,
  isUnobserved,
  listEntries,
  updateStoredMemorial,
} from './memorial-cache';
import { writeListRow } from './offline-storage';

const LIST_QUERY_HASH = hashKey(MEMORIAL_LIST_KEY);

function findDetailQuery(memorialId: string): Query | undefined {
  return queryClient.getQueryCache().find({ queryKey: getMemorialDetailKey(memorialId) });
}

/** Stores Home's list, and evicts the memorials that have left it. An open one gets its own refusal. */
function storeMemorialList(memorials: MemorialListItem[], fetchedAt: number): void {
  writeListRow({ memorials, fetchedAt });
  for (const { memorial } of listEntries()) {
    const hasLeftList = memorial.role !== null && !memorials.some(({ id }) => id === memorial.id);
    if (hasLeftList && !findDetailQuery(memorial.id)?.isActive()) evictMemorial(memorial.id);
  }
}

/** Evicts the memorial, and replaces it with `error` on every screen that shows it. */
function closeRefusedMemorial(memorialId: string, error: Error): void {
  evictMemorial(memorialId);
  findDetailQuery(memorialId)?.setState({ data: undefined, status: 'error', error });
}

function handleMemorialQueryEvent(memorialId: string, event: QueryCacheNotifyEvent): void {
  if (event.type === 'observerRemoved') {
    // Completes an eviction or a sign-out that found the memorial's queries still observed.
    const detailQuery = findDetailQuery(memorialId);
    const isOrphaned = detailQuery && detailQuery !== event.query && !detailQuery.state.data;
    if (isOrphaned && isUnobserved(event.query)) queryClient.getQueryCache().remove(event.query);
  } else if (event.type === 'updated' && event.action.type === 'success') {
    updateStoredMemorial(memorialId);
  } else if (event.type === 'updated' && event.action.type === 'error') {
    if (isAccessRefusal(event.action.error)) closeRefusedMemorial(memorialId, event.action.error);
  }
}

function handleQueryEvent(event: QueryCacheNotifyEvent): void {
  const { queryKey, queryHash, state } = event.query;
  if (queryKey[0] === 'memorial') handleMemorialQueryEvent(queryKey[1], event);
  if (
    queryHash === LIST_QUERY_HASH &&
    event.type === 'updated' &&
    event.action.type === 'success'
  ) {
    storeMemorialList(state.data, state.dataUpdatedAt);
  }
}

/** Returns a function that stops. */
export function startCacheSync(): () => void {
  const stopQueryListener = queryClient.getQueryCache().subscribe(handleQueryEvent);
  const stopFocusListener = focusManager.subscribe(evictExpiredMemorials);
  return () => {
    stopQueryListener();
    stopFocusListener();
  };
}
