import { expect, test } from '@playwright/test';

import {
  createEmailAddress,
  createVerifiedSession,
  findInMail,
  PASSWORD,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';

test('a changed and corrected email address signs in', async ({ page }) => {
  const session = await createVerifiedSession();
  const email = createEmailAddress();
  async function submitEmail(address) {
    await fillField(page, 'New email', address);
    await fillField(page, 'Password', PASSWORD);
    await pressButton(page, 'Send the code');
  }
  await openApp(page, '/account/profile', session);

  await pressButton(page, /^Change email/);
  await submitEmail(`mistyped-${email}`);
  await pressButton(page, 'That’s not my address');
  await submitEmail(email);
  await fillField(page, '6-digit code', await findInMail(email, /\b\d{6}\b/));
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('button', { name: `Change email, ${email}` })).toBeVisible();
  const { user } = await requestApi('POST', '/auth/login', { body: { email, password: PASSWORD } });
  expect(user.id).toBe(session.user.id);
});

test('a changed password signs in', async ({ page }) => {
  const session = await createVerifiedSession();
  const body = { email: session.user.email, password: 'a new password' };
  await openApp(page, '/account/password', session);

  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', body.password);
  await pressButton(page, 'Change password');

  await expect(page.getByText('Your password has been changed')).toBeVisible();
  expect((await requestApi('POST', '/auth/login', { body })).user.id).toBe(session.user.id);
});

test('a signed-in user who resets a forgotten password stays signed in', async ({ page }) => {
  const session = await createVerifiedSession();
  await openApp(page, '/account/profile', session);

  await pressButton(page, 'Change password');
  await pressButton(page, 'I forgot my password');
  await pressButton(page, 'Send the code');
  const code = await findInMail(session.user.email, /(?<=new password.*)\b\d{6}\b/is);
  await fillField(page, '6-digit code', code);
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
