import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '../../infrastructure/session/session-store';
import { runAction } from '../requests/run-action';
import { recoverCameraCapture } from './file-sources';
import { recoverRecording } from './recording-drafts';
import { getUploadSyncKey, syncUploads } from './sync-uploads';
import { startUploadScheduler } from './upload-scheduler';
import { getMemorialUploads, isUploadActive, useUploadStore } from './upload-store';

/** Polling only covers a missed live event. */
const POLL_INTERVAL_MS = 30_000;

/** Runs the upload queue for as long as the app is open. Call it once, above every screen. */
export function useUploadQueue(): void {
  const userId = useCurrentUser()?.id;
  const memorialIds = useUploadStore(
    useShallow(({ uploads }) => {
      const pendingUploads = uploads.filter(
        (upload) => upload.userId === userId && ['blocked', 'processing'].includes(upload.status),
      );
      return [...new Set(pendingUploads.map(({ memorialId }) => memorialId))];
    }),
  );

  useEffect(() => startUploadScheduler(), []);
  useEffect(() => void runAction(recoverCameraCapture), []);
  useEffect(() => void runAction(recoverRecording), []);

  // As queries under `['memorial', id]`, these rerun on a live event, a purchase and reconnection.
  useQueries({
    queries: memorialIds.map((memorialId) => ({
      queryKey: getUploadSyncKey(memorialId),
      queryFn: () => syncUploads(memorialId),
      // Invalidation restarts a running query only if it has data.
      initialData: null,
      staleTime: 0,
      refetchInterval: () =>
        getMemorialUploads(memorialId).some(isUploadActive) && POLL_INTERVAL_MS,
    })),
  });
}
