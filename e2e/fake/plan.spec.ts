import { expect } from '@playwright/test';

import { pressButton } from '../support/app';
import { findSeedUser, test } from './fixtures';

test('a purchase activates Plus', async ({ page, driver, server, switchName, openAppAs }) => {
  // The refusing switch does not affect the store, which charges the user first.
  const refusalOptions = {
    message: 'Your payment went through',
    retryButtonNames: ['Check again'],
  };
  const options = switchName === 'refusing' ? refusalOptions : {};
  await openAppAs('margaret', '/account');
  await pressButton(page, 'Plan, Free');

  await driver.submitRequest('verify_purchase', ['Upgrade'], options);

  await expect(page.getByText(/^Renews on/)).toBeVisible();
  expect(server.store.purchases).toHaveLength(1);
});

test('cancelled Plus shows its end date', async ({ page, driver, server, openAppAs }) => {
  const user = findSeedUser(server, 'margaret');
  server.store.createPurchase(user.id);
  server.store.refreshPlan(user);
  // Opening the screen also sends `refresh_plan`.
  await Promise.all([page.waitForResponse('**/plan/refresh'), openAppAs('margaret', '/plan')]);

  await driver.submitRequest('refresh_plan', ['Cancel', 'Cancel Plus']);

  await expect(page.getByText(/^Active until/)).toBeVisible();
});
