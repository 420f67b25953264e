import { expect, type Page } from '@playwright/test';

import { requestApi } from './api';

/** Buys Plus in the dev store, puts the subscription into `state`, and returns the plan. */
export async function subscribeToPlus(session, state = 'active') {
  const { transactionId } = await requestApi('POST', '/dev/store/purchases', {
    body: { accountToken: session.user.id },
  });
  await requestApi('PATCH', `/dev/store/purchases/${transactionId}`, { body: { state } });
  return requestApi('POST', '/plan/purchases', {
    session,
    body: { store: 'app_store', transactionId },
  });
}

export function setBillingMode(page: Page, mode) {
  return page.evaluate((newMode) => globalThis.fakeBilling.setMode(newMode), mode);
}

/** Upgrade ignores taps until the store has sent the price. */
export async function pressUpgrade(page: Page) {
  await expect(page.getByText('$4.99 a month', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Upgrade', exact: true }).click();
}
