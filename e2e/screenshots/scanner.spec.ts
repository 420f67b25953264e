import { test } from '@playwright/test';
import { PNG } from 'pngjs';

import { createQrImage, fillField, openApp, pressButton, scanImage } from '../support/app';
import { captureScreen, captureScreenWithText } from '../support/capture';
import { disconnectApi } from '../support/network';

test('camera permission', async ({ page }) => {
  await openApp(page, '/scan');
  await captureScreenWithText(page, 'scanner-prompt', 'Scan with your camera');

  await pressButton(page, 'Continue');
  await captureScreenWithText(page, 'scanner-denied', 'The camera is turned off');
});

test('viewfinder and camera failure', async ({ page }) => {
  await scanImage(page, PNG.sync.write(new PNG({ width: 1, height: 1 })));
  await captureScreenWithText(page, 'scanner', 'Hold the code inside the frame');

  await pressButton(page, 'Enter the code instead');
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use.'));
  });
  await pressButton(page, 'Scan instead');
  await captureScreenWithText(page, 'scanner-error', 'The camera didn’t start');
});

test('foreign code', async ({ page }) => {
  await scanImage(page, await createQrImage('https://other.example'));
  await captureScreenWithText(page, 'scanner-foreign-code', 'Not a memorial code');
});

test('manual entry', async ({ page }) => {
  await openApp(page, '/enter-code');
  await fillField(page, 'Memorial code', '7K2M9 QX4TZ');
  await captureScreen(page, 'enter-code');

  await pressButton(page, 'Open memorial');
  await captureScreenWithText(page, 'enter-code-unknown', 'No memorial has this code');

  await disconnectApi(page);
  await pressButton(page, 'Open memorial');
  await captureScreenWithText(page, 'enter-code-offline', 'connection');
});
