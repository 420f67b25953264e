import { useEventListener } from 'expo';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showToast } from '../../shared/feedback/feedback';
import { useWakeLock } from '../../shared/hooks/use-wake-lock';
import { obtainPermission } from '../../shared/permissions';
import type { SourceFile } from '../uploads/upload-store';

export const MAX_RECORDING_SEC = 15 * 60;
const LEVEL_COUNT = 30;
/** The encoder can overshoot, and the server would then refuse the recording. */
const STOP_MARGIN_SEC = 1;
const SAMPLE_INTERVAL_MS = 120;
const SILENCE_DB = -50;
const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };

interface RecorderProgress {
  status: 'idle' | 'recording' | 'paused';
  durationSec: number;
  /** The latest input levels, from 0 to 1. */
  levels: number[];
}

export interface VoiceRecorder extends RecorderProgress {
  startRecording: () => Promise<void>;
  togglePause: () => void;
  stopRecording: () => Promise<void>;
}

const IDLE_PROGRESS: RecorderProgress = {
  status: 'idle',
  durationSec: 0,
  levels: Array<number>(LEVEL_COUNT).fill(0),
};

/** Calls `onFinish` however the recording ends: Stop, the duration limit, or leaving. */
export function useVoiceRecorder(onFinish: (file: SourceFile) => void): VoiceRecorder {
  const recorder = useAudioRecorder(OPTIONS);
  const [progress, setProgress] = useState(IDLE_PROGRESS);
  const isActive = progress.status !== 'idle';
  const isFocused = useIsFocused();
  useWakeLock(isActive);
  usePreventRemove(isActive, () => void recorder.stop());

  useEventListener(recorder, 'recordingStatusUpdate', ({ isFinished, url }) => {
    if (!isFinished) return;
    setProgress(IDLE_PROGRESS);
    if (url)
      onFinish({ uri: url, kind: 'audio', isCaptured: true, durationSec: progress.durationSec });
    else showToast('The phone couldn’t make this recording. Please try again.');
  });

  useEffect(() => {
    if (!isActive) return;
    if (!isFocused) void recorder.stop();
    // The file is unreadable until it is stopped, and the system may kill a background process.
    const appStateListener = AppState.addEventListener('change', (state) => {
      if (state === 'background') void recorder.stop();
    });
    // Polling also detects a pause by the system, as during a phone call.
    const timer = setInterval(() => {
      const { isRecording, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      const level = Math.min(Math.max(1 - metering / SILENCE_DB, 0), 1);
      setProgress((previous) =>
        previous.status === 'idle'
          ? previous
          : {
              status: isRecording ? 'recording' : 'paused',
              // The recorder resets its duration before it reports that it has finished.
              durationSec: Math.max(previous.durationSec, durationMillis / 1000),
              levels: isRecording ? [...previous.levels.slice(1), level] : previous.levels,
            },
      );
    }, SAMPLE_INTERVAL_MS);
    return () => {
      appStateListener.remove();
      clearInterval(timer);
    };
  }, [isActive, isFocused, recorder]);

  async function startRecording(): Promise<void> {
    const isGranted = await obtainPermission(requestRecordingPermissionsAsync, {
      title: 'The microphone is turned off for Rosemary',
      message: 'Allow it in Settings, or go back and choose a recording from Files instead.',
    });
    if (!isGranted) return;
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    if (!recorder.getStatus().canRecord) await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: MAX_RECORDING_SEC - STOP_MARGIN_SEC });
    setProgress({ ...IDLE_PROGRESS, status: 'recording' });
  }

  return {
    ...progress,
    startRecording,
    togglePause: () => (recorder.isRecording ? recorder.pause() : recorder.record()),
    stopRecording: () => recorder.stop(),
  };
}
