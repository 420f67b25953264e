import { expect, test } from '@playwright/test';

import {
  createEmailAddress,
  createSeedSession,
  createVerifiedSession,
  PASSWORD,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureMail, captureScreen } from '../support/capture';

test('sign-up', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Keep theirs close.')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Ruth Quill');
  await fillField(page, 'Email', createEmailAddress());
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-error');

  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, '6-digit code', '482913');
  await captureScreen(page, 'verify-email');

  await pressButton(page, 'Back');
  await captureScreen(page, 'home-unverified');
});

test('sign-in', async ({ page }) => {
  await openApp(page, '/sign-in');
  await fillField(page, 'Email', createEmailAddress());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'I forgot my password');
  await pressButton(page, 'Send the code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('account', async ({ page }) => {
  await openApp(page, '/account', await createSeedSession());
  await expect(page.getByText('Appearance')).toBeVisible();
  await captureScreen(page, 'account');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
});

test('code mails', async ({ page }) => {
  const { email } = (await createVerifiedSession()).user;
  await captureMail(page, 'mail-verify-email', email, /Confirm your email address/);

  await requestApi('POST', '/auth/password-reset', { body: { email } });
  await captureMail(page, 'mail-reset-password', email, /Choose a new password/);
});
