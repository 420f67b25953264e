import { expect, test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  LONG_NAME,
  requestApi,
} from '../support/api';
import { createQrImage, fillField, openApp, pressButton, scanImage } from '../support/app';
import { captureRequestStates, captureScreen } from '../support/capture';
import { apiOrigin } from '../support/environment';

test('empty home', async ({ page }) => {
  await openApp(page, '/', await createVerifiedSession());
  await expect(page.getByText('Create your first memorial')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await captureRequestStates(page, 'home', `${apiOrigin}/memorials`);
});

test('memorial and sharing', async ({ page }) => {
  await openApp(page, '/', await createSeedSession());
  await expect(page.getByText('Ada Quill')).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByText('Ada Quill').click();
  await expect(page.getByText('In loving memory')).toBeVisible();
  await captureScreen(page, 'memorial-story');

  await page.getByText(/Ada died at home/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'memorial-story-scrolled');

  await pressButton(page, 'Share QR');
  await captureScreen(page, 'share');

  await pressButton(page, 'Share');
  await captureScreen(page, 'share-options');
});

test('editor', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/edit`, session);
  await fillField(page, 'Passed away, year', '1924');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'editor-basics-error');

  await page.getByRole('tab', { name: 'Their story' }).click();
  await captureScreen(page, 'editor-story');

  await openApp(page, '/memorials/new');
  await expect(page.getByText('The basics')).toBeVisible();
  await captureScreen(page, 'editor-basics-empty');
});

test('private memorial', async ({ page }) => {
  const memorial = await createMemorial(await createVerifiedSession(), { visibility: 'private' });
  await openApp(page, `/m/${memorial.qrSlug}`);
  await expect(page.getByText('This memorial is private')).toBeVisible();
  await captureScreen(page, 'memorial-private');
  await captureRequestStates(page, 'memorial', `${apiOrigin}/memorials/by-slug/*`);
});

test('memorial with a long name and no photo', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session, { fullName: LONG_NAME, visibility: 'private' });
  await openApp(page, `/m/${memorial.qrSlug}`, session);
  await expect(page.getByText('In loving memory')).toBeVisible();
  await captureScreen(page, 'memorial-long-name');

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await captureScreen(page, 'memorial-long-name-compact');

  await pressButton(page, 'Share QR');
  await captureScreen(page, 'share-private');

  await requestApi('DELETE', `/memorials/${memorial.id}`, { session });
  await openApp(page, `/m/${memorial.qrSlug}`);
  await expect(page.getByText('This memorial is no longer available')).toBeVisible();
  await captureScreen(page, 'memorial-removed');
});

test('draft and conflict', async ({ page }) => {
  const session = await createVerifiedSession();
  const route = `/memorials/${(await createMemorial(session)).id}`;
  await openApp(page, `${route}/edit?step=story`, session);
  await fillField(page, 'Short biography', 'She kept bees.');
  const body = { bio: 'A nurse for forty years, and the best baker on Harbour Street.' };
  await requestApi('PATCH', route, { session, body });
  await page.reload();
  await expect(page.getByText(/We kept what you were writing/)).toBeVisible();
  await captureScreen(page, 'editor-draft');

  await pressButton(page, 'Save');
  await expect(page.getByText(body.bio)).toBeVisible();
  await captureScreen(page, 'editor-conflict');
});

test('scanner', async ({ page }) => {
  await openApp(page, '/scan');
  await expect(page.getByText('Scan with your camera')).toBeVisible();
  await captureScreen(page, 'scanner-prompt');

  await pressButton(page, 'Continue');
  await expect(page.getByText('The camera is turned off')).toBeVisible();
  await captureScreen(page, 'scanner-denied');

  await pressButton(page, 'Enter the code instead');
  await fillField(page, 'Memorial code', '7K2M9 QX4TB');
  await captureScreen(page, 'enter-code');

  await scanImage(page, await createQrImage('https://other.example'));
  await expect(page.getByText('Not a memorial code')).toBeVisible();
  await captureScreen(page, 'scanner-foreign-code');
});
