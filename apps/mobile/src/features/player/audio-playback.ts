/** The app's one audio player. It lives outside the list rows, which are recycled. */
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import { useIsInForeground } from '../../infrastructure/connectivity';
import { showToast } from '../../shared/feedback/feedback';
import { useWakeLock } from '../../shared/hooks/use-wake-lock';

interface Playback {
  uri: string | null;
  status: 'paused' | 'loading' | 'playing';
  positionSec: number;
}

const IDLE_PLAYBACK: Playback = { uri: null, status: 'paused', positionSec: 0 };
const usePlaybackStore = create<Playback>(() => IDLE_PLAYBACK);
let activePlayer: AudioPlayer | undefined;

export function useAudioPlayback(uri: string): Playback {
  return usePlaybackStore((playback) => (playback.uri === uri ? playback : IDLE_PLAYBACK));
}

/** Frees the native player and keeps the position. A paused player could be resumed by the system. */
function releasePlayer(): void {
  const player = activePlayer;
  activePlayer = undefined;
  player?.pause();
  player?.remove();
  player?.release();
  usePlaybackStore.setState({ status: 'paused' });
}

function stopAudio(): void {
  releasePlayer();
  usePlaybackStore.setState(IDLE_PLAYBACK);
}

function selectSource(uri: string): void {
  if (usePlaybackStore.getState().uri === uri) return;
  stopAudio();
  usePlaybackStore.setState({ uri });
}

function handleFailure(player: AudioPlayer): void {
  if (player !== activePlayer) return;
  releasePlayer();
  showToast('This recording couldn’t be played. Check your connection and try again.');
}

async function startLoadedPlayer(player: AudioPlayer): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'doNotMix',
  });
  const { positionSec } = usePlaybackStore.getState();
  if (player === activePlayer && positionSec > 0) await player.seekTo(positionSec);
  if (player !== activePlayer) return;
  player.play();
  usePlaybackStore.setState({ status: 'playing' });
}

function applyStatus({ didJustFinish, playing, isBuffering, currentTime }: AudioStatus): void {
  if (didJustFinish) stopAudio();
  else if (!isBuffering) {
    usePlaybackStore.setState({ status: playing ? 'playing' : 'paused', positionSec: currentTime });
  }
}

function loadPlayer(uri: string): void {
  const player = createAudioPlayer({ uri }, { updateInterval: 250 });
  activePlayer = player;
  usePlaybackStore.setState({ status: 'loading' });
  let isStarting = false;
  player.addListener('playbackStatusUpdate', (status) => {
    if (player !== activePlayer) return;
    if (status.error) {
      handleFailure(player);
    } else if (usePlaybackStore.getState().status !== 'loading') {
      applyStatus(status);
    } else if (status.isLoaded && !isStarting) {
      isStarting = true;
      startLoadedPlayer(player).catch(() => handleFailure(player));
    }
  });
}

/** Plays or pauses `uri`, and stops any other recording. */
export function toggleAudio(uri: string): void {
  selectSource(uri);
  const { status } = usePlaybackStore.getState();
  if (!activePlayer) {
    loadPlayer(uri);
  } else if (status === 'loading') {
    releasePlayer();
  } else if (status === 'playing') {
    activePlayer.pause();
    usePlaybackStore.setState({ status: 'paused' });
  } else {
    activePlayer.play();
    usePlaybackStore.setState({ status: 'playing' });
  }
}

export function seekAudio(uri: string, positionSec: number): void {
  selectSource(uri);
  usePlaybackStore.setState({ positionSec });
  const player = activePlayer;
  if (player && usePlaybackStore.getState().status !== 'loading') {
    player.seekTo(positionSec).catch(() => handleFailure(player));
  }
}

/** Limits playback to the time that the calling component is on screen. */
export function useAudioLifecycle(): void {
  const isInForeground = useIsInForeground();
  useWakeLock(usePlaybackStore(({ status }) => status === 'playing'));
  useFocusEffect(useCallback(() => stopAudio, []));
  useEffect(() => {
    if (!isInForeground) releasePlayer();
  }, [isInForeground]);
}
