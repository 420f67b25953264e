import { test } from '@playwright/test';

import { createEmailAddress, createVerifiedSession, PASSWORD } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureScreen, captureScreenWithText } from '../support/capture';

test('profile, email address and password', async ({ page }) => {
  await openApp(page, '/account/profile', await createVerifiedSession());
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
