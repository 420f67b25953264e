import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import {
  createAddress,
  createBuyerSession,
  fillAddress,
  payWithCard,
  submitCard,
  TEST_CARDS,
} from '../support/orders';
import { addPlaqueToCart } from '../support/shop';
import { signInAsStaff } from '../support/staff';

async function openCheckout(page, ...engravingTexts) {
  const session = await createBuyerSession(engravingTexts);
  await createAddress(session);
  await openApp(page, '/checkout', session);
  return session;
}

async function listOrderStatuses(session) {
  return (await requestApi('GET', '/orders', { session })).items.map(({ status }) => status);
}

/** Designs a plaque in the shop and pays for it. Ends on the order's screen. */
async function buyPlaque(page, design = {}) {
  const session = await createVerifiedSession();
  await Promise.all([createMemorial(session), createAddress(session)]);
  await openApp(page, '/shop', session);
  await addPlaqueToCart(page, design);
  await pressButton(page, 'Checkout');
  await payWithCard(page, TEST_CARDS.approved);
  await page.getByText('Your order is confirmed').waitFor();
}

test('acceptance 9: the order shows the engraving exactly as typed', async ({ page }) => {
  const text = '  Forever Loved\nada ';

  await buyPlaque(page, { text });

  expect(await page.getByTestId('engraving-text').innerText()).toBe(text);
});

test('acceptance 10: a declined card fails the order and keeps both plaques', async ({ page }) => {
  const session = await openCheckout(page, 'Edith', 'Mum');

  await payWithCard(page, TEST_CARDS.declined);

  await expect(page.getByRole('alert')).toContainText('Your card was declined');
  expect(await listOrderStatuses(session)).toEqual(['payment_failed']);
  await openApp(page, '/cart');
  await expect(page.getByTestId('engraving-text')).toHaveText(['Edith', 'Mum']);
});

test('acceptance 12: an address saved as the default is preselected at checkout', async ({
  page,
}) => {
  await openApp(page, '/account', await createBuyerSession(['Edith']));
  await pressButton(page, 'Addresses');
  await pressButton(page, 'Add an address');
  await fillAddress(page);
  await page.getByRole('checkbox', { name: 'Use as my default address' }).check();
  await pressButton(page, 'Save address');
  await page.getByText('Default', { exact: true }).waitFor();

  await openApp(page, '/checkout');

  await expect(page.getByRole('radio', { name: /4 Harbour Row, Saltby, LE14 4QN/ })).toBeChecked();
});

test('an address added at checkout is selected instead of the default', async ({ page }) => {
  await openCheckout(page, 'Edith');
  await pressButton(page, 'New address');
  await fillAddress(page);

  await pressButton(page, 'Save address');

  await expect(page.getByRole('radio', { name: /4 Harbour Row/ })).toBeChecked();
});

test('Pay scrolls a small phone to the confirmation and the notice above it', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCheckout(page, 'Edith');
  await expect(page.getByRole('button', { name: /^Pay/ })).not.toHaveAttribute('aria-busy', 'true');

  await pressButton(page, /^Pay/);

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/A cemetery may require/)).toBeInViewport({ ratio: 1 });
});

test('another card succeeds after a decline', async ({ page }) => {
  const session = await openCheckout(page, 'Edith');
  await payWithCard(page, TEST_CARDS.declined);

  await payWithCard(page, TEST_CARDS.approved);

  await expect(page.getByText('Your order is confirmed')).toBeVisible();
  expect(await listOrderStatuses(session)).toEqual(['paid', 'payment_failed']);
});

test('a restart while the payment page is open ends on the paid order', async ({ page }) => {
  await openCheckout(page, 'Edith');
  await submitCard(page, TEST_CARDS.approved);

  await openApp(page);
  await pressButton(page, /^See order/);

  await expect(page.getByText('Card ending 4242')).toBeVisible();
});

test('the buyer sees each step live as staff take an order to delivered', async ({
  page,
  browser,
}) => {
  await buyPlaque(page);
  const orderTitle = await page.getByRole('heading', { name: /^Order \d+/ }).innerText();
  const staffPage = await browser.newPage();
  await signInAsStaff(staffPage);
  await staffPage.getByRole('link', { name: orderTitle.replace('Order ', '') }).click();

  await pressButton(staffPage, 'Start production');
  await expect(page.getByText('Being engraved')).toBeVisible();

  await fillField(staffPage, 'Tracking number', 'RM 111 GB');
  await pressButton(staffPage, 'Mark as shipped');
  await expect(page.getByText('Tracking RM 111 GB')).toBeVisible();

  await staffPage.getByText('Correct the tracking number').click();
  await fillField(staffPage, 'Tracking number', 'RM 222 GB');
  await pressButton(staffPage, 'Save and tell the buyer');
  await expect(page.getByText('Tracking RM 222 GB')).toBeVisible();

  await pressButton(staffPage, 'Mark as delivered');
  await expect(page.getByText('It has arrived')).toBeVisible();
  await staffPage.close();
});
