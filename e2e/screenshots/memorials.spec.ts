import { expect, test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  LONG_NAME,
  requestApi,
} from '../support/api';
import { openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreen, captureScreenWithText } from '../support/capture';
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

test('unknown code', async ({ page }) => {
  await openApp(page, '/m/0000000000');
  await expect(page.getByRole('button', { name: 'Enter the code' })).toBeVisible();
  await captureScreen(page, 'memorial-unknown');
});

test('menu of a visitor, and the report of a memorial', async ({ page }) => {
  const memorial = await createMemorial(await createVerifiedSession());
  await openApp(page, `/memorials/${memorial.id}`, await createVerifiedSession());
  await captureScreenWithText(page, 'memorial-story-empty', 'In loving memory');
  await pressButton(page, /^More/);
  await captureScreenWithText(page, 'visitor-menu', /^Report/);
  await pressButton(page, /^Report/);
  await captureScreenWithText(page, 'report-memorial', 'What is wrong?');
});
