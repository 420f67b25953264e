import { onlineManager } from '@tanstack/react-query';

import { Refusal } from '../../../dev/fake-server/handlers';
import { fakeServer, services } from '../../../dev/testing/render-app';
import { queryClient } from '../../infrastructure/api/query-client';
import { startSession } from '../../infrastructure/session/session-store';
import { fetchQuota, getQuotaKey } from '../media/media-queries';
import { RETRY_DELAYS_MS } from './attempt-upload';
import { discardUploads } from './discard-uploads';
import { enqueueFiles } from './enqueue-files';
import { syncUploads } from './sync-uploads';
import { startUploadScheduler } from './upload-scheduler';
import { getUploads } from './upload-store';

const PHOTO = { uri: 'file:///photo.jpg', kind: 'photo', isCaptured: false };
const VIDEO = { uri: 'file:///video.mov', kind: 'video', isCaptured: false };

let user, memorial, uploadFile, stopScheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  user = fakeServer.accounts.createUser();
  memorial = fakeServer.memorials.createMemorial({ ownerId: user.id });
  uploadFile = services.pendingFiles.uploadFile;
  await signIn(user);
  stopScheduler = startUploadScheduler();
});

afterEach(() => stopScheduler());

function signIn(account) {
  return startSession({ token: account.id, user: account });
}

function runQueue() {
  return jest.advanceTimersByTimeAsync(60_000);
}

async function enqueueAndRun(...files) {
  queryClient.setQueryData(getQuotaKey(memorial.id), await fetchQuota(memorial.id));
  const result = await enqueueFiles(memorial.id, files);
  await runQueue();
  return result;
}

function createPhotos(count) {
  for (let index = 0; index < count; index++) fakeServer.media.createItem(memorial.id);
}

function refuseNextUpload(status, code, details = {}) {
  fakeServer.nextRefusals.set('upload_media_item', new Refusal(status, code, { details }));
}

function stallNextUpload() {
  uploadFile.mockImplementationOnce(
    (_fileKey, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
}

function getStatuses() {
  return getUploads().map(({ status }) => status);
}

test('fails after the first attempt and 3 retries', async () => {
  uploadFile.mockResolvedValue({ status: 502, body: 'Bad Gateway' });

  await enqueueAndRun(PHOTO);

  expect(uploadFile).toHaveBeenCalledTimes(4);
  expect(getStatuses()).toEqual(['failed']);
});

test('retries a 408 with the same idempotency key', async () => {
  refuseNextUpload(408, 'upload_interrupted');

  await enqueueAndRun(PHOTO);

  const keys = uploadFile.mock.calls.map(([, { headers }]) => headers['Idempotency-Key']);
  expect(keys).toEqual(['file-1', 'file-1']);
});

test('does not retry a damaged file', async () => {
  refuseNextUpload(422, 'media_damaged');

  await enqueueAndRun(PHOTO);

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(getUploads()).toMatchObject([{ status: 'failed', failure: { code: 'media_damaged' } }]);
});

test('sends nothing until the phone is online', async () => {
  onlineManager.setOnline(false);
  await enqueueAndRun(PHOTO);
  expect(uploadFile).not.toHaveBeenCalled();

  onlineManager.setOnline(true);
  await runQueue();

  expect(getStatuses()).toEqual(['processing']);
});

test('a failure just before the phone reports being offline uses no retry', async () => {
  uploadFile.mockRejectedValue(new Error('No response.'));
  await enqueueFiles(memorial.id, [PHOTO]);
  await jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0] / 2);

  onlineManager.setOnline(false);
  await runQueue();

  expect(getUploads()).toMatchObject([{ status: 'queued', retryCount: 0 }]);
});

test('continues after a 401 when the same user signs in', async () => {
  refuseNextUpload(401, 'unauthenticated');
  await enqueueAndRun(PHOTO);
  expect(getStatuses()).toEqual(['queued']);

  await signIn(user);
  await runQueue();

  expect(getStatuses()).toEqual(['processing']);
});

test('never sends a file with the token of another user', async () => {
  refuseNextUpload(401, 'unauthenticated');
  await enqueueAndRun(PHOTO);

  await signIn(fakeServer.accounts.createUser({ email: 'other@example.com' }));
  await runQueue();

  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('a video in transfer does not delay a photo', async () => {
  stallNextUpload();

  await enqueueAndRun(VIDEO, PHOTO);

  expect(getStatuses()).toEqual(['queued', 'processing']);
});

test('cancelling aborts the transfer and starts the next one', async () => {
  stallNextUpload();
  await enqueueAndRun(PHOTO, PHOTO);

  await discardUploads(['file-1']);
  await runQueue();

  expect(getUploads()).toMatchObject([{ fileKey: 'file-2', status: 'processing' }]);
});

test.each([
  [{ ...PHOTO, byteCount: 25 * 2 ** 20 + 1 }, 'This file is too large. The limit is 25 MB.'],
  [{ ...VIDEO, durationSec: 372 }, 'This video is 6:12 long. The limit is 5 minutes.'],
])('refuses %j before sending', async (file, message) => {
  const { rejections } = await enqueueAndRun(file);

  expect(rejections).toEqual([{ file, message }]);
  expect(uploadFile).not.toHaveBeenCalled();
});

test('keeps a capture that exceeds a limit, without sending it', async () => {
  await enqueueAndRun({ ...VIDEO, isCaptured: true, byteCount: 600 * 2 ** 20 });

  expect(getUploads()).toMatchObject([{ status: 'failed', failure: { code: 'media_too_large' } }]);
  expect(uploadFile).not.toHaveBeenCalled();
});

test('sends the original file name', async () => {
  await enqueueAndRun({ ...PHOTO, name: 'Zoë 1.jpg' });

  expect(uploadFile.mock.lastCall[1].headers['File-Name']).toBe('Zo%C3%AB%201.jpg');
});

test('a processing upload fails when its memorial is deleted', async () => {
  await enqueueAndRun(PHOTO);
  fakeServer.nextRefusals.set('get_media_item', new Refusal(404, 'memorial_removed'));

  await syncUploads(memorial.id);

  expect(getUploads()).toMatchObject([{ status: 'failed', failure: { code: 'memorial_removed' } }]);
});

test('discards an upload whose item the user may no longer delete', async () => {
  await enqueueAndRun(PHOTO);
  fakeServer.nextRefusals.set('delete_media_item', new Refusal(403, 'forbidden'));

  await discardUploads(['file-1']);

  expect(getUploads()).toEqual([]);
});

test('a file that cannot be copied does not affect the others', async () => {
  services.pendingFiles.addFile.mockRejectedValueOnce(new Error('No space left on device.'));

  const { rejections } = await enqueueAndRun(PHOTO, PHOTO);

  expect(rejections).toHaveLength(1);
  expect(getStatuses()).toEqual(['processing']);
});

test('resumes only as many blocked uploads as fit', async () => {
  createPhotos(30);
  await enqueueAndRun(PHOTO, PHOTO);
  memorial.mediaCounts.photo = 29;

  await syncUploads(memorial.id);
  await runQueue();

  expect(getStatuses()).toEqual(['processing', 'blocked']);
});

test('a video that the server classifies as audio waits for the audio quota', async () => {
  memorial.mediaCounts.audio = 5;
  refuseNextUpload(409, 'quota_exceeded', { kind: 'audio', used: 5, limit: 5 });
  await enqueueAndRun(VIDEO);

  await syncUploads(memorial.id);

  expect(getStatuses()).toEqual(['blocked']);
});

test.each([
  ['uploading', ['processing'], 0],
  ['failed', ['failed'], 0],
  ['ready', [], 1],
])('an item with status %s leaves the queue as %j', async (status, statuses, deletionCount) => {
  await enqueueAndRun(PHOTO);
  fakeServer.media.items[0].status = status;

  await syncUploads(memorial.id);

  expect(getStatuses()).toEqual(statuses);
  expect(services.pendingFiles.deleteFile).toHaveBeenCalledTimes(deletionCount);
});
