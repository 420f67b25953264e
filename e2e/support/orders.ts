/** Prepares carts and addresses, and drives the fake card processor's page. */
import { expect, type Page } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from './api';
import { fillField, pressButton } from './app';

export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  slow: '4000 0000 0000 0077',
  wrongAmount: '4000 0000 0000 0101',
  failingRefund: '4000 0000 0000 5126',
};

export function createAddress(session, fields = {}) {
  const defaults = {
    name: 'Ruth Quill',
    line1: '12 Orchard Lane',
    city: 'Saltby',
    postcode: 'LE14 4QN',
    country: 'GB',
  };
  return requestApi('POST', '/addresses', { session, body: { ...defaults, ...fields } });
}

/** Returns the session of a new user whose cart holds one plaque for each of `engravingTexts`. */
export async function createBuyerSession(engravingTexts, memorialFields = {}) {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session, memorialFields);
  const { items: products } = await requestApi('GET', '/products');
  for (const [index, engravingText] of engravingTexts.entries()) {
    const design = {
      productId: products[index].id,
      font: 'roman',
      artworkId: 'sprig',
      engravingText,
    };
    await requestApi('POST', '/cart/items', {
      session,
      body: { ...design, memorialId: memorial.id },
    });
  }
  return session;
}

/** Orders the cart to a new address and returns the unpaid order. */
export async function createOrder(session, addressFields = {}) {
  const address = await createAddress(session, addressFields);
  const body = { addressId: address.id, engravingConfirmed: true };
  return requestApi('POST', '/orders', { session, body });
}

export async function enterCard(paymentPage: Page, cardNumber) {
  await paymentPage.getByLabel('Card number').fill(cardNumber);
  await pressButton(paymentPage, /^Pay/);
  const isDeclined = cardNumber === TEST_CARDS.declined;
  await paymentPage.getByText(isDeclined ? /card was declined/ : /Continue in the app/).waitFor();
}

/** Orders the cart and pays for it on `page`, without the app. */
export async function createPaidOrder(page: Page, session, cardNumber = TEST_CARDS.approved) {
  const order = await createOrder(session);
  await page.goto(order.paymentUrl);
  await enterCard(page, cardNumber);
  return requestApi('POST', `/orders/${order.id}/confirm-payment`, { session });
}

export async function fillAddress(page: Page, postcode = 'le144qn') {
  await fillField(page, 'Recipient’s name', 'Ruth Quill');
  await fillField(page, 'Street address', '4 Harbour Row');
  await fillField(page, 'Town or city', 'Saltby');
  await fillField(page, 'Postcode', postcode);
}

/** From Checkout, confirms the engraving and submits `cardNumber`. Returns the open payment page. */
export async function submitCard(page: Page, cardNumber) {
  await page.getByRole('checkbox', { name: /^I have checked/ }).check();
  const payButton = page.getByRole('button', { name: /^Pay/ });
  await expect(payButton).not.toHaveAttribute('aria-busy', 'true');
  const [paymentPage] = await Promise.all([page.waitForEvent('popup'), payButton.click()]);
  await enterCard(paymentPage, cardNumber);
  return paymentPage;
}

export async function payWithCard(page: Page, cardNumber) {
  await (await submitCard(page, cardNumber)).close();
}
