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
    // The key is sent in a header, so it must be ASCII.
    const fileKey = randomUUID() + (/^\.\w{1,5}$/.test(source.extension) ? source.extension : '');
    getDirectory().create({ idempotent: true });
    const destination = new File(getDirectory(), fileKey);
    // Pickers and the recorder write to the cache. Moving that file needs no further disk space.
    if (source.uri.startsWith(Paths.cache.uri)) await source.move(destination);
    else await source.copy(destination);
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
