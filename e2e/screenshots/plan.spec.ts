import { test } from '@playwright/test';

import { createMemorial, createVerifiedSession, LONG_NAME, RTL_NAME } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';
import { pressUpgrade, setBillingMode, subscribeToPlus } from '../support/plan';

test('free plan', async ({ page }) => {
  await openApp(page, '/plan', await createVerifiedSession());
  await captureScreenWithText(page, 'plan-free', 'renews automatically');

  await setBillingMode(page, 'unavailable');
  await captureScreenWithText(page, 'plan-unavailable', 'can’t be bought');

  await setBillingMode(page, 'unreachable');
  await captureScreenWithText(page, 'plan-store-unreachable', 'can’t reach the App Store');

  await setBillingMode(page, 'declined');
  await pressUpgrade(page);
  await captureScreenWithText(page, 'plan-declined', 'didn’t go through');

  await setBillingMode(page, 'pending');
  await pressUpgrade(page);
  await captureScreenWithText(page, 'plan-pending', 'Waiting for approval');

  await page.route(`${apiOrigin}/plan/purchases`, (route) => route.abort());
  await page.reload();
  await pressUpgrade(page);
  await captureScreenWithText(page, 'plan-unconfirmed', 'Almost there');

  await captureRequestStates(page, 'plan', new RegExp(`^${apiOrigin}/plan`));
});

test('subscription', async ({ page }) => {
  const session = await createVerifiedSession();
  await createMemorial(session, { fullName: LONG_NAME });
  await createMemorial(session, { fullName: RTL_NAME });
  await subscribeToPlus(session);
  await openApp(page, '/plan', session);
  await captureScreenWithText(page, 'plan-active', 'renews automatically');

  await pressButton(page, 'Cancel');
  await captureScreenWithText(page, 'plan-cancel-dialog', 'Cancel Plus?');

  await pressButton(page, 'Cancel Plus');
  await captureScreenWithText(page, 'plan-canceling', 'Active until');

  await pressButton(page, 'Manage');
  await pressButton(page, 'Expire now');
  await captureScreenWithText(page, 'plan-expired', 'Ended on');
});
