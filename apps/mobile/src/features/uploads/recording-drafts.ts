/** Moves a recording into the queue, also one that the end of the process interrupted. */
import { addUpload, useUploadStore, type SourceFile } from './upload-store';

export function setActiveRecording(memorialId: string, file: SourceFile): void {
  useUploadStore.setState({ activeRecording: { memorialId, file } });
}

export async function addRecordingDraft(memorialId: string, file: SourceFile): Promise<void> {
  await addUpload(memorialId, file, 'draft');
  useUploadStore.setState({ activeRecording: null });
}

export async function recoverRecording(): Promise<void> {
  const { activeRecording } = useUploadStore.getState();
  if (!activeRecording) return;
  // Cleared first, so that a file that the system has deleted fails only one start.
  useUploadStore.setState({ activeRecording: null });
  await addUpload(activeRecording.memorialId, activeRecording.file, 'draft');
}
