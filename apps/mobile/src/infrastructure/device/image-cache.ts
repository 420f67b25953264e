import { File } from 'expo-file-system';
import { Image } from 'expo-image';

/** expo-image can only clear its whole disk cache, so this deletes the files of `urls` itself. */
export async function deleteCachedImages(urls: string[]): Promise<void> {
  for (const url of urls) {
    const path = await Image.getCachePathAsync(url);
    if (path) new File(`file://${path}`).delete();
  }
  await Image.clearMemoryCache();
}
