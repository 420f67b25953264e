import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { audioMock, resetAudioMock } from '../../../dev/testing/expo-audio-mock';
import { fakeServer, pressButton, renderApp } from '../../../dev/testing/render-app';

let memorial;

beforeEach(() => {
  resetAudioMock();
  focusManager.setFocused(true);
  memorial = fakeServer.memorials.createMemorial();
});

function createItems(count, fields = {}) {
  return Array.from({ length: count }, () => fakeServer.media.createItem(memorial.id, fields));
}

async function selectTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

async function openGallery() {
  await renderApp({ initialUrl: `/memorials/${memorial.id}` });
  await selectTab('Gallery');
}

async function playFirstRecording() {
  createItems(2, { kind: 'audio' });
  await openGallery();
  await pressButton('Play Recording 1');
  await waitFor(() => expect(audioMock.players[0].play).toHaveBeenCalled());
}

test('shows a visitor the empty state without an action', async () => {
  await openGallery();

  expect(await screen.findByText('No photos or recordings yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add photos and voices' })).toBeNull();
});

test('creates no audio player before Play', async () => {
  createItems(1, { kind: 'audio' });

  await openGallery();

  await screen.findByRole('button', { name: 'Play Recording 1' });
  expect(audioMock.players).toEqual([]);
});

test('shows a long caption apart from the title of its recording', async () => {
  const caption = 'She sang this to each of her grandchildren, and always forgot the last verse.';
  createItems(1, { kind: 'audio', caption });

  await openGallery();

  expect(await screen.findByText('Recording 1')).toBeVisible();
  expect(screen.getByText(caption)).toBeVisible();
});

test('plays in silent mode', async () => {
  await playFirstRecording();

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true }]);
});

test.each([
  ['another recording plays', () => pressButton('Play Recording 2')],
  ['the tab changes', () => selectTab('Story')],
  ['the app leaves the foreground', () => act(() => focusManager.setFocused(false))],
])('releases the audio player when %s', async (_event, triggerEvent) => {
  await playFirstRecording();

  await triggerEvent();

  expect(audioMock.players[0].release).toHaveBeenCalled();
});

test('explains a playback error', async () => {
  await playFirstRecording();

  await act(() => audioMock.players[0].emitStatus({ error: 'Source error' }));

  expect(await screen.findByText(/This recording couldn’t be played/)).toBeVisible();
});

test('Next shows the following item, and a video waits for Play', async () => {
  createItems(1);
  createItems(1, { kind: 'video', caption: 'The regatta' });
  await openGallery();
  await pressButton('Photo 1');

  await pressButton('Next');

  expect(await screen.findByText('The regatta')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Play video' })).toBeVisible();
});

test('the player of a single item has no Next button', async () => {
  createItems(1);
  await openGallery();

  await pressButton('Photo 1');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('the player loads pages until it reaches its item', async () => {
  createItems(130);

  await renderApp({ initialUrl: `/memorials/${memorial.id}/player?index=125` });

  expect(await screen.findByText('126 of 130')).toBeVisible();
});
