import { queryClient } from '../../infrastructure/api/query-client';
import { deleteMediaItem } from '../media/media-queries';
import { isEditRefusal } from '../memorials/memorial-errors';
import { getUploadSyncKey } from './sync-uploads';
import { getUploads, removeUpload, type Upload } from './upload-store';

async function discardUpload(upload: Upload): Promise<void> {
  try {
    if (upload.mediaId) await deleteMediaItem(upload.memorialId, upload.mediaId);
  } catch (error) {
    if (!isEditRefusal(error)) throw error;
  }
  await removeUpload(upload);
  // A blocked upload may fit now.
  void queryClient.invalidateQueries({ queryKey: getUploadSyncKey(upload.memorialId) });
}

/** Cancels the uploads that are still in the queue, and deletes what the server has of them. */
export async function discardUploads(fileKeys: string[]): Promise<void> {
  const uploads = getUploads().filter(({ fileKey }) => fileKeys.includes(fileKey));
  await Promise.all(uploads.map(discardUpload));
}
