/** One transfer of a queued file, and the state that its outcome leads to. */
import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../infrastructure/api/api-error';
import { queryClient } from '../../infrastructure/api/query-client';
import { uploadMediaFile } from '../../infrastructure/api/upload';
import type { MediaKind } from '../media/media-item';
import { cacheMediaItem, getQuotaKey, updateMediaItem } from '../media/media-queries';
import { getUploadSyncKey } from './sync-uploads';
import { updateUpload, useProgressStore, type Upload } from './upload-store';

/** The delay before each retry. The upload fails when they are exhausted. */
export const RETRY_DELAYS_MS = [2000, 5000, 15_000];

async function sendFile(upload: Upload, signal: AbortSignal): Promise<void> {
  const { fileKey, memorialId, kind, caption, name = kind } = upload;
  function setProgress(fraction: number): void {
    useProgressStore.setState({ [fileKey]: Math.floor(fraction * 100) });
  }

  setProgress(0);
  try {
    const path = `/memorials/${memorialId}/media?kind=${kind}`;
    const item = await uploadMediaFile(path, fileKey, name, { signal, onProgress: setProgress });
    updateUpload(fileKey, { mediaId: item.id });
    cacheMediaItem(item);
    if (caption && !item.caption) await updateMediaItem(item.id, { caption });
    updateUpload(fileKey, { status: 'processing' });
  } finally {
    useProgressStore.setState({ [fileKey]: undefined });
  }
}

function blockUpload({ fileKey, kind }: Upload, { details }: ApiError): void {
  // At exactly the limit, `details.kind` is the classified kind: a video file may hold only audio.
  const classifiedKind = details.used === details.limit ? (details.kind as MediaKind) : kind;
  updateUpload(fileKey, { status: 'blocked', kind: classifiedKind });
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** If `upload` is still `queued` when this resolves, its retry delay has elapsed. */
export async function attemptUpload(upload: Upload, signal: AbortSignal): Promise<void> {
  const { fileKey, memorialId, retryCount } = upload;
  let isInterrupted = !focusManager.isFocused();
  const unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(() => (isInterrupted = true)),
  );
  try {
    await sendFile(upload, signal);
  } catch (cause) {
    const error = cause instanceof ApiError ? cause : new ApiError(500, 'internal_error');
    if (signal.aborted || error.code === 'unauthenticated') return;
    const isTransient = error.isRetryable || error.status === 408;
    if (error.code === 'quota_exceeded') {
      blockUpload(upload, error);
    } else if (isTransient && (isInterrupted || retryCount < RETRY_DELAYS_MS.length)) {
      await waitForDelay(RETRY_DELAYS_MS[retryCount] ?? Math.max(...RETRY_DELAYS_MS), signal);
      // Counted after the delay, because a request fails before the phone reports being offline.
      if (!isInterrupted && !signal.aborted) updateUpload(fileKey, { retryCount: retryCount + 1 });
    } else {
      const failure = { code: error.code, details: error.details };
      updateUpload(fileKey, { status: 'failed', failure });
    }
  } finally {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    void queryClient.invalidateQueries({ queryKey: getQuotaKey(memorialId) });
    void queryClient.invalidateQueries({ queryKey: getUploadSyncKey(memorialId) });
  }
}
