/** Updates the `blocked` and `processing` uploads of a memorial from the server's state. */
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '../../infrastructure/api/api-error';
import { cacheMediaItem, fetchMediaItem, fetchQuota } from '../media/media-queries';
import { isEditRefusal } from '../memorials/memorial-errors';
import { refreshMemorial } from '../memorials/memorial-queries';
import { calculateCapacity } from './enqueue-files';
import {
  getItemFailure,
  getMemorialUploads,
  getUploads,
  isUploadActive,
  removeUpload,
  requeueUpload,
  updateUpload,
  type Upload,
} from './upload-store';

export function getUploadSyncKey(memorialId: string): readonly unknown[] {
  return ['memorial', memorialId, 'uploadSync'];
}

/** A response is stale for an entry that changed during the request. */
function isUnchanged(upload: Upload): boolean {
  return getUploads().includes(upload);
}

async function resumeBlockedUploads(memorialId: string, uploads: Upload[]): Promise<void> {
  const blockedUploads = uploads.filter(({ status }) => status === 'blocked');
  if (blockedUploads.length === 0) return;
  const capacity = calculateCapacity(await fetchQuota(memorialId), uploads);
  for (const upload of blockedUploads) {
    if (capacity[upload.kind] > 0 && isUnchanged(upload)) requeueUpload(upload);
    capacity[upload.kind]--;
  }
}

async function completeUpload(upload: Upload): Promise<void> {
  await removeUpload(upload);
  if (getMemorialUploads(upload.memorialId).some(isUploadActive)) return;
  AccessibilityInfo.announceForAccessibility('Added to the gallery');
  // Covers a missed live event, with one refetch for a whole batch.
  void refreshMemorial(upload.memorialId);
}

async function checkProcessing(upload: Upload): Promise<void> {
  if (upload.status !== 'processing' || !upload.mediaId) return;
  try {
    const item = await fetchMediaItem(upload.mediaId);
    if (item.status === 'uploading' || !isUnchanged(upload)) return;
    cacheMediaItem(item);
    if (item.status === 'ready') await completeUpload(upload);
    else updateUpload(upload.fileKey, { status: 'failed', failure: getItemFailure(item) });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      // An editor deleted the item.
      await removeUpload(upload);
    } else if (isEditRefusal(error)) {
      const failure = { code: error.code, details: error.details };
      updateUpload(upload.fileKey, { status: 'failed', failure });
    } else {
      throw error;
    }
  }
}

export async function syncUploads(memorialId: string): Promise<null> {
  const uploads = getMemorialUploads(memorialId);
  await Promise.all([resumeBlockedUploads(memorialId, uploads), ...uploads.map(checkProcessing)]);
  return null;
}
