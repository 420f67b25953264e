import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createSeedSession, LONG_NAME, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { apiOrigin } from '../support/environment';
import {
  createAddress,
  createBuyerSession,
  createPaidOrder,
  payWithCard,
  submitCard,
  TEST_CARDS,
} from '../support/orders';
import { openStaffPage } from '../support/staff';

test('checkout', async ({ page }) => {
  test.slow();
  const session = await createBuyerSession(['Edith Harker\n1931 – 2020\nForever  loved'], {
    visibility: 'private',
  });
  await openApp(page, '/checkout', session);
  await expect(page.getByText('Add a delivery address')).toBeVisible();
  await captureScreen(page, 'checkout-no-address');

  await createAddress(session);
  await page.reload();
  await expect(page.getByRole('radio')).toBeVisible();
  await captureScreen(page, 'checkout');

  await pressButton(page, /^Pay/);
  await captureScreen(page, 'checkout-unconfirmed', { scrollTarget: page.getByRole('alert') });

  const paymentPage = await submitCard(page, TEST_CARDS.declined);
  await captureScreen(page, 'checkout-paying');

  await paymentPage.close();
  await expect(page.getByText(/Your card was declined/)).toBeVisible();
  await captureScreen(page, 'checkout-declined');

  await payWithCard(page, TEST_CARDS.approved);
  await expect(page.getByText('Your order is confirmed')).toBeVisible();
  await captureScreen(page, 'order-confirmed');

  await pressButton(page, 'Cancel order');
  await captureScreen(page, 'order-cancel-dialog');

  await pressButton(page, 'Cancel and refund');
  await expect(page.getByText('This order is cancelled')).toBeInViewport();
  await captureScreen(page, 'order-cancelled');

  await openApp(page, '/orders');
  await expect(page.getByText('Payment failed')).toBeVisible();
  await captureScreen(page, 'orders');

  await page.getByText('Payment failed').click();
  await expect(page.getByText('Go to your cart')).toBeVisible();
  await captureScreen(page, 'order-failed');
  await captureMail(page, 'mail-order-cancelled', session.user.email, /We have cancelled/);
});

test('request states of checkout and the orders list', async ({ page }) => {
  await openApp(page, '/checkout', await createBuyerSession(['Edith Harker']));
  await captureRequestStates(page, 'checkout', `${apiOrigin}/cart`);

  await openApp(page, '/orders');
  await captureRequestStates(page, 'orders', `${apiOrigin}/orders`);
});

test('pending order', async ({ page }) => {
  const session = await createBuyerSession(['Edith Harker']);
  await createAddress(session);
  await openApp(page, '/orders', session);
  await expect(page.getByText('No orders yet')).toBeVisible();
  await captureScreen(page, 'orders-empty');

  await openApp(page, '/checkout');
  await payWithCard(page, TEST_CARDS.slow);
  await expect(page.getByText('Waiting for your payment')).toBeVisible();
  await captureScreen(page, 'order-pending');
});

test('shipped order', async ({ page }) => {
  await openApp(page, '/orders', await createSeedSession());
  await page.getByText('Shipped').click();
  await expect(page.getByText('On its way')).toBeVisible();
  await captureScreen(page, 'order-shipped');
  await pressButton(page, 'Enlarge the proof');
  await captureScreenWithText(page, 'order-proof', 'Look closer');
  await pressButton(page, 'Close');
  await captureRequestStates(page, 'order', `${apiOrigin}/orders/*`);
});

test('checkout with a long name, several addresses, and a problem', async ({ page }) => {
  const session = await createBuyerSession(['María', ''], { fullName: LONG_NAME });
  await createAddress(session, { name: LONG_NAME });
  await createAddress(session, { line1: '4 Harbour Row' });
  await openApp(page, '/cart', session);
  await captureScreenWithText(page, 'cart-long-name', 'No words are engraved');

  await pressButton(page, 'Checkout');
  await pressButton(page, 'Choose another');
  await captureScreen(page, 'checkout-addresses');

  await page.route(`${apiOrigin}/orders`, (route) => route.abort());
  await page.getByRole('checkbox').check();
  await pressButton(page, /^Pay/);
  await captureScreenWithText(page, 'checkout-retry', 'Retry');

  const { items } = await requestApi('GET', '/cart', { session });
  await requestApi('DELETE', `/memorials/${items[0].memorialId}`, { session });
  await page.reload();
  await captureScreenWithText(page, 'checkout-problem', 'Review your cart');
});

test('order from production to delivery', async ({ page, context }) => {
  const session = await createBuyerSession(['María', 'Abuela'], { fullName: LONG_NAME });
  const order = await createPaidOrder(page, session);
  const staffPage = await context.newPage();
  await openStaffPage(staffPage, `orders/${order.id}`);
  await pressButton(staffPage, 'Start production');
  await openApp(page, `/orders/${order.id}`, session);
  await captureScreenWithText(page, 'order-in-production', 'Being engraved');

  await fillField(staffPage, 'Tracking number', 'RM 111 GB');
  await pressButton(staffPage, 'Mark as shipped');
  await staffPage.getByText('Correct the tracking number').click();
  await fillField(staffPage, 'Tracking number', 'RM 222 GB');
  await pressButton(staffPage, 'Save and tell the buyer');
  await pressButton(staffPage, 'Mark as delivered');
  await captureScreenWithText(page, 'order-delivered', 'It has arrived');

  await captureScreen(page, 'order-payment', { scrollTarget: page.getByText('Including tax') });
  await captureMail(page, 'mail-tracking-corrected', session.user.email, /instead of the one/);
});

test('order cancelled by staff, whose refund fails', async ({ page }) => {
  const session = await createBuyerSession(['Edith Harker']);
  const order = await createPaidOrder(page, session, TEST_CARDS.failingRefund);
  await openStaffPage(page, `orders/${order.id}`);
  await page.getByText('Cancel this order').click();
  await pressButton(page, 'Cancel and refund');
  await page.getByText('Staff cancelled this order').waitFor();
  await openApp(page, `/orders/${order.id}`, session);
  await captureScreenWithText(page, 'order-refund-failed', 'Your refund didn’t go through');

  await page.goto(`${apiOrigin}/staff/refunds`);
  await captureScreen(page, 'staff-refunds-failed');
  await captureMail(
    page,
    'mail-order-cancelled-by-staff',
    session.user.email,
    /could not complete/,
  );
});

test('order cancelled with its memorial', async ({ page }) => {
  const session = await createBuyerSession(['Edith Harker']);
  const order = await createPaidOrder(page, session);
  await requestApi('DELETE', `/memorials/${order.items[0].memorialId}`, { session });
  await captureMail(page, 'mail-order-memorial-removed', session.user.email, /would not open/);
});

test('charge of the wrong amount', async ({ page }) => {
  const session = await createBuyerSession(['Edith Harker']);
  await createPaidOrder(page, session, TEST_CARDS.wrongAmount);
  await captureMail(page, 'mail-order-charge-refunded', session.user.email, /went wrong/);
});

test('order link without its account', async ({ page }) => {
  const route = `/orders/${randomUUID()}`;
  await openApp(page, route);
  await captureScreenWithText(page, 'order-signed-out', 'Sign in to continue');

  await openApp(page, route, await createSeedSession());
  await captureScreenWithText(page, 'order-not-found', 'We can’t find this order');
});
