import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { deleteCachedImages, RENEWAL_INTERVAL_MS, renewCachedImages } from './image-cache';

// As in the native modules, a cache path has no scheme, and deleting a missing file throws.
const mockFileUris = new Set();
jest.mock('expo-image', () => ({
  Image: {
    getCachePathAsync: async (url) =>
      mockFileUris.has(`file:///cache/${url}`) ? `/cache/${url}` : null,
    readFromCacheAsync: jest.fn(),
    clearMemoryCache: jest.fn(),
  },
}));
jest.mock('expo-file-system', () => ({
  File: function (uri) {
    this.exists = mockFileUris.has(uri);
    this.delete = () => {
      if (!mockFileUris.delete(uri)) throw new Error(`${uri} does not exist.`);
    };
  },
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  for (const url of ['first', 'second', 'other']) mockFileUris.add(`file:///cache/${url}`);
});

afterEach(() => jest.restoreAllMocks());

test('concurrent deletions remove only the files of their URLs', async () => {
  const urls = ['first', 'uncached', 'second'];

  await Promise.all([deleteCachedImages(urls), deleteCachedImages(urls)]);

  expect([...mockFileUris]).toEqual(['file:///cache/other']);
});

test.each([
  ['ios', RENEWAL_INTERVAL_MS / 2, 1],
  ['ios', RENEWAL_INTERVAL_MS, 2],
  ['android', RENEWAL_INTERVAL_MS, 0],
] as const)('on %s, two renewals %d ms apart cause %d reads', async (os, delay, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', os);
  await renewCachedImages(['first']);
  const laterTime = Date.now() + delay;
  jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await renewCachedImages(['first']);

  expect(Image.readFromCacheAsync).toHaveBeenCalledTimes(expectedCount);
});
