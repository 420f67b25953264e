import { expect } from '@playwright/test';

import { fillField, pressButton } from '../support/app';
import { fillAddress } from '../support/orders';
import { test } from './fixtures';
import { getButton } from './locators';

test.beforeEach(async ({ page, openAppAs }) => {
  await openAppAs('margaret', '/account');
  await pressButton(page, 'Addresses');
});

test('a new address becomes the default', async ({ page, driver }) => {
  await pressButton(page, 'Add an address');
  await fillAddress(page);
  await driver.submitRequest('create_address', ['Save address']);

  await driver.submitRequest('update_address', ['Options for 4 Harbour Row', 'Make default']);

  await expect(getButton(page, /Default/)).toHaveText([/4 Harbour Row/]);
});

test('an address is edited, then deleted', async ({ page, driver }) => {
  await pressButton(page, 'Options for 12 Orchard Lane');
  await pressButton(page, 'Edit');
  await fillField(page, 'Street address', '9 Mill Road');
  await driver.submitRequest('update_address', ['Save address']);

  await driver.submitRequest('delete_address', [
    'Options for 9 Mill Road',
    'Delete',
    'Delete address',
  ]);

  await expect(page.getByText('No saved addresses')).toBeVisible();
});
