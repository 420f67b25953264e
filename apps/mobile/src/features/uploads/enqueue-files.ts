/** Checks files against the memorial's limits before anything is sent. */
import { describeErrorCode } from '../../infrastructure/api/error-messages';
import type { MediaKind, Quota } from '../media/media-item';
import { getCachedQuota } from '../media/media-queries';
import {
  addUpload,
  getMemorialUploads,
  updateUpload,
  type SourceFile,
  type Upload,
  type UploadFailure,
} from './upload-store';

export const FILE_ERROR_MESSAGE = 'This file couldn’t be kept. The phone may be out of space.';

export interface EnqueueResult {
  queuedFiles: SourceFile[];
  blockedFiles: SourceFile[];
  rejections: { file: SourceFile; message: string }[];
}

/** Returns how many more files of each kind fit after the queued ones among `uploads`. */
export function calculateCapacity(
  quota: Quota | undefined,
  uploads: Upload[],
): Record<MediaKind, number> {
  function calculateForKind(kind: MediaKind): number {
    const queued = uploads.filter((upload) => upload.kind === kind && upload.status === 'queued');
    return (quota?.[kind].remaining ?? Infinity) - queued.length;
  }
  return {
    photo: calculateForKind('photo'),
    video: calculateForKind('video'),
    audio: calculateForKind('audio'),
  };
}

function findLimitViolation(file: SourceFile, quota: Quota): UploadFailure | undefined {
  const { maxBytes, maxDurationSec: limitSec } = quota[file.kind];
  const durationSec = Math.round(file.durationSec ?? 0);
  if (limitSec !== null && durationSec > limitSec) {
    return { code: 'media_too_long', details: { kind: file.kind, durationSec, limitSec } };
  }
  if ((file.byteCount ?? 0) > maxBytes) {
    return { code: 'media_too_large', details: { limitBytes: maxBytes } };
  }
  return undefined;
}

/** Returns the message for `failure`. A capture has no other copy, so it is kept as `failed`. */
async function rejectFile(
  memorialId: string,
  file: SourceFile,
  failure: UploadFailure,
): Promise<string> {
  const cause = describeErrorCode(failure.code, failure.details);
  if (!file.isCaptured) return cause;
  await addUpload(memorialId, file, 'failed', failure);
  return `${cause} It is kept on this phone: tap it to save a copy.`;
}

/**
 * Queues `files` in order, and blocks those over the quota. It reads only the cached quota, so a
 * weak signal never delays persisting a file. Without one, the server does the checks.
 */
export async function enqueueFiles(
  memorialId: string,
  files: SourceFile[],
): Promise<EnqueueResult> {
  const quota = getCachedQuota(memorialId);
  const capacity = calculateCapacity(quota, getMemorialUploads(memorialId));
  const result: EnqueueResult = { queuedFiles: [], blockedFiles: [], rejections: [] };
  for (const file of files) {
    const violation = quota && findLimitViolation(file, quota);
    const hasCapacity = capacity[file.kind] > 0;
    try {
      if (violation) {
        result.rejections.push({ file, message: await rejectFile(memorialId, file, violation) });
        continue;
      }
      await addUpload(memorialId, file, hasCapacity ? 'queued' : 'blocked');
      capacity[file.kind]--;
      (hasCapacity ? result.queuedFiles : result.blockedFiles).push(file);
    } catch {
      result.rejections.push({ file, message: FILE_ERROR_MESSAGE });
    }
  }
  return result;
}

export function enqueueDraft({ fileKey, memorialId, kind }: Upload, caption: string): void {
  const capacity = calculateCapacity(getCachedQuota(memorialId), getMemorialUploads(memorialId));
  updateUpload(fileKey, { caption, status: capacity[kind] > 0 ? 'queued' : 'blocked' });
}
