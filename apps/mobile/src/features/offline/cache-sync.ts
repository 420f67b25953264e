/** Applies the results of requests to the memorial cache. */
import { focusManager, hashKey, type QueryCacheNotifyEvent } from '@tanstack/react-query';

import { queryClient } from '../../infrastructure/api/query-client';
import { isAccessRefusal } from '../memorials/memorial-errors';
import { MEMORIAL_LIST_KEY } from '../memorials/memorial-queries';
import {
  evictExpiredMemorials,
  evictMemorial,
  findDetailQuery,
  isUnobserved,
  renewStoredImages,
  storeMemorialList,
  updateStoredMemorial,
} from './memorial-cache';

const LIST_QUERY_HASH = hashKey(MEMORIAL_LIST_KEY);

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
    storeMemorialList({ memorials: state.data, fetchedAt: state.dataUpdatedAt });
  }
}

function handleFocusChange(isFocused: boolean): void {
  evictExpiredMemorials();
  if (isFocused) renewStoredImages();
}

/** Returns a function that stops. */
export function startCacheSync(): () => void {
  const stopQueryListener = queryClient.getQueryCache().subscribe(handleQueryEvent);
  const stopFocusListener = focusManager.subscribe(handleFocusChange);
  renewStoredImages();
  return () => {
    stopQueryListener();
    stopFocusListener();
  };
}
