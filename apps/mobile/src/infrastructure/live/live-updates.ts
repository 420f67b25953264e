import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from '../api/query-client';
import { useSessionStore } from '../session/session-store';
import { LiveConnection } from './live-connection';
import { MAX_MEMORIAL_COUNT } from './protocol';

const memorialIdSchema = z.guid();

function listObservedMemorialIds(): string[] {
  const ids = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['memorial'], predicate: (query) => query.getObserversCount() > 0 })
    .map(({ queryKey }) => String(queryKey[1]))
    // An id comes from a link, and the server refuses the whole request for a malformed one.
    .filter((id) => memorialIdSchema.safeParse(id).success);
  return [...new Set(ids)].slice(-MAX_MEMORIAL_COUNT).sort();
}

/**
 * Keeps one WebSocket subscribed to the user and the observed memorials while the app is online
 * and in the foreground. Returns a function that stops.
 */
export function startLiveUpdates(): () => void {
  let connection: LiveConnection | undefined;
  let updateTimer: ReturnType<typeof setTimeout> | undefined;

  function updateConnection(): void {
    const { token } = useSessionStore.getState();
    const memorialIds = listObservedMemorialIds();
    const hasTopics = token !== null || memorialIds.length > 0;
    const isNeeded = hasTopics && onlineManager.isOnline() && focusManager.isFocused();
    if (!isNeeded || connection?.token !== token) {
      connection?.close();
      connection = undefined;
    }
    if (!isNeeded) return;
    connection ??= new LiveConnection({ token, memorialIds });
    connection.setMemorialIds(memorialIds);
  }

  const unsubscribeFunctions = [
    useSessionStore.subscribe(updateConnection),
    onlineManager.subscribe(updateConnection),
    focusManager.subscribe(updateConnection),
    queryClient.getQueryCache().subscribe(({ type }) => {
      if (type !== 'observerAdded' && type !== 'observerRemoved') return;
      // One render can remove a memorial's last observer and add another.
      clearTimeout(updateTimer);
      updateTimer = setTimeout(updateConnection, 0);
    }),
  ];
  updateConnection();

  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    clearTimeout(updateTimer);
    connection?.close();
  };
}
