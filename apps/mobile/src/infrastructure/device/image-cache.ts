import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

const RENEWAL_TIME_KEY = 'image-cache-renewed-at';
export const RENEWAL_INTERVAL_MS = 3 * 24 * 60 * 60 * 1000;

/** expo-image can only clear its whole disk cache, so this deletes the files of `urls` itself. */
export async function deleteCachedImages(urls: string[]): Promise<void> {
  for (const url of urls) {
    const path = await Image.getCachePathAsync(url);
    if (!path) continue;
    const file = new File(`file://${path}`);
    // Each refused request evicts the memorial, so a concurrent call may have deleted the file.
    if (file.exists) file.delete();
  }
  await Image.clearMemoryCache();
}

/**
 * On iOS, expo-image deletes the files that were not read for 7 days whenever the app enters the
 * background, and has no setting for that. Reading the cached ones of `urls` restarts the period.
 */
export async function renewCachedImages(urls: string[]): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const renewedAt = Number(await AsyncStorage.getItem(RENEWAL_TIME_KEY));
  if (Date.now() - renewedAt < RENEWAL_INTERVAL_MS) return;
  for (const url of urls) {
    // A memory hit would skip the file, and the decoded images would accumulate.
    await Image.clearMemoryCache();
    (await Image.readFromCacheAsync(url))?.release();
  }
  await AsyncStorage.setItem(RENEWAL_TIME_KEY, String(Date.now()));
}
