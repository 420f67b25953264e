import { useQuery } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getServices } from '../../infrastructure/services';
import { buildAdtsPlaylist } from './adts-playlist';

interface PlaybackSource {
  uri: string;
  isSeekable: boolean;
}

/** Android's player cannot seek in an ADTS file, but can in an HLS playlist that indexes it. */
async function createPlaybackSource(fileKey: string): Promise<PlaybackSource> {
  const uri = await getServices().pendingFiles.getFileUri(fileKey);
  if (Platform.OS !== 'android') return { uri, isSeekable: true };
  try {
    const playlistFile = new File(Paths.cache, 'recording.m3u8');
    await playlistFile.write(buildAdtsPlaylist(uri, await new File(uri).bytes()));
    return { uri: playlistFile.uri, isSeekable: true };
  } catch {
    // A recording that a full disk ended must still play.
    return { uri, isSeekable: false };
  }
}

export function usePlaybackSource(fileKey: string): PlaybackSource | undefined {
  return useQuery({
    queryKey: ['pendingFile', fileKey, 'playbackSource'],
    queryFn: () => createPlaybackSource(fileKey),
    staleTime: 'static',
    // The next recording overwrites the playlist.
    gcTime: 0,
  }).data;
}
