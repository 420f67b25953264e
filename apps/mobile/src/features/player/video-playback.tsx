import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { showToast } from '../../shared/feedback/feedback';
import { useColors } from '../../shared/theme/theme';

interface VideoPlaybackProps {
  uri: string;
  isLandscape: boolean;
  /** Called when the video has ended or failed. */
  onEnd: () => void;
}

/** Plays with the system's controls from when it mounts, so mount it only after a tap on Play. */
export function VideoPlayback({ uri, isLandscape, onEnd }: VideoPlaybackProps): ReactNode {
  const colors = useColors();
  const player = useVideoPlayer({ uri }, (newPlayer) => {
    newPlayer.audioMixingMode = 'doNotMix';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [isFullscreen, setIsFullscreen] = useState(false);
  useEffect(() => void player.play(), [player]);
  useEventListener(player, 'playToEnd', () => {
    // The system's full-screen view would stay open without its player.
    if (!isFullscreen) onEnd();
  });
  useEventListener(player, 'statusChange', (event) => {
    if (event.status !== 'error') return;
    showToast('This video couldn’t be played. Check your connection and try again.');
    onEnd();
  });

  return (
    <>
      <VideoView
        player={player}
        nativeControls
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        fullscreenOptions={{ enable: true, orientation: isLandscape ? 'landscape' : 'portrait' }}
        onFullscreenEnter={() => setIsFullscreen(true)}
        onFullscreenExit={() => setIsFullscreen(false)}
        style={styles.video}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.onHero}
          style={styles.spinner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  spinner: { position: 'absolute', pointerEvents: 'none' },
});
