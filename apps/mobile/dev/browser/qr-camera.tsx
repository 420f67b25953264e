import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import type { QrCamera, QrCameraViewProps } from '../../src/infrastructure/services';
import type { PermissionState } from '../../src/shared/permissions';

const SCAN_INTERVAL_MS = 250;

let permission: PermissionState = { granted: false, canAskAgain: true };

function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeCamera(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = width > 0 && new OffscreenCanvas(width, height).getContext('2d');
  if (!context) return undefined;
  context.drawImage(video, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

function BrowserQrCameraView({ onScan, onError }: QrCameraViewProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const scanFrame = useEffectEvent(() => {
    const content = video.current && decodeFrame(video.current);
    if (content) onScan(content);
  });

  useEffect(() => {
    const camera = openCamera();
    camera.then(
      (stream) => video.current && (video.current.srcObject = stream),
      () => reportError(),
    );
    const timer = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      camera.then(closeCamera, () => undefined);
    };
  }, []);

  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
  } as const;
  return <video ref={video} aria-hidden autoPlay muted playsInline style={style} />;
}

export const browserQrCamera: QrCamera = {
  getPermission: async () => permission,
  async requestPermission() {
    const stream = await openCamera().catch(() => null);
    if (stream) closeCamera(stream);
    permission = { granted: stream !== null, canAskAgain: false };
    return permission;
  },
  View: BrowserQrCameraView,
};
