import type { Page } from '@playwright/test';

import { apiOrigin } from './environment';

export async function submitDeletionLogin(page: Page, email, password) {
  await page.goto(`${apiOrigin}/delete-account`);
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}
