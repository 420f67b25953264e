import { expect, test } from '@playwright/test';

import {
  createEmailAddress,
  createVerifiedSession,
  findInMail,
  PASSWORD,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';

async function submitSignUp(page, email) {
  await openApp(page);
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Ruth Quill');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
}

async function submitCode(page, code) {
  await fillField(page, '6-digit code', code);
  await pressButton(page, 'Confirm');
}

function findCode(email) {
  return findInMail(email, /\b\d{6}\b/);
}

test('sign-up and a code pasted with spaces lead to Home', async ({ page }) => {
  const email = createEmailAddress();
  await submitSignUp(page, email);

  await submitCode(page, [...(await findCode(email))].join(' '));

  await expect(page.getByText('Create your first memorial')).toBeVisible();
  await expect(page.getByText('Confirm your email address')).toBeHidden();
});

test('a wrong code is explained', async ({ page }) => {
  const email = createEmailAddress();
  await submitSignUp(page, email);

  await submitCode(page, (await findCode(email)) === '000000' ? '000001' : '000000');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
});

test('a mistyped address is corrected before verification', async ({ page }) => {
  const email = createEmailAddress();
  await submitSignUp(page, `mistyped-${email}`);

  await pressButton(page, 'That’s not my address');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send the code');
  await submitCode(page, await findCode(email));

  await pressButton(page, 'Account');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('an unverified user reaches the editor only after the code', async ({ page }) => {
  const email = createEmailAddress();
  await submitSignUp(page, email);
  await page.getByText('Check your email').waitFor();
  await pressButton(page, 'Back');

  await pressButton(page, 'Begin');
  await submitCode(page, await findCode(email));

  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeVisible();
});

test('signing in to an unverified account mails a code that works', async ({ page }) => {
  const body = { email: createEmailAddress(), password: PASSWORD, displayName: 'Ruth Quill' };
  await requestApi('POST', '/auth/signup', { body });
  const firstCode = await findCode(body.email);
  await openApp(page, `/sign-in?email=${body.email}`);
  await fillField(page, 'Password', PASSWORD);

  await pressButton(page, 'Sign in');
  await submitCode(page, await findInMail(body.email, new RegExp(`\\b(?!${firstCode})\\d{6}\\b`)));

  await expect(page.getByText('Create your first memorial')).toBeVisible();
});

test('sign-in ignores the case and surrounding spaces of the address', async ({ page }) => {
  const { user } = await createVerifiedSession();
  await openApp(page, '/sign-in');

  await fillField(page, 'Email', ` ${user.email.toUpperCase()} `);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText('Create your first memorial')).toBeVisible();
});

test('signing out revokes the token', async ({ page }) => {
  const session = await createVerifiedSession();
  await openApp(page, '/account', session);

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect
    .poll(() => requestApi('GET', '/me', { session }).then(() => '', String))
    .toContain('returned 401');
});
