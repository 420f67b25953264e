import { test } from '@playwright/test';

import {
  CJK_NAME,
  createMemorial,
  createVerifiedSession,
  LONG_NAME,
  PASSWORD,
  RTL_NAME,
} from '../support/api';
import { captureMail, captureScreen, captureScreenWithText } from '../support/capture';
import { submitDeletionLogin } from '../support/deletion-page';
import { apiOrigin } from '../support/environment';
import { subscribeToPlus } from '../support/plan';

test('legal pages and deletion sign-in', async ({ page }) => {
  for (const name of ['privacy', 'terms', 'delete-account']) {
    await page.goto(`${apiOrigin}/${name}`);
    await captureScreen(page, `web-${name}`);
  }
});

test('account deletion on the web', async ({ page }) => {
  const session = await createVerifiedSession();
  for (const fullName of [CJK_NAME, RTL_NAME, LONG_NAME])
    await createMemorial(session, { fullName });
  await subscribeToPlus(session);

  await submitDeletionLogin(page, session.user.email, 'not the password');
  await captureScreenWithText(page, 'web-delete-account-error', 'don’t match');

  await submitDeletionLogin(page, session.user.email, PASSWORD);
  await page.getByText('Step 2 of 2').waitFor();
  await captureScreen(page, 'web-delete-account-review', { fullPage: true });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreenWithText(page, 'web-delete-account-closed', 'If you change your mind');
  await captureMail(page, 'mail-account-closed', session.user.email, /account is closed/);
});
