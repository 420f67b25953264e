/** Designs plaques in the app. */
import { expect, type Page } from '@playwright/test';

import { fillField, pressButton } from './app';

export function getPreview(page: Page) {
  return page.getByRole('img', { name: 'Preview of the plaque' });
}

export function waitForPreviewText(page: Page, text) {
  return expect(getPreview(page)).toHaveAccessibleName(new RegExp(text));
}

export function selectOption(page: Page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Starts on the product grid, signed in with a memorial, and ends on the cart. */
export async function addPlaqueToCart(
  page: Page,
  { productName = 'Brushed brass', text = undefined } = {},
) {
  await page.getByRole('button', { name: new RegExp(`^${productName},`) }).click();
  if (text !== undefined) await fillField(page, 'Engraving', text);
  await pressButton(page, 'Add to cart');
  await expect(page.getByRole('heading', { name: 'Cart', exact: true })).toBeVisible();
}
