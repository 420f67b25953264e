import type { FileSharing } from '../../src/infrastructure/services';

const IMAGE_SIZE = 1024;

async function downloadFile(uri: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: 'rosemary' }).click();
}

export const browserFileSharing: FileSharing = {
  /** A browser cannot capture a view, so this rasterises the QR code inside it. */
  async captureView(view) {
    const svg = (view as unknown as HTMLElement).querySelector('[role="img"] svg');
    if (!svg) throw new Error('view contains no SVG image.');
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
    await image.decode();
    const canvas = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE);
    canvas.getContext('2d')?.drawImage(image, 0, 0, IMAGE_SIZE, IMAGE_SIZE);
    return URL.createObjectURL(await canvas.convertToBlob());
  },
  shareFile: downloadFile,
  requestSavePermission: async () => ({ granted: true, canAskAgain: true }),
  saveImage: downloadFile,
};
