import { randomUUID } from 'expo-crypto';

import type { PendingFiles } from '../../src/infrastructure/services';

const CACHE_NAME = 'pending-uploads';

async function readFile(fileKey: string): Promise<Blob> {
  const response = await caches.match(`/${fileKey}`, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`Pending file ${fileKey} does not exist.`);
  return response.blob();
}

/** Keeps the files in Cache Storage, so that they survive a reload. */
export const browserPendingFiles: PendingFiles = {
  async addFile(uri) {
    const fileKey = randomUUID();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileKey}`, new Response(await (await fetch(uri)).blob()));
    return fileKey;
  },

  async getFileUri(fileKey) {
    return URL.createObjectURL(await readFile(fileKey));
  },

  async uploadFile(fileKey, { url, headers, onProgress, signal }) {
    const form = new FormData();
    form.append('file', await readFile(fileKey), fileKey);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload got no response.'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  async deleteFile(fileKey) {
    await (await caches.open(CACHE_NAME)).delete(`/${fileKey}`);
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
