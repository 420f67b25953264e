import { test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  LONG_NAME,
  PASSWORD,
  requestApi,
  RTL_NAME,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { apiOrigin } from '../support/environment';
import { sendPurgeWarning } from '../support/jobs';
import { createOrder, enterCard, TEST_CARDS } from '../support/orders';
import {
  closeAccount,
  createMemorialWithMember,
  createOffer,
  deleteAccountInApp,
  nominateSuccessor,
} from '../support/ownership';
import { signInAsStaff } from '../support/staff';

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

test('request states of the deletion reviews', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/delete`, session);
  await captureRequestStates(page, 'delete-memorial', '**/deletion-preview');

  await openApp(page, '/account/delete');
  await captureRequestStates(page, 'delete-account', '**/deletion-preview');
});

test('deletion with long and right-to-left names', async ({ page }) => {
  const scenario = await createMemorialWithMember({ fullName: LONG_NAME, memberName: RTL_NAME });
  await createOffer(scenario);
  await nominateSuccessor(scenario);
  await openApp(page, `${scenario.route}/delete`, scenario.owner);
  await pressButton(page, 'Delete this memorial');
  await captureScreenWithText(page, 'delete-memorial-dialog', 'Keep it');

  await openApp(page, '/account/delete');
  await captureScreen(page, 'delete-account-transfers', {
    scrollTarget: page.getByText('stays open'),
  });

  await pressButton(page, 'Continue');
  await fillField(page, 'Password', 'not the password');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-password-error', {
    scrollTarget: page.getByText('isn’t your password'),
  });
});

test('recently deleted', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);
  await requestApi('DELETE', `/memorials/${memorial.id}`, { session });
  await openApp(page, '/account/recently-deleted', session);
  await captureScreenWithText(page, 'recently-deleted', 'Will be erased');

  await pressButton(page, /^Restore/);
  await captureScreenWithText(page, 'recently-deleted-restored', 'The memorial is back');
  await page.reload();
  await captureScreenWithText(page, 'recently-deleted-empty', 'No deleted memorials');
  await captureRequestStates(page, 'recently-deleted', '**/deleted-memorials');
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

test('purge warnings', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id, email } = session.user;
  const memorial = await createMemorial(session, { fullName: RTL_NAME });
  await requestApi('DELETE', `/memorials/${memorial.id}`, { session });
  sendPurgeWarning('memorials', memorial.id);
  await captureMail(page, 'mail-memorial-purge-warning', email, /You deleted the memorial/);

  await closeAccount(session);
  sendPurgeWarning('users', id);
  await captureMail(page, 'mail-account-purge-warning', email, /still time.*account is closed/s);
});

test('notice to the buyer of a deleted memorial’s plaque', async ({ page }) => {
  const { owner, member: buyer, memorial, route } = await createMemorialWithMember();
  const { items: products } = await requestApi('GET', '/products');
  const design = {
    productId: products[0].id,
    font: 'roman',
    artworkId: 'sprig',
    engravingText: 'Edith',
  };
  await requestApi('POST', '/cart/items', {
    session: buyer,
    body: { ...design, memorialId: memorial.id },
  });
  const order = await createOrder(buyer);
  await page.goto(new URL(order.paymentUrl, apiOrigin).href);
  await enterCard(page, TEST_CARDS.approved);
  await signInAsStaff(page);
  await page.getByRole('link', { name: `Order ${order.number}` }).click();
  await pressButton(page, 'Start production');
  await page.getByText('Mark as shipped').waitFor();

  await requestApi('DELETE', route, { session: owner });
  await captureMail(page, 'mail-memorial-removed', buyer.user.email, /You ordered a plaque/);
});
