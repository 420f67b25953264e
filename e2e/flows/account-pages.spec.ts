import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, PASSWORD } from '../support/api';
import { expectNoAxeViolations } from '../support/axe';
import { submitDeletionLogin } from '../support/deletion-page';
import { apiOrigin } from '../support/environment';

for (const path of ['/privacy', '/terms']) {
  test(`${path} is accessible`, async ({ page }) => {
    await page.goto(`${apiOrigin}${path}`);

    await expect(page.getByRole('heading', { name: 'How to reach us' })).toBeVisible();
    await expectNoAxeViolations(page);
  });
}

test('an account is deleted through accessible web pages', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);

  await submitDeletionLogin(page, session.user.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await expectNoAxeViolations(page);

  await submitDeletionLogin(page, session.user.email, PASSWORD);
  await expect(page.getByRole('heading', { name: memorial.fullName })).toBeVisible();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is closed' })).toBeVisible();
  await expectNoAxeViolations(page);
  expect((await page.goto(`${apiOrigin}/m/${memorial.qrSlug}`)).status()).toBe(404);
});
