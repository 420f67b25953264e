import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';

test('acceptance 8: search lists the public memorial and not its private namesake', async ({
  page,
}) => {
  const session = await createVerifiedSession();
  await createMemorial(session, {
    fullName: 'Ada Quill',
    birthDate: '1911-01-01',
    visibility: 'private',
  });
  await openApp(page, '/search', session);

  await page.getByRole('searchbox').fill('Ada');

  await expect(page.getByRole('button', { name: /Ada Quill 1938/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ada Quill 1911/ })).toHaveCount(0);
});

test('a signed-out visitor scrolls to the second page and narrows it by year', async ({ page }) => {
  const session = await createVerifiedSession();
  for (let year = 1901; year <= 1922; year++) {
    await createMemorial(session, { fullName: 'Orsolya Vantreight', birthDate: `${year}-01-01` });
  }
  await openApp(page);
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').pressSequentially('vantreight');
  await page.getByText('More than 20 memorials').hover();

  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('22 memorials')).toBeAttached();

  await pressButton(page, 'Filter by years');
  await fillField(page, 'Born in', '1907');
  await expect(page.getByRole('button', { name: /Vantreight/ })).toHaveText([/1907/]);
});
