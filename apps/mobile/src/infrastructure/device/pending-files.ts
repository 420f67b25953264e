import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PendingFiles } from '../services';

// Keys are file names, not URIs, because iOS moves the document directory on each app update.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'pending-uploads');
}

export const devicePendingFiles: PendingFiles = {
  async addFile(uri) {
    const source = new File(uri);
    const fileKey = randomUUID() + source.extension;
    getDirectory().create({ idempotent: true });
    await source.copy(new File(getDirectory(), fileKey));
    return fileKey;
  },

  async getFileUri(fileKey) {
    return new File(getDirectory(), fileKey).uri;
  },

  uploadFile(fileKey, { url, headers, onProgress, signal }) {
    return new File(getDirectory(), fileKey).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / Math.max(totalBytes, 1)),
    });
  },

  async deleteFile(fileKey) {
    const file = new File(getDirectory(), fileKey);
    if (file.exists) file.delete();
  },

  async deleteAllFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
