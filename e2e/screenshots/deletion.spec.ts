import { test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  PASSWORD,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureScreenWithText } from '../support/capture';
import { deleteAccountInApp } from '../support/ownership';

test('deletion reviews', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/delete`, session);
  await captureScreenWithText(page, 'delete-memorial', 'Before you decide');

  await page.route('**/me/deletion-preview', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), plusStatus: 'active' } });
  });
  await openApp(page, '/account/delete');
  await captureScreenWithText(page, 'delete-account', 'Before you go');
  await pressButton(page, 'Continue');
  await captureScreenWithText(page, 'delete-account-password', 'Confirm it’s you');
});

test('recently deleted', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);
  await requestApi('DELETE', `/memorials/${memorial.id}`, { session });
  await openApp(page, '/account/recently-deleted', session);
  await captureScreenWithText(page, 'recently-deleted', 'Will be erased');

  await pressButton(page, /^Restore/);
  await captureScreenWithText(page, 'recently-deleted-empty', 'No deleted memorials');
});

test('closed account', async ({ page }) => {
  const session = await createVerifiedSession();
  await deleteAccountInApp(page, session);
  await captureScreenWithText(page, 'account-closed', 'If you change your mind');

  await openApp(page, `/sign-in?email=${session.user.email}`);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await captureScreenWithText(page, 'account-restore', 'Restore my account');
});
