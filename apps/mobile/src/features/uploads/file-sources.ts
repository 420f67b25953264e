/** The system pickers and the camera. Each returns no files when the user cancels. */
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { obtainPermission } from '../../shared/permissions';
import { readAudioDuration } from '../player/audio-duration';
import { enqueueFiles } from './enqueue-files';
import { useUploadStore, type SourceFile } from './upload-store';

function convertAssets(
  { assets }: ImagePicker.ImagePickerResult,
  isCaptured: boolean,
): SourceFile[] {
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    kind: asset.type === 'video' ? 'video' : 'photo',
    isCaptured,
    // Android names a capture with a random id.
    name: isCaptured ? undefined : (asset.fileName ?? undefined),
    byteCount: asset.fileSize,
    durationSec: asset.duration ? asset.duration / 1000 : undefined,
  }));
}

/** The system picker works without the photo library permission. */
export async function pickFromLibrary(): Promise<SourceFile[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
  });
  return convertAssets(result, false);
}

/** Without it, the iOS camera films silently. Android's camera app has its own permission. */
async function obtainVideoSoundPermission(): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  return obtainPermission(requestRecordingPermissionsAsync, {
    title: 'The video would have no sound',
    message:
      'Allow the microphone in Settings, or film with the Camera app and choose the video from your library.',
  });
}

export async function captureWithCamera(
  memorialId: string,
  mediaType: 'images' | 'videos',
  maxDurationSec: number | undefined,
): Promise<SourceFile[]> {
  const isGranted = await obtainPermission(ImagePicker.requestCameraPermissionsAsync, {
    title: 'The camera is turned off for Rosemary',
    message: 'Allow it in Settings, or choose photos and videos from your library instead.',
  });
  if (!isGranted) return [];
  if (mediaType === 'videos' && !(await obtainVideoSoundPermission())) return [];
  useUploadStore.setState({ cameraMemorialId: memorialId });
  try {
    const options = { mediaTypes: [mediaType], videoMaxDuration: maxDurationSec };
    return convertAssets(await ImagePicker.launchCameraAsync(options), true);
  } finally {
    useUploadStore.setState({ cameraMemorialId: null });
  }
}

/** Queues the capture of a camera that was open when Android killed the app's process. */
export async function recoverCameraCapture(): Promise<void> {
  const { cameraMemorialId } = useUploadStore.getState();
  if (!cameraMemorialId) return;
  useUploadStore.setState({ cameraMemorialId: null });
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'assets' in result) {
    await enqueueFiles(cameraMemorialId, convertAssets(result, true));
  }
}

/** A recording has no thumbnail, so its file name becomes its initial caption. */
export async function pickAudioFiles(): Promise<SourceFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['audio/*', 'application/ogg'],
    multiple: true,
  });
  const files: SourceFile[] = [];
  for (const { uri, name, size } of assets ?? []) {
    files.push({
      uri,
      kind: 'audio',
      isCaptured: false,
      name,
      byteCount: size,
      durationSec: await readAudioDuration(uri),
      caption: name.replace(/\.\w+$/, ''),
    });
  }
  return files;
}
