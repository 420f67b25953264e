import { expect, test } from '@playwright/test';

import {
  createEmailAddress,
  createSeedSession,
  createVerifiedSession,
  LONG_NAME,
  PASSWORD,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureMail, captureScreen, captureScreenWithText } from '../support/capture';
import { disconnectApi } from '../support/network';

test('sign-up', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Keep theirs close.')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create an account');
  await captureScreenWithText(page, 'sign-up', 'Your name');
  await fillField(page, 'Your name', 'Ruth Quill');
  await fillField(page, 'Email', createEmailAddress());
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-error', { scrollTarget: page.getByRole('alert') });

  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create account');
  await fillField(page, '6-digit code', '482913');
  await captureScreen(page, 'verify-email');

  await fillField(page, '6-digit code', '4829');
  await pressButton(page, 'Confirm');
  await captureScreenWithText(page, 'verify-email-error', 'Enter all 6 digits');

  await pressButton(page, 'That’s not my address');
  await captureScreenWithText(page, 'verify-email-correction', 'Correct your email');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-unverified');

  await openApp(page, '/plan');
  await captureScreenWithText(page, 'verification-required', 'It takes one short code');
});

test('sign-in', async ({ page }) => {
  await openApp(page, '/sign-in');
  await captureScreenWithText(page, 'sign-in', 'Welcome back');
  await fillField(page, 'Email', createEmailAddress());
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'I forgot my password');
  await captureScreenWithText(page, 'reset-password-request', 'Reset your password');
  await pressButton(page, 'Send the code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('sign-in without a connection', async ({ page }) => {
  await disconnectApi(page);
  await openApp(page, '/sign-in?email=ruth@example.com');
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await captureScreenWithText(page, 'sign-in-offline', 'needs a connection');
});

test('screens without a session', async ({ page }) => {
  await openApp(page, '/account');
  await captureScreenWithText(page, 'account-signed-out', 'Keep their story close');

  await pressButton(page, /^Appearance/);
  await captureScreenWithText(page, 'account-appearance', 'Light');

  await openApp(page, '/plan');
  await captureScreenWithText(page, 'sign-in-required', 'Sign in to continue');

  await openApp(page, '/unknown');
  await captureScreenWithText(page, 'unknown-link', 'We couldn’t open that link');
});

test('verified address and expired session', async ({ page }) => {
  const session = await createVerifiedSession(LONG_NAME);
  await openApp(page, '/verify-email', session);
  await captureScreenWithText(page, 'verify-email-done', 'Your email is confirmed');

  await openApp(page, '/account');
  await captureScreenWithText(page, 'account-long-name', 'Appearance');

  await requestApi('POST', '/auth/logout', { session });
  await captureScreenWithText(page, 'session-expired', 'Please sign in again');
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
