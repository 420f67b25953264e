import { expect } from '@playwright/test';

import { createQrImage, fillField, openApp, pressButton, scanImage } from '../support/app';
import { test } from './fixtures';
import { getButton, getVisibleText } from './locators';

test('Home opens a memorial', async ({ page, driver, memorial, openAppAs }) => {
  await driver.loadData(() => openAppAs('daniel', '/'));

  await pressButton(page, /Ada Quill/);

  await expect(getVisibleText(page, memorial.obituary)).toBeVisible();
});

test('a scan opens a memorial', async ({ page, driver, apiOrigin, memorial }) => {
  const qrImage = await createQrImage(`${apiOrigin}/m/${memorial.qrSlug}`);

  await driver.loadData(() => scanImage(page, qrImage));

  await expect(getVisibleText(page, memorial.obituary)).toBeVisible();
});

test('a typed code opens a memorial', async ({ page, driver, memorial }) => {
  await openApp(page, '/scan');
  await pressButton(page, 'Enter the code instead');
  await fillField(page, 'Memorial code', memorial.qrSlug.toLowerCase());

  await driver.submitRequest('get_memorial_by_slug', ['Open memorial']);

  await expect(getVisibleText(page, memorial.obituary)).toBeVisible();
});

test('search finds only the public memorial', async ({ page, driver, memorial }) => {
  await openApp(page);
  await pressButton(page, 'Search');

  await driver.loadData(() => page.getByRole('searchbox').fill('quill'));

  await expect(getButton(page, /Quill/)).toHaveText([/Ada Quill/]);
  await pressButton(page, /Ada Quill/);
  await expect(getVisibleText(page, memorial.obituary)).toBeVisible();
});
