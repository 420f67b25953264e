import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { getMemorialDetailKey } from '../../src/features/memorials/memorial-queries';
import { storeMemorial } from '../../src/features/offline/memorial-cache';
import { readMemorialRows } from '../../src/features/offline/offline-storage';
import { queryClient } from '../../src/infrastructure/api/query-client';
import { fakeServer, renderApp } from './render-app';

export const BIO = 'A teacher.';

afterEach(() => act(() => onlineManager.setOnline(true)));

export async function viewMemorial(fields = {}, user = undefined) {
  const memorial = fakeServer.memorials.createMemorial({ bio: BIO, ...fields });
  await renderApp({ initialUrl: `/memorials/${memorial.id}`, user });
  await screen.findByText(BIO);
  return memorial;
}

export function disconnectNetwork() {
  fakeServer.switches.offline = true;
  return act(() => onlineManager.setOnline(false));
}

export function cacheMemorial(fields = {}) {
  const memorial = fakeServer.memorials.createMemorial(fields);
  queryClient.setQueryData(getMemorialDetailKey(memorial.id), memorial);
  storeMemorial(memorial.id, Date.now());
  return memorial.id;
}

export async function listStoredIds() {
  return (await readMemorialRows()).map(({ memorial }) => memorial.id);
}

export async function listOfflineKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('offline/'));
}
