import { test } from '@playwright/test';

import {
  createEmailAddress,
  createVerifiedSession,
  findInMail,
  PASSWORD,
  requestApi,
  RTL_NAME,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureMail, captureScreen, captureScreenWithText } from '../support/capture';
import { disconnectApi } from '../support/network';

test('profile, email address and password', async ({ page }) => {
  await openApp(page, '/account/profile', await createVerifiedSession(RTL_NAME));
  await captureScreenWithText(page, 'profile', 'Your name');

  await pressButton(page, /^Change email/);
  await fillField(page, 'New email', createEmailAddress());
  await fillField(page, 'Password', PASSWORD);
  await captureScreen(page, 'change-email');

  await pressButton(page, 'Send the code');
  await page.getByText('Check your email').waitFor();
  await pressButton(page, 'Back');
  await captureScreenWithText(page, 'profile-pending-email', 'Confirm your new address');

  await pressButton(page, 'Change password');
  await captureScreenWithText(page, 'change-password', 'Change your password');
});

test('notices of changed credentials', async ({ page }) => {
  const session = await createVerifiedSession();
  const email = createEmailAddress();
  await requestApi('PATCH', '/me', { session, body: { email, currentPassword: PASSWORD } });
  const code = await findInMail(email, /\b\d{6}\b/);
  await requestApi('POST', '/auth/verify', { session, body: { code } });
  await captureMail(page, 'mail-email-changed', session.user.email, /address was changed/);

  const body = { currentPassword: PASSWORD, newPassword: 'a new password' };
  await requestApi('POST', '/me/password', { session, body });
  await captureMail(page, 'mail-password-changed', email, /password was changed/);
});

test('unsaved name, and a code that cannot be renewed', async ({ page }) => {
  const session = await createVerifiedSession();
  const body = { email: createEmailAddress(), currentPassword: PASSWORD };
  await requestApi('PATCH', '/me', { session, body });
  await openApp(page, '/account/profile', session);
  await fillField(page, 'Your name', 'Ruth Harker');
  await pressButton(page, 'Back');
  await captureScreenWithText(page, 'profile-discard', 'Discard your changes?');

  await pressButton(page, 'Keep them');
  await disconnectApi(page);
  await pressButton(page, 'Enter the code');
  await captureScreenWithText(page, 'verify-email-offline', 'We couldn’t send a new code');
});
