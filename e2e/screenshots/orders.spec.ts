import { expect, test } from '@playwright/test';

import { createSeedSession, createVerifiedSession } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureMail, captureRequestStates, captureScreen } from '../support/capture';
import { apiOrigin } from '../support/environment';
import {
  createAddress,
  createBuyerSession,
  fillAddress,
  payWithCard,
  submitCard,
  TEST_CARDS,
} from '../support/orders';

test('addresses', async ({ page }) => {
  const session = await createVerifiedSession();
  await openApp(page, '/addresses', session);
  await expect(page.getByText('No saved addresses')).toBeVisible();
  await captureScreen(page, 'addresses-empty');

  await pressButton(page, 'Add an address');
  await pressButton(page, 'Country, United Kingdom');
  await captureScreen(page, 'address-country');

  await pressButton(page, 'United Kingdom');
  await fillAddress(page, '123');
  await pressButton(page, 'Save address');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'address-error');

  await createAddress(session, {
    name: 'Thomas Quill',
    line2: 'Apartment 4',
    city: 'Salem',
    region: 'MA',
    postcode: '01970',
    country: 'US',
  });
  await fillField(page, 'Postcode', 'LE14 4QN');
  await pressButton(page, 'Save address');
  await expect(page.getByText('Thomas Quill')).toBeVisible();
  await captureScreen(page, 'addresses');
  await captureRequestStates(page, 'addresses', `${apiOrigin}/addresses`);
});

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
  await captureScreen(page, 'checkout-unconfirmed');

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
  await captureRequestStates(page, 'order', `${apiOrigin}/orders/*`);
});
