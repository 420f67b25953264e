import { expect, test } from '@playwright/test';

import { createMemorial, createSeedSession, createVerifiedSession } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreen } from '../support/capture';
import { apiOrigin } from '../support/environment';
import { pressUpgrade, setBillingMode, subscribeToPlus } from '../support/plan';

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText)).toBeVisible();
  await captureScreen(page, name);
}

test('free plan', async ({ page }) => {
  await openApp(page, '/plan', await createVerifiedSession());
  await captureState(page, 'plan-free', 'renews automatically');

  await setBillingMode(page, 'unavailable');
  await captureState(page, 'plan-unavailable', 'can’t be bought');

  await setBillingMode(page, 'unreachable');
  await captureState(page, 'plan-store-unreachable', 'can’t reach the App Store');

  await setBillingMode(page, 'declined');
  await pressUpgrade(page);
  await captureState(page, 'plan-declined', 'didn’t go through');

  await setBillingMode(page, 'pending');
  await pressUpgrade(page);
  await captureState(page, 'plan-pending', 'Waiting for approval');

  await page.route(`${apiOrigin}/plan/purchases`, (route) => route.abort());
  await page.reload();
  await pressUpgrade(page);
  await captureState(page, 'plan-unconfirmed', 'Almost there');

  await captureRequestStates(page, 'plan', new RegExp(`^${apiOrigin}/plan`));
});

test('subscription', async ({ page }) => {
  const session = await createVerifiedSession();
  await createMemorial(session, { fullName: 'María de los Ángeles Featherstonehaugh y Ruiz' });
  await createMemorial(session);
  await subscribeToPlus(session);
  await openApp(page, '/plan', session);
  await captureState(page, 'plan-active', 'renews automatically');

  await pressButton(page, 'Cancel');
  await captureState(page, 'plan-cancel-dialog', 'Cancel Plus?');

  await pressButton(page, 'Cancel Plus');
  await captureState(page, 'plan-canceling', 'Active until');

  await pressButton(page, 'Manage');
  await pressButton(page, 'Expire now');
  await captureState(page, 'plan-expired', 'Ended on');
});

test('about', async ({ page }) => {
  await openApp(page, '/account', await createSeedSession());
  await pressButton(page, 'About and help');
  await captureState(page, 'about', 'Write to us');

  await pressButton(page, 'Open-source licences');
  await captureState(page, 'licenses', 'Marcellus');

  await page.getByText('Marcellus').click();
  await captureState(page, 'license', 'This Font Software is licensed');
});

test('error boundary', async ({ page }) => {
  // React cannot render an object as text.
  await page.route(`${apiOrigin}/operator`, (route) =>
    route.fulfill({ json: { supportEmail: {} }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openApp(page, '/about');
  await captureState(page, 'error-boundary', 'Something went wrong');
});
