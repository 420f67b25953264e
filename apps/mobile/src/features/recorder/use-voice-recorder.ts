import { useEventListener } from 'expo';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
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
const OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  // An ADTS stream is playable wherever it ends, whereas M4A needs an index that `stop` writes.
  extension: '.aac',
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  numberOfChannels: 1,
  isMeteringEnabled: true,
};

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

interface RecorderCallbacks {
  /** Called after each recorded second. */
  onProgress: (file: SourceFile) => void;
  /** Called however the recording ends: Finish, the duration limit, leaving, or an error. */
  onFinish: (file: SourceFile) => void;
}

export function useVoiceRecorder({ onProgress, onFinish }: RecorderCallbacks): VoiceRecorder {
  const recorder = useAudioRecorder(OPTIONS);
  const [progress, setProgress] = useState(IDLE_PROGRESS);
  // After a reset of the media services, `recorder.uri` already names the next file.
  const [recordingUri, setRecordingUri] = useState<string | null>(null);
  const isActive = progress.status !== 'idle';
  const isFocused = useIsFocused();
  useWakeLock(isActive);
  usePreventRemove(isActive, () => void recorder.stop());

  function describeFile(uri: string): SourceFile {
    return { uri, kind: 'audio', isCaptured: true, durationSec: progress.durationSec };
  }

  const wholeSeconds = Math.floor(progress.durationSec);
  const reportProgress = useEffectEvent(() => {
    if (recordingUri) onProgress(describeFile(recordingUri));
  });
  useEffect(() => {
    if (wholeSeconds > 0) reportProgress();
  }, [wholeSeconds]);

  useEventListener(recorder, 'recordingStatusUpdate', ({ isFinished, url }) => {
    // Android reports each call of `stop`, also for a recording that has already finished.
    if (!isFinished || !isActive) return;
    setProgress(IDLE_PROGRESS);
    // After an error `url` is null, but the file holds what was recorded until then.
    const uri = url ?? (wholeSeconds > 0 ? recordingUri : null);
    if (uri) onFinish(describeFile(uri));
    else showToast('The phone couldn’t make this recording. Please try again.');
  });

  useEffect(() => {
    if (!isActive) return;
    if (!isFocused) void recorder.stop();
    // The system pauses a background recording, and would resume it without the user's request.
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
    setRecordingUri(recorder.uri);
    setProgress({ ...IDLE_PROGRESS, status: 'recording' });
  }

  return {
    ...progress,
    startRecording,
    togglePause: () => (recorder.isRecording ? recorder.pause() : recorder.record()),
    stopRecording: () => recorder.stop(),
  };
}
