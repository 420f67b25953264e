/** The persisted upload queue. An entry owns its pending file until the media item is `ready`. */
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ErrorCode, ErrorDetails } from '../../infrastructure/api/api-error';
import { getServices } from '../../infrastructure/services';
import { useSessionStore } from '../../infrastructure/session/session-store';
import { createPersistedStore } from '../../shared/persisted-store';
import type { MediaItem, MediaKind } from '../media/media-item';

export interface UploadFailure {
  code: ErrorCode;
  details: ErrorDetails;
}

export interface SourceFile {
  uri: string;
  kind: MediaKind;
  /** True for camera and recorder output, of which the phone has no other copy. */
  isCaptured: boolean;
  name?: string;
  byteCount?: number;
  durationSec?: number;
  caption?: string;
}

export interface Upload extends Omit<SourceFile, 'uri'> {
  /** The key of the pending file, which is also the request's `Idempotency-Key`. */
  fileKey: string;
  memorialId: string;
  userId: string | null;
  /**
   * - `draft`: a recording that the user has not confirmed.
   * - `queued`: to be sent, or in transfer.
   * - `blocked`: over the quota.
   * - `processing`: stored by the server, without renditions yet.
   */
  status: 'draft' | 'queued' | 'blocked' | 'processing' | 'failed';
  retryCount: number;
  mediaId?: string;
  failure?: UploadFailure;
}

interface UploadState {
  uploads: Upload[];
  /** Set while the system camera is open, because Android may then kill the app's process. */
  cameraMemorialId: string | null;
  /** The file that the recorder is writing, so that it survives the end of the process. */
  activeRecording: { memorialId: string; file: SourceFile } | null;
}

export const useUploadStore = createPersistedStore<UploadState>(
  { uploads: [], cameraMemorialId: null, activeRecording: null },
  { name: 'uploads', version: 1 },
);

/** The percentage sent, by the `fileKey` of each transfer. It changes too often to persist. */
export const useProgressStore = create<Partial<Record<string, number>>>(() => ({}));

export function getUploads(): Upload[] {
  return useUploadStore.getState().uploads;
}

export function getMemorialUploads(memorialId: string, uploads = getUploads()): Upload[] {
  return uploads.filter((upload) => upload.memorialId === memorialId);
}

export function useMemorialUploads(memorialId: string): Upload[] {
  return useUploadStore(useShallow(({ uploads }) => getMemorialUploads(memorialId, uploads)));
}

export function isUploadActive({ status }: Upload): boolean {
  return status === 'queued' || status === 'processing';
}

export function getItemFailure({ failureCode, failureDetails }: MediaItem): UploadFailure {
  return { code: failureCode ?? 'internal_error', details: failureDetails ?? {} };
}

export async function addUpload(
  memorialId: string,
  { uri, ...fileFields }: SourceFile,
  status: Upload['status'],
  failure?: UploadFailure,
): Promise<void> {
  const upload: Upload = {
    ...fileFields,
    userId: useSessionStore.getState().dataOwnerId,
    fileKey: await getServices().pendingFiles.addFile(uri),
    memorialId,
    status,
    failure,
    retryCount: 0,
  };
  useUploadStore.setState({ uploads: [...getUploads(), upload] });
}

export function updateUpload(fileKey: string, changes: Partial<Upload>): void {
  useUploadStore.setState({
    uploads: getUploads().map((upload) =>
      upload.fileKey === fileKey ? { ...upload, ...changes } : upload,
    ),
  });
}

export function requeueUpload({ fileKey }: Upload): void {
  updateUpload(fileKey, { status: 'queued', retryCount: 0, failure: undefined });
}

/** Removes the entry, which aborts its transfer, and deletes its pending file. */
export async function removeUpload({ fileKey }: Upload): Promise<void> {
  useUploadStore.setState({ uploads: getUploads().filter((upload) => upload.fileKey !== fileKey) });
  await getServices().pendingFiles.deleteFile(fileKey);
}

export function hasUnsentUploads(): boolean {
  return getUploads().some(({ status }) => status !== 'processing');
}

export function clearUploads(): void {
  useUploadStore.setState(useUploadStore.getInitialState());
}
