import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, PASSWORD } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { apiOrigin } from '../support/environment';
import { deleteAccountInApp } from '../support/ownership';

async function fetchPublicPageStatus({ qrSlug }) {
  return (await fetch(`${apiOrigin}/m/${qrSlug}`, { headers: { Connection: 'close' } })).status;
}

test('a deleted memorial is offline until it is restored', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);
  await openApp(page, `/memorials/${memorial.id}`, session);

  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete this memorial');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Create your first memorial')).toBeVisible();
  await expect(page.getByText(memorial.fullName)).toHaveCount(0);
  expect(await fetchPublicPageStatus(memorial)).toBe(404);

  await pressButton(page, 'Account');
  await pressButton(page, 'Recently deleted');
  await pressButton(page, `Restore ${memorial.fullName}`);
  await pressButton(page, 'Open');
  await expect(page.getByRole('button', { name: 'Share QR' })).toBeVisible();
  expect(await fetchPublicPageStatus(memorial)).toBe(200);
});

test('the second tap of a double tap does not confirm a deletion', async ({ page }) => {
  const session = await createVerifiedSession();
  await page.clock.install();
  await openApp(page, `/memorials/${(await createMemorial(session)).id}/delete`, session);
  await page.getByText('Before you decide').waitFor();
  // A paused clock makes the interval between the taps exact.
  await page.clock.pauseAt(Date.now() + 5000);
  await pressButton(page, 'Delete this memorial');
  await page.clock.runFor(200);

  await page.getByRole('button', { name: 'Delete', exact: true }).click({ force: true });

  await page.clock.runFor(1000);
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeVisible();
});

test('signing in restores a closed account with its memorial', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);

  await deleteAccountInApp(page, session);
  await pressButton(page, 'Done');
  await expect(page.getByText('Keep theirs close.')).toBeVisible();
  expect(await fetchPublicPageStatus(memorial)).toBe(404);

  await openApp(page, '/sign-in');
  await fillField(page, 'Email', session.user.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Restore my account');
  await expect(page.getByText(memorial.fullName)).toBeVisible();
  expect(await fetchPublicPageStatus(memorial)).toBe(200);
});
