import { queryClient } from '../../infrastructure/api/query-client';
import { deleteMediaItem } from '../media/media-queries';
import { getUploadSyncKey } from './sync-uploads';
import { getUploads, removeUpload } from './upload-store';

/** Cancels the uploads that are still in the queue, and deletes what the server has of them. */
export async function discardUploads(memorialId: string, fileKeys: string[]): Promise<void> {
  const uploads = getUploads().filter(({ fileKey }) => fileKeys.includes(fileKey));
  await Promise.all(
    uploads.map(async (upload) => {
      if (upload.mediaId) await deleteMediaItem(memorialId, upload.mediaId);
      await removeUpload(upload);
    }),
  );
  // A blocked upload may fit now.
  void queryClient.invalidateQueries({ queryKey: getUploadSyncKey(memorialId) });
}
