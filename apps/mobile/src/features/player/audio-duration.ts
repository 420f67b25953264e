import { createAudioPlayer } from 'expo-audio';

const LOAD_TIMEOUT_MS = 2000;

/** Returns the duration in seconds, or undefined for a format that only the server decodes. */
export async function readAudioDuration(uri: string): Promise<number | undefined> {
  const player = createAudioPlayer({ uri });
  const durationSec = await new Promise<number | undefined>((resolve) => {
    setTimeout(() => resolve(undefined), LOAD_TIMEOUT_MS);
    player.addListener('playbackStatusUpdate', ({ duration, error }) => {
      if (duration > 0) resolve(duration);
      else if (error) resolve(undefined);
    });
  });
  player.remove();
  player.release();
  return durationSec;
}
