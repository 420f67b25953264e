import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { createMemorial, createVerifiedSession, LONG_NAME, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import {
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
  OUTPUT_DIRECTORY,
} from '../support/capture';
import { apiOrigin } from '../support/environment';
import { disconnectApi } from '../support/network';
import { addPlaqueToCart, getPreview, selectOption, waitForPreviewText } from '../support/shop';

async function createOwner(memorialFields = {}) {
  const session = await createVerifiedSession();
  return { session, memorial: await createMemorial(session, memorialFields) };
}

function saveSideBySide(name, screenshots) {
  const [left, right] = screenshots.map((screenshot) => PNG.sync.read(screenshot));
  const image = new PNG({
    width: left.width + right.width,
    height: Math.max(left.height, right.height),
  });
  PNG.bitblt(left, image, 0, 0, left.width, left.height, 0, 0);
  PNG.bitblt(right, image, 0, 0, right.width, right.height, left.width, 0);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), PNG.sync.write(image));
}

test('shop and product, signed out', async ({ page }) => {
  await openApp(page, '/shop');
  await expect(page.getByText('Forever loved').first()).toBeVisible();
  await captureScreen(page, 'shop');
  await captureRequestStates(page, 'shop', `${apiOrigin}/products`);

  await openApp(page, '/products/porcelain-150x100');
  await waitForPreviewText(page, 'In loving');
  await captureScreen(page, 'product-signed-out');
  await captureRequestStates(page, 'product', `${apiOrigin}/products`);
});

test('empty shop', async ({ page }) => {
  await page.route(`${apiOrigin}/products`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await openApp(page, '/shop');
  await captureScreenWithText(page, 'shop-empty', 'No plaques just now');
});

test('product for names that cannot be engraved as they are', async ({ page }) => {
  const { session, memorial } = await createOwner({ fullName: LONG_NAME });
  await createMemorial(session, { fullName: '山田 花子' });
  await openApp(page, `/products/slate-150x100?memorialId=${memorial.id}`, session);
  await captureScreen(page, 'product-long-name', { scrollTarget: page.getByText('too long') });

  await pressButton(page, /^Change the memorial/);
  await captureScreenWithText(page, 'product-memorials', 'Who is this plaque for?');

  await pressButton(page, /^山田 花子/);
  await captureScreen(page, 'product-cjk-name', { scrollTarget: page.getByText('“山”') });

  await disconnectApi(page);
  await fillField(page, 'Engraving', 'Hanako Yamada');
  await captureScreen(page, 'product-preview-outdated', {
    scrollTarget: page.getByText('The preview isn’t up to date'),
  });
});

test('product for a memorial', async ({ page }) => {
  const { session, memorial } = await createOwner({ visibility: 'private' });
  await createMemorial(session, { fullName: 'Walter Harker' });
  await openApp(page, `/memorials/${memorial.id}`, session);
  await page.getByText('Order plaque').waitFor();
  await captureScreen(page, 'memorial-order-plaque');
  await pressButton(page, 'Order plaque');
  await expect(page.getByText('Forever loved').first()).toBeVisible();
  await captureScreen(page, 'shop-for-memorial');

  await page.getByRole('button', { name: /^Brushed brass/ }).click();
  await fillField(page, 'Engraving', 'Edith Harker\n1931 – 2020\nForever loved');
  await waitForPreviewText(page, 'Forever loved');
  await captureScreen(page, 'product');

  await captureScreen(page, 'product-private', { scrollTarget: page.getByText('Make public') });

  await page.setViewportSize({ width: 320, height: 568 - 216 });
  await page.getByRole('button', { name: 'Done' }).hover();
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'product-above-keyboard.png') });

  await fillField(page, 'Engraving', 'Edith Harker\n★');
  await expect(page.getByText(/“★” on line 2/)).toBeVisible();
  await captureScreen(page, 'product-refused');
});

test('cart', async ({ page }) => {
  const { session, memorial } = await createOwner();
  await openApp(page, '/', session);
  await pressButton(page, 'Cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await captureScreen(page, 'cart-empty');

  await pressButton(page, 'See the plaques');
  await addPlaqueToCart(page, { text: 'Edith Harker\n1931 – 2020\nForever loved ' });
  await captureScreen(page, 'cart');

  await pressButton(page, 'Enlarge the proof');
  await captureScreen(page, 'proof');
  await pressButton(page, 'Look closer');
  await captureScreen(page, 'proof-zoomed');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit Brushed brass');
  await waitForPreviewText(page, 'Forever loved');
  await captureScreen(page, 'cart-item-edit');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await captureScreen(page, 'shop-with-cart');

  await requestApi('DELETE', `/memorials/${memorial.id}`, { session });
  await openApp(page, '/cart');
  await expect(page.getByText(/memorial was removed/)).toBeVisible();
  await captureScreen(page, 'cart-problem');
  await captureRequestStates(page, 'cart', `${apiOrigin}/cart`);
});

test.describe('preview beside proof', () => {
  // At this size, the preview and the proof at checkout are equally wide.
  test.use({ deviceScaleFactor: 2, viewport: { width: 392, height: 848 } });

  for (const fontName of ['Roman', 'Classic', 'Script', 'Modern']) {
    test(fontName, async ({ page }) => {
      await openApp(page, '/products/brass-150x100', (await createOwner()).session);
      await selectOption(page, fontName);
      await fillField(page, 'Engraving', '    Zoë  O’Brien\n1931 – 2020 \nThe first, at rest');
      await waitForPreviewText(page, 'at rest');
      const preview = await getPreview(page).screenshot();

      await pressButton(page, 'Add to cart');
      await pressButton(page, 'Checkout');
      await page.getByText('Check the engraving').waitFor();
      const proof = await page.getByRole('button', { name: 'Enlarge the proof' }).screenshot();

      saveSideBySide(`plaque-preview-and-proof-${fontName.toLowerCase()}`, [preview, proof]);
    });
  }
});
