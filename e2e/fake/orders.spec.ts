import { expect } from '@playwright/test';

import { pressButton } from '../support/app';
import { test } from './fixtures';

/** Orders the seeded cart, and presses `resultButtonName` on the payment page. */
async function payForCart({ page, driver, openAppAs }, resultButtonName) {
  await openAppAs('margaret', '/cart');
  await pressButton(page, 'Checkout');
  await page.getByRole('checkbox', { name: /^I have checked/ }).check();
  const [paymentPage] = await Promise.all([
    page.waitForEvent('popup', { timeout: 0 }),
    driver.submitRequest('create_order', [/^Pay/], { retryButtonNames: ['Retry'] }),
  ]);
  await pressButton(paymentPage, resultButtonName);
  await paymentPage.getByText('Close this page to finish.').waitFor();
  await paymentPage.close();
}

test('an approved payment confirms the order', async ({ page, driver, server, openAppAs }) => {
  await payForCart({ page, driver, openAppAs }, 'Approve');

  await expect(page.getByText('Your order is confirmed')).toBeVisible();
  expect(server.orders.items).toMatchObject([{ status: 'paid' }, { status: 'shipped' }]);
});

test('a declined payment keeps the cart', async ({ page, driver, openAppAs }) => {
  await payForCart({ page, driver, openAppAs }, 'Decline');

  await expect(page.getByText('Your card was declined')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('engraving-text')).toHaveText([/Forever loved/]);
});

test('a shipped order shows its tracking number', async ({ page, driver, openAppAs }) => {
  await openAppAs('margaret', '/account');

  await driver.loadData(() => pressButton(page, 'Orders'));
  await pressButton(page, /^Order 10001/);

  await expect(page.getByText('RM 4820 1937 5GB')).toBeVisible();
});

test('a paid order is cancelled', async ({ page, driver, server, openAppAs }) => {
  const order = server.orders.createOrder(server.addresses.items[0].id);
  server.orders.changeStatus(order, 'paid');
  await openAppAs('margaret', `/orders/${order.id}`);

  await driver.submitRequest('cancel_order', ['Cancel order', 'Cancel and refund']);

  await expect(page.getByText('Your refund is on its way')).toBeVisible();
});
