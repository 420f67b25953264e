import { onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../../infrastructure/session/session-store';
import { attemptUpload } from './attempt-upload';
import { getUploads, useUploadStore } from './upload-store';

/**
 * Sends the signed-in user's queued uploads while the phone is online. Returns a function that
 * stops. Each group has one transfer at a time, so photos keep their order and never wait for a
 * long video.
 */
export function startUploadScheduler(): () => void {
  const transferByGroup = new Map<string, { fileKey: string; controller: AbortController }>();
  let isStopped = false;

  function scheduleTransfers(): void {
    const uploads = getUploads();
    for (const { fileKey, controller } of transferByGroup.values()) {
      if (isStopped || !uploads.some((upload) => upload.fileKey === fileKey)) controller.abort();
    }
    const { user } = useSessionStore.getState();
    if (isStopped || !user || !onlineManager.isOnline()) return;

    for (const upload of uploads) {
      const group = upload.kind === 'photo' ? 'photo' : 'videoOrAudio';
      if (upload.status !== 'queued' || upload.userId !== user.id) continue;
      if (transferByGroup.has(group)) continue;
      const controller = new AbortController();
      transferByGroup.set(group, { fileKey: upload.fileKey, controller });
      void attemptUpload(upload, controller.signal).finally(() => {
        transferByGroup.delete(group);
        scheduleTransfers();
      });
    }
  }

  const unsubscribeFunctions = [
    useUploadStore.subscribe(scheduleTransfers),
    useSessionStore.subscribe(scheduleTransfers),
    onlineManager.subscribe(scheduleTransfers),
  ];
  scheduleTransfers();
  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    scheduleTransfers();
  };
}
