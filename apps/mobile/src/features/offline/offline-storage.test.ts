import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import openapi from '../../../../../server/openapi.json';
import { cacheMemorial, listOfflineKeys, listStoredIds } from '../../../dev/testing/offline';
import { FORMAT_VERSION } from './offline-storage';
import { MAX_ENTRY_COUNT } from './retention';

test('evicts the least recently viewed memorial beyond the count limit', async () => {
  const ids = Array.from({ length: MAX_ENTRY_COUNT + 1 }, () => cacheMemorial());

  expect(await listStoredIds()).toEqual(ids.slice(1));
});

test('limits the total size in UTF-8 bytes', async () => {
  const ids = Array.from({ length: 3 }, () => cacheMemorial({ obituary: '愛'.repeat(300_000) }));

  expect(await listStoredIds()).toEqual(ids.slice(1));
});

test('skips an oversized memorial without evicting others', async () => {
  const id = cacheMemorial();

  cacheMemorial({ obituary: '愛'.repeat(900_000) });

  expect(await listStoredIds()).toEqual([id]);
});

test.each([
  [FORMAT_VERSION + 1, '{"memorial":{},"fetchedAt":1,"viewedAt":1,"imageUrls":[]}'],
  [FORMAT_VERSION, '{"memorial":'],
  [FORMAT_VERSION, 'null'],
])('deletes the unreadable row of version %d: %s', async (version, json) => {
  const id = cacheMemorial();
  await AsyncStorage.setItem(`offline/${version}/memorial/other`, json);

  expect(await listStoredIds()).toEqual([id]);
  expect(await listOfflineKeys()).toHaveLength(1);
});

// On failure, increment FORMAT_VERSION and record it here with the new fingerprint.
test('FORMAT_VERSION matches the stored API types', () => {
  function expandSchema({ $ref, type, items, anyOf = [], properties = {} }) {
    if ($ref) return expandSchema(openapi.components.schemas[$ref.split('/').pop()]);
    const fields = Object.entries(properties).map(([name, field]) => [name, expandSchema(field)]);
    return [type, items && expandSchema(items), anyOf.map(expandSchema), fields];
  }
  const shapes = ['MemorialDetail', 'MemorialListItem'].map(($ref) => expandSchema({ $ref }));

  const fingerprint = createHash('sha256').update(JSON.stringify(shapes)).digest('hex');

  expect([FORMAT_VERSION, fingerprint.slice(0, 12)]).toEqual([1, 'a1ebb6507ed9']);
});
