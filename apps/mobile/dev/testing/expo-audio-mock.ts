/** A mock of expo-audio, which ships none. Tests read the instances and emit their events. */
import { useState } from 'react';

class MockEmitter {
  listeners = new Set();

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status) {
    [...this.listeners].forEach((listener) => listener(status));
  }
}

class MockPlayer extends MockEmitter {
  play = jest.fn();
  pause = jest.fn();
  seekTo = jest.fn(async () => undefined);
  remove = jest.fn();
  release = jest.fn();
}

class MockRecorder extends MockEmitter {
  isRecording = false;
  uri = 'file:///recording.aac';
  prepareToRecordAsync = jest.fn(async () => undefined);
  record = jest.fn(() => void (this.isRecording = true));
  pause = jest.fn(() => void (this.isRecording = false));

  getStatus() {
    return { isRecording: this.isRecording, durationMillis: audioMock.durationSec * 1000 };
  }

  async stop() {
    this.isRecording = false;
    this.emitStatus({ isFinished: true, url: this.uri });
  }
}

function createInitialState() {
  return { players: [], recorders: [], durationSec: 42, isMicrophoneGranted: true };
}

export const audioMock = createInitialState();

export function resetAudioMock() {
  Object.assign(audioMock, createInitialState());
}

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async () => undefined);

export async function requestRecordingPermissionsAsync() {
  return { granted: audioMock.isMicrophoneGranted, canAskAgain: false };
}

export function createAudioPlayer() {
  const player = new MockPlayer();
  audioMock.players.push(player);
  queueMicrotask(() =>
    player.emitStatus({ isLoaded: true, currentTime: 0, duration: audioMock.durationSec }),
  );
  return player;
}

function createRecorder() {
  const recorder = new MockRecorder();
  audioMock.recorders.push(recorder);
  return recorder;
}

export function useAudioRecorder() {
  return useState(createRecorder)[0];
}
