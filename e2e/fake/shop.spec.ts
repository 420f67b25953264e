import { expect } from '@playwright/test';

import { fillField, pressButton } from '../support/app';
import { waitForPreviewText } from '../support/shop';
import { test } from './fixtures';
import { getButton } from './locators';

test('a designed plaque is added to the cart', async ({ page, driver, openAppAs }) => {
  const text = '  Forever Loved\nada ';
  await driver.loadData(() => openAppAs('daniel', '/shop'));
  await pressButton(page, /^Brushed brass,/);
  await fillField(page, 'Engraving', text);
  await waitForPreviewText(page, 'Forever Loved');

  await driver.submitRequest('add_cart_item', ['Add to cart']);

  expect(await page.getByTestId('engraving-text').innerText()).toBe(text);
});

test('a cart item’s quantity increases', async ({ page, driver, openAppAs }) => {
  await openAppAs('margaret', '/');
  await pressButton(page, 'Cart, 1 plaque');

  await driver.submitRequest('update_cart_item', ['Increase quantity']);

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Cart, 2 plaques')).toBeVisible();
});

test('a cart item is removed', async ({ page, driver, openAppAs }) => {
  await openAppAs('margaret', '/cart');

  await driver.submitRequest('delete_cart_item', ['Remove Brushed brass']);

  await expect(page.getByText('Your cart is empty')).toBeVisible();
});
