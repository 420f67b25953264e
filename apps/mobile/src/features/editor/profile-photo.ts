/** Picks, uploads and removes a memorial's profile photo. */
import * as ImagePicker from 'expo-image-picker';

import { ApiError } from '../../infrastructure/api/api-error';
import { callApi } from '../../infrastructure/api/client';
import { uploadMediaFile } from '../../infrastructure/api/upload';
import { getServices } from '../../infrastructure/services';
import { obtainPermission } from '../../shared/permissions';
import type { MediaItem } from '../media/media-item';
import { fetchMediaItem } from '../media/media-queries';
import { refreshMemorial } from '../memorials/memorial-queries';
import type { PhotoChange } from './basics-values';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [4, 5],
  quality: 0.95,
};
const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 20;

/** Returns the key of the picked and cropped photo's pending file, or null if there is none. */
export async function pickProfilePhoto(source: 'library' | 'camera'): Promise<string | null> {
  if (source === 'camera') {
    const isGranted = await obtainPermission(ImagePicker.requestCameraPermissionsAsync, {
      title: 'The camera is turned off for Rosemary',
      message: 'Allow it in Settings, or choose a photo from your library instead.',
    });
    if (!isGranted) return null;
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  return asset ? getServices().pendingFiles.addFile(asset.uri) : null;
}

export async function deletePendingPhoto(change: PhotoChange): Promise<void> {
  if (typeof change === 'object') await getServices().pendingFiles.deleteFile(change.fileKey);
}

/** Whether the server refused the file itself, so that a retry cannot succeed. */
export function isFileRejection(error: unknown): boolean {
  return error instanceof ApiError && [413, 422].includes(error.status);
}

export async function applyPhotoChange(memorialId: string, change: PhotoChange): Promise<void> {
  if (change === 'none') return;
  if (change === 'remove') {
    const params = { path: { memorial_id: memorialId } };
    await callApi((api) => api.DELETE('/memorials/{memorial_id}/profile-photo', { params }));
  } else {
    const path = `/memorials/${memorialId}/profile-photo`;
    await waitForRenditions(await uploadMediaFile(path, change.fileKey, 'portrait'));
  }
  void refreshMemorial(memorialId);
}

/** Throws if processing fails. After the last poll, a live update shows the photo instead. */
async function waitForRenditions(uploadedItem: MediaItem): Promise<void> {
  let item = uploadedItem;
  for (let count = 0; count < MAX_POLL_COUNT && item.status === 'uploading'; count++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    item = await fetchMediaItem(item.id);
  }
  if (item.failureCode) throw new ApiError(422, item.failureCode, {}, item.failureDetails ?? {});
}
