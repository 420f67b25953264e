import { expect, test } from '@playwright/test';

import {
  createMemorial,
  createSeedSession,
  createVerifiedSession,
  findSeedMemorial,
  requestApi,
} from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreen, captureScreenWithText } from '../support/capture';
import { apiOrigin } from '../support/environment';

test('editor', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/edit`, session);
  await fillField(page, 'Passed away, year', '1924');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'editor-basics-error', { scrollTarget: page.getByRole('alert') });

  await page.getByRole('tab', { name: 'Their story' }).click();
  await captureScreen(page, 'editor-story');

  await openApp(page, '/memorials/new');
  await expect(page.getByText('The basics')).toBeVisible();
  await captureScreen(page, 'editor-basics-empty');
});

test('draft and conflict', async ({ page }) => {
  const session = await createVerifiedSession();
  const route = `/memorials/${(await createMemorial(session)).id}`;
  await openApp(page, `${route}/edit?step=story`, session);
  await fillField(page, 'Short biography', 'She kept bees.');
  const body = { bio: 'A nurse for forty years, and the best baker on Harbour Street.' };
  await requestApi('PATCH', route, { session, body });
  await page.reload();
  await expect(page.getByText(/We kept what you were writing/)).toBeVisible();
  await captureScreen(page, 'editor-draft');

  await pressButton(page, 'Save');
  await expect(page.getByText(body.bio)).toBeVisible();
  await captureScreen(page, 'editor-conflict');
});

test('photo actions and a save without a connection', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorial(session, { birthDate: '1931-09-28' });
  await openApp(page, `/memorials/${id}/edit`, session);
  await fillField(page, 'Full name', 'Edith May Harker');
  await page.route(`${apiOrigin}/memorials/${id}`, (route) => route.abort());
  await pressButton(page, 'Save');
  await captureScreenWithText(page, 'editor-save-offline', /needs a connection/);

  await pressButton(page, 'Add a photo');
  await captureScreenWithText(page, 'editor-photo-actions', 'Choose from library');
});

test('editor without permission or a response', async ({ page }) => {
  const { id } = await createMemorial(await createVerifiedSession());
  await openApp(page, `/memorials/${id}/edit`, await createVerifiedSession());
  await captureScreenWithText(page, 'editor-forbidden', /Only the owner and editors/);
  await captureRequestStates(page, 'editor', `${apiOrigin}/memorials/${id}`);
});
