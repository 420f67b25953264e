/** Drives the app's browser preview. */
import type { Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';

/** Opens `route`, signed in as `session` if it is given. */
export async function openApp(page: Page, route = '/', session = undefined) {
  if (session) {
    await page.goto('/metadata.json');
    await page.evaluate(({ token, user }) => {
      localStorage.setItem('session-token', token);
      localStorage.setItem(
        'session',
        JSON.stringify({ state: { user, dataOwnerId: user.id }, version: 1 }),
      );
    }, session);
  }
  await page.goto(route);
}

export function pressButton(page: Page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function decodeQrImage(png: Buffer) {
  const { data, width, height } = PNG.sync.read(png);
  return decodeQrCode(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  })?.data;
}

export function createQrImage(content) {
  return QRCode.toBuffer(content, { scale: 8 });
}

/** Makes the camera of every later page load show `png`. */
function showToCamera(page: Page, png: Buffer) {
  return page.addInitScript(
    (source) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src: source });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), {
          width: 585,
          height: 1266,
        });
        const context = canvas.getContext('2d');
        setInterval(() => {
          context.fillStyle = '#b9a06a';
          context.fillRect(0, 0, canvas.width, canvas.height);
          context.drawImage(image, 142, 410, 300, 300);
        }, 200);
        return canvas.captureStream();
      };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}

export async function scanImage(page: Page, png: Buffer) {
  await showToCamera(page, png);
  await openApp(page, '/scan');
  await pressButton(page, 'Continue');
}
