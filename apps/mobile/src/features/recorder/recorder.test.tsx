import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ExpoAudio from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { createAdtsStream } from '../../../dev/testing/adts';
import { audioMock, resetAudioMock } from '../../../dev/testing/expo-audio-mock';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/render-app';

const mockFile = { bytes: async () => createAdtsStream(10), write: jest.fn() };
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...pathParts) {
    return { ...mockFile, uri: pathParts.join('/') };
  },
}));

let user, memorial, stepUrl;

beforeEach(() => {
  resetAudioMock();
  focusManager.setFocused(true);
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  stepUrl = `/memorials/${memorial.id}/edit?step=media`;
});

function openMediaStep() {
  return renderApp({ initialUrl: stepUrl, user });
}

async function startRecording() {
  await openMediaStep();
  await pressButton('Record');
  await pressButton('Start recording');
}

async function playRecording() {
  await startRecording();
  await screen.findByText('0:42');
  await pressButton('Finish');
  await pressButton('Play Your recording');
  await waitFor(() => expect(audioMock.players[0].play).toHaveBeenCalled());
}

test('the review can seek', async () => {
  await playRecording();

  await fireEvent(screen.getByLabelText('Position in Your recording'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(audioMock.players[0].seekTo).toHaveBeenCalledWith(10);
});

test('the review plays a source in which the platform can seek', async () => {
  const createPlayer = jest.spyOn(ExpoAudio, 'createAudioPlayer');

  await playRecording();

  const uri = Platform.select({ ios: 'file:///file-1', android: 'file:///cache/recording.m3u8' });
  expect(createPlayer.mock.lastCall[0]).toEqual({ uri });
});

test('the review plays the file itself when the disk is full', async () => {
  const createPlayer = jest.spyOn(ExpoAudio, 'createAudioPlayer');
  mockFile.write.mockRejectedValueOnce(new Error('No space left on device.'));

  await playRecording();

  expect(createPlayer.mock.lastCall[0]).toEqual({ uri: 'file:///file-1' });
});

test('uploads a recording with its caption', async () => {
  await startRecording();
  await pressButton('Finish');

  await fillField('Caption', 'Her favourite poem');
  await pressButton('Add to the memorial');

  await waitFor(() =>
    expect(fakeServer.media.items).toMatchObject([
      { kind: 'audio', caption: 'Her favourite poem' },
    ]),
  );
});

test('stops within the 15-minute limit', async () => {
  await startRecording();

  expect(audioMock.recorders[0].record).toHaveBeenCalledWith({ forDuration: 899 });
});

test('closing the screen keeps the recording, also across a restart', async () => {
  await startRecording();
  await screen.findByText('0:42');

  await pressButton('Close');
  await screen.findByText('Listen back');
  await restartApp(stepUrl);

  expect(await screen.findByRole('button', { name: 'Recording upload, Review' })).toBeVisible();
});

test('moving to the background keeps the recording', async () => {
  await startRecording();
  await screen.findByText('0:42');

  await act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(await screen.findByRole('button', { name: 'Play Your recording' })).toBeVisible();
});

test('a recording survives the end of the process', async () => {
  await startRecording();
  await screen.findByText('0:42');

  await restartApp(stepUrl);
  await pressButton('Recording upload, Review');

  expect(await screen.findByText('0:42')).toBeVisible();
  expect(services.pendingFiles.addFile.mock.calls).toEqual([['file:///recording.aac']]);
});

test('an error of the recorder keeps what was recorded', async () => {
  await startRecording();
  await screen.findByText('0:42');

  await act(() => audioMock.recorders[0].emitStatus({ isFinished: true, url: null }));

  expect(await screen.findByRole('button', { name: 'Play Your recording' })).toBeVisible();
});

test('a recording can be saved after its memorial is deleted', async () => {
  await startRecording();
  await pressButton('Finish');
  await screen.findByText('Listen back');
  memorial.deletedAt = memorial.createdAt;
  await restartApp('/');

  await pressButton('Save or remove');
  await pressButton('Recording upload, Only copy');
  await pressButton('Save a copy');

  await waitFor(() =>
    expect(services.fileSharing.shareFile).toHaveBeenCalledWith('file:///file-1', 'audio/*'),
  );
});

test('a denied microphone points to Files', async () => {
  audioMock.isMicrophoneGranted = false;

  await startRecording();

  expect(await screen.findByText(/from Files instead/)).toBeVisible();
});
