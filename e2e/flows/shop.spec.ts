import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { decodeQrImage, fillField, openApp, pressButton } from '../support/app';
import { apiOrigin } from '../support/environment';
import { addPlaqueToCart, getPreview, waitForPreviewText } from '../support/shop';

test.use({ deviceScaleFactor: 3 });

async function openAsOwner(page, route) {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);
  await openApp(page, route, session);
  return { session, memorial };
}

test('the cart keeps the engraving text byte for byte', async ({ page }) => {
  const text = '  Forever Loved\nada "Zoe\u0308"  -- ';
  const { session } = await openAsOwner(page, '/shop');

  await addPlaqueToCart(page, { text });

  expect(await page.getByTestId('engraving-text').innerText()).toBe(text);
  expect((await requestApi('GET', '/cart', { session })).items[0].engravingText).toBe(text);
});

test('the code in the preview opens the memorial', async ({ page }) => {
  const { memorial } = await openAsOwner(page, '/products/slate-150x100');
  await waitForPreviewText(page, memorial.fullName);

  // The second path is the code, and on slate it includes the quiet zone.
  const link = decodeQrImage(await getPreview(page).locator('path').nth(1).screenshot());

  expect(link).toBe(`${apiOrigin}/m/${memorial.qrSlug}`);
});

test('a refusal, its field and the preview fit above the keyboard of a small phone', async ({
  page,
}) => {
  await openAsOwner(page, '/products/brass-150x100');
  await page.setViewportSize({ width: 320, height: 568 - 253 });

  await fillField(page, 'Engraving', 'Edith\n🌹');

  await expect(page.getByText(/“🌹” on line 2/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Engraving' })).toBeInViewport({ ratio: 1 });
  await expect(getPreview(page)).toBeInViewport({ ratio: 1 });
  expect((await getPreview(page).boundingBox()).height).toBeGreaterThan(100);
});

test('Done restores Add to cart in a split-screen window', async ({ page }) => {
  await openAsOwner(page, '/products/brass-150x100');
  await page.setViewportSize({ width: 390, height: 400 });
  await fillField(page, 'Engraving', 'Edith');

  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Add to cart' })).toBeInViewport({ ratio: 1 });
});
