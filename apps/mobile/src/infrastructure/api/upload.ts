import { getServices, type UploadRequest } from '../services';
import { resolveUrl, sendWithSession } from './client';
import type { Schemas } from './types';

/** Uploads the pending file `fileKey` to `path`. Repeating the call never creates a duplicate. */
export async function uploadMediaFile(
  path: string,
  fileKey: string,
  fileName: string,
  options: Pick<UploadRequest, 'onProgress' | 'signal'> = {},
): Promise<Schemas['MediaItemResponse']> {
  const item = await sendWithSession(async (headers) => {
    const { status, body } = await getServices().pendingFiles.uploadFile(fileKey, {
      url: resolveUrl(path),
      headers: {
        ...headers,
        'Idempotency-Key': fileKey,
        'File-Name': encodeURIComponent(fileName),
      },
      ...options,
    });
    const isProxyError = status >= 300 && !body.startsWith('{');
    return { status, body: isProxyError ? body : JSON.parse(body) };
  });
  return item as Schemas['MediaItemResponse'];
}
