import type { ReactNode } from 'react';

import { showActionSheet } from '../../shared/feedback/feedback';
import { getCachedQuota } from '../media/media-queries';
import type { MemorialDetail } from '../memorials/memorial';
import { runAction } from '../requests/run-action';
import { captureWithCamera, pickAudioFiles, pickFromLibrary } from '../uploads/file-sources';
import type { SourceFile } from '../uploads/upload-store';
import { addFiles } from './add-files';
import { openRecorder } from './media-navigation';
import { ToolButton, ToolRow } from './tool-button';

export function SourceButtons({ memorial }: { memorial: MemorialDetail }): ReactNode {
  function addFromSource(pickFiles: () => Promise<SourceFile[]>): Promise<void> {
    return runAction(async () => addFiles(memorial, await pickFiles()));
  }

  function addFromCamera(mediaType: 'images' | 'videos'): Promise<void> {
    const maxDurationSec = getCachedQuota(memorial.id)?.video.maxDurationSec ?? undefined;
    return addFromSource(() => captureWithCamera(memorial.id, mediaType, maxDurationSec));
  }

  function showCameraActions(): void {
    showActionSheet({
      title: 'Use the camera',
      actions: [
        { label: 'Take a photo', icon: 'camera', onPress: () => addFromCamera('images') },
        { label: 'Film a video', icon: 'video', onPress: () => addFromCamera('videos') },
      ],
    });
  }

  return (
    <ToolRow>
      <ToolButton label="Library" icon="library" onPress={() => addFromSource(pickFromLibrary)} />
      <ToolButton label="Camera" icon="camera" onPress={showCameraActions} />
      <ToolButton label="Record" icon="microphone" onPress={() => openRecorder(memorial.id)} />
      <ToolButton label="Files" icon="audioFile" onPress={() => addFromSource(pickAudioFiles)} />
    </ToolRow>
  );
}
