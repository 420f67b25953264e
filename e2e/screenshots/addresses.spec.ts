import { expect, test } from '@playwright/test';

import { createVerifiedSession, LONG_NAME } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreen, captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';
import { createAddress, fillAddress } from '../support/orders';

test('addresses', async ({ page }) => {
  const session = await createVerifiedSession();
  await openApp(page, '/addresses', session);
  await expect(page.getByText('No saved addresses')).toBeVisible();
  await captureScreen(page, 'addresses-empty');

  await pressButton(page, 'Add an address');
  await pressButton(page, 'Country, United Kingdom');
  await captureScreen(page, 'address-country');

  await page.getByRole('searchbox').fill('Deutschland');
  await captureScreenWithText(page, 'address-country-empty', 'No country matches');

  await pressButton(page, 'Clear');
  await pressButton(page, 'United Kingdom');
  await fillAddress(page, '123');
  await pressButton(page, 'Save address');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'address-error', { scrollTarget: page.getByRole('alert') });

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

test('long, right-to-left and CJK addresses, and their menu', async ({ page }) => {
  const session = await createVerifiedSession();
  await createAddress(session, { name: LONG_NAME });
  await createAddress(session, {
    name: 'ليلى حداد',
    line1: 'شارع الحمرا 12',
    city: 'بيروت',
    postcode: '',
    country: 'LB',
  });
  await createAddress(session, {
    name: '山田 花子',
    line1: '丸の内1-1',
    city: '千代田区',
    region: '東京都',
    postcode: '100-0005',
    country: 'JP',
  });
  await openApp(page, '/addresses', session);
  await captureScreenWithText(page, 'addresses-scripts', '山田 花子');

  await pressButton(page, 'Options for 丸の内1-1');
  await captureScreenWithText(page, 'address-menu', 'Make default');

  await pressButton(page, 'Delete');
  await captureScreenWithText(page, 'address-delete', 'Delete this address?');
});

test('request states of the address form', async ({ page }) => {
  await openApp(page, '/addresses/new', await createVerifiedSession());
  await captureRequestStates(page, 'address-form', `${apiOrigin}/countries`);
});

test('form of a saved address', async ({ page }) => {
  const session = await createVerifiedSession();
  await openApp(page, `/addresses/${(await createAddress(session)).id}/edit`, session);
  await captureScreenWithText(page, 'address-edit', 'Street address');
});
