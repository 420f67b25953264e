import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { decodeQrImage, openApp, pressButton } from '../support/app';
import { test } from './fixtures';

test('the shared QR image holds the link', async ({ page, driver, apiOrigin, memorial }) => {
  await driver.loadData(() => openApp(page, `/memorials/${memorial.id}/share`));
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share');
  await pressButton(page, /^Send the QR image/);

  const png = readFileSync(await (await download).path());
  expect(decodeQrImage(png)).toBe(`${apiOrigin}/m/${memorial.qrSlug}`);
});

test('the printable card opens', async ({ page, context, driver, memorial }) => {
  await openApp(page, `/memorials/${memorial.id}`);
  await pressButton(page, 'Share QR');
  const cardPage = context.waitForEvent('page', { timeout: 0 });

  await driver.submitRequest('create_card_link', ['Print a card', 'A4']);

  await expect((await cardPage).getByText('card.pdf')).toBeVisible();
});

test('the export opens', async ({ page, context, driver, memorial, openAppAs }) => {
  await openAppAs('margaret', `/memorials/${memorial.id}`);
  await pressButton(page, 'More');
  await pressButton(page, 'Download a copy');
  const archivePage = context.waitForEvent('page', { timeout: 0 });

  await driver.submitRequest('create_export_link', ['Download']);

  await expect((await archivePage).getByText('memorial.zip')).toBeVisible();
});
