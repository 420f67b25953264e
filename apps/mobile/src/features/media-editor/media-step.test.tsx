import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { Refusal } from '../../../dev/fake-server/handlers';
import { audioMock, resetAudioMock } from '../../../dev/testing/expo-audio-mock';
import {
  fakeServer,
  fillField,
  pressButton,
  renderApp,
  restartApp,
  services,
} from '../../../dev/testing/render-app';
import { queryClient } from '../../infrastructure/api/query-client';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const PHOTO_ASSET = { uri: 'file:///photo.jpg', type: 'image' };

let user, memorial, stepUrl;

beforeEach(() => {
  resetAudioMock();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  stepUrl = `/memorials/${memorial.id}/edit?step=media`;
});

function createItems(count, fields = {}) {
  return Array.from({ length: count }, () => fakeServer.media.createItem(memorial.id, fields));
}

function openMediaStep() {
  return renderApp({ initialUrl: stepUrl, user });
}

async function pickPhotos(count) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: Array(count).fill(PHOTO_ASSET) });
  await openMediaStep();
  await screen.findByLabelText(/^Photos, \d+ of/);
  await pressButton('Library');
}

async function findDialog(title) {
  return within(await screen.findByLabelText(title));
}

test('a picked photo joins the grid and the quota meter', async () => {
  await pickPhotos(1);

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeVisible();
  expect(await screen.findByLabelText('Photos, 1 of 30')).toBeVisible();
});

test('shows the progress of a transfer', async () => {
  services.pendingFiles.uploadFile.mockImplementation(
    (_fileKey, { onProgress }) => new Promise(() => onProgress(0.625)),
  );

  await pickPhotos(1);

  expect(await screen.findByRole('button', { name: 'Photo upload, 62%' })).toBeVisible();
});

test('40 photos with capacity for 30 uploads 30 and says so', async () => {
  await pickPhotos(40);

  const dialog = await findDialog('Adding 30 of 40 photos');
  expect(dialog.getByRole('button', { name: 'Upgrade' })).toBeVisible();
  await waitFor(() => expect(fakeServer.media.items).toHaveLength(30), { timeout: 20_000 });
});

test('offers no upgrade to an editor', async () => {
  Object.assign(memorial, { ownerId: 'another-user', roleByUserId: { [user.id]: 'editor' } });
  memorial.mediaCounts.photo = 30;

  await pickPhotos(1);

  expect(await screen.findByText(/Its owner can add room with Plus/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('offers no upgrade at the Plus limit', async () => {
  user.plusStatus = 'active';
  memorial.mediaCounts.photo = 500;

  await pickPhotos(1);

  expect(await screen.findByText(/allowance of 500 photos/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('a blocked photo is sent after a purchase, from any screen', async () => {
  createItems(30);
  await pickPhotos(1);
  await pressButton('Not now');
  await restartApp('/account');
  await screen.findByRole('button', { name: 'Sign out' });

  user.plusStatus = 'active';
  await act(() => queryClient.invalidateQueries({ queryKey: ['memorial'] }));

  await waitFor(() => expect(fakeServer.media.items).toHaveLength(31));
});

test('a transfer that a restart interrupted is sent again', async () => {
  services.pendingFiles.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
  await pickPhotos(1);
  await screen.findByRole('button', { name: 'Photo upload, 0%' });

  await restartApp('/');

  await waitFor(() => expect(fakeServer.media.items).toHaveLength(1));
});

test('Retry sends a failed upload again', async () => {
  fakeServer.nextRefusals.set('upload_media_item', new Refusal(403, 'forbidden'));
  await pickPhotos(1);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeVisible();
});

test('signing out warns about an unsent upload', async () => {
  memorial.mediaCounts.photo = 30;
  await pickPhotos(1);
  await pressButton('Not now');
  await restartApp('/account');

  await pressButton('Sign out');

  expect(await screen.findByText(/Signing out deletes them/)).toBeVisible();
});

test('an item that failed on the server shows its cause', async () => {
  createItems(1, { status: 'failed', failureCode: 'media_damaged', image: null });
  await openMediaStep();

  await pressButton('Photo 1, Not added');

  expect(await screen.findByText(/damaged or incomplete/)).toBeVisible();
});

test('a denied camera points to the library', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openMediaStep();

  await pressButton('Camera');
  await pressButton('Film a video');

  expect(await screen.findByText(/from your library instead/)).toBeVisible();
});

test('a denied microphone stops a silent video on iOS', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  audioMock.isMicrophoneGranted = false;
  await openMediaStep();

  await pressButton('Camera');
  await pressButton('Film a video');

  expect(await screen.findByText('The video would have no sound')).toBeVisible();
  platform.restore();
});

test('Home leads to a failed upload', async () => {
  fakeServer.nextRefusals.set('upload_media_item', new Refusal(422, 'media_damaged'));
  await pickPhotos(1);
  await screen.findByText(/damaged or incomplete/);
  await restartApp('/');

  await pressButton('Review');

  expect(await screen.findByRole('button', { name: 'Photo upload, Not added' })).toBeVisible();
});

test('uploads a capture that finished after the process was killed', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [PHOTO_ASSET] });
  await openMediaStep();
  await pressButton('Camera');
  await pressButton('Take a photo');

  await restartApp('/');

  await waitFor(() => expect(fakeServer.media.items).toHaveLength(1));
});

test('refuses an audio file over 15 minutes before sending', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.mp3', name: 'Eulogy.mp3' }] });
  audioMock.durationSec = 1000;
  await openMediaStep();
  await screen.findByLabelText('Audio, 0 of 5');

  await pressButton('Files');

  expect(await screen.findByText(/is 16:40 long. The limit is 15 minutes/)).toBeVisible();
});

test('saves a caption', async () => {
  createItems(1);
  await openMediaStep();
  await pressButton('Photo 1');

  await fillField('Caption', 'In the garden');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Photo 1, In the garden' })).toBeVisible();
});

test('moves a photo without dragging', async () => {
  const [first, second, third] = createItems(3);
  await openMediaStep();
  await pressButton('Photo 1');

  await pressButton('Move later');

  await waitFor(() => expect(fakeServer.media.items).toEqual([second, first, third]));
});

test('deletes a photo after confirmation', async () => {
  createItems(1);
  await openMediaStep();
  await pressButton('Photo 1');

  await pressButton('Delete this photo');
  await pressButton('Delete');

  expect(await screen.findByText('Begin with a favourite photo')).toBeVisible();
});
