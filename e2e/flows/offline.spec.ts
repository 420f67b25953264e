import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { createQrImage, fillField, openApp, pressButton, scanImage } from '../support/app';
import { apiOrigin } from '../support/environment';
import { disconnectApi } from '../support/network';

const BIO = 'She kept bees.';

function getBanner(page) {
  return page.getByText(/changes need a connection/).filter({ visible: true });
}

async function viewMemorialThenDisconnect(page, viewer = undefined) {
  const session = await createVerifiedSession();
  const { id, qrSlug } = await createMemorial(session);
  await requestApi('PATCH', `/memorials/${id}`, { session, body: { bio: BIO } });
  const body = { date: '1955-05-01', title: 'Married Tom' };
  await requestApi('POST', `/memorials/${id}/timeline-events`, { session, body });
  await openApp(page, `/m/${qrSlug}`, viewer);
  await expect(page.getByText(BIO)).toBeVisible();
  await disconnectApi(page);
}

test('a recently viewed memorial is readable after a reload without the API', async ({ page }) => {
  await viewMemorialThenDisconnect(page);

  await openApp(page);
  await expect(page.getByRole('heading', { name: 'Recently viewed' })).toBeVisible();
  await expect(getBanner(page)).toBeVisible();
  await page.getByText('Edith Harker').click();
  await expect(page.getByText(BIO)).toBeVisible();
  await page.getByRole('tab', { name: 'Timeline' }).click();

  await expect(page.getByText('Married Tom')).toBeVisible();
  await expect(getBanner(page)).toBeVisible();
});

test('the banner disappears when the API is reachable again', async ({ page }) => {
  await viewMemorialThenDisconnect(page);
  await page.reload();
  await expect(getBanner(page)).toBeVisible();

  await page.unrouteAll();

  await expect(getBanner(page)).toBeHidden();
  await expect(page.getByText(BIO)).toBeVisible();
});

test('sending a comment says that it needs a connection, and keeps the text', async ({ page }) => {
  await viewMemorialThenDisconnect(page, await createVerifiedSession('Noor'));
  await page.getByRole('tab', { name: 'Tributes' }).click();
  await pressButton(page, 'Leave a tribute');
  await fillField(page, 'Your tribute', 'We miss her.');

  await pressButton(page, 'Send tribute');

  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your tribute' })).toHaveValue('We miss her.');
});

test('scanning a memorial without a copy says that it needs a connection', async ({ page }) => {
  const { qrSlug } = await createMemorial(await createVerifiedSession());
  await disconnectApi(page);

  await scanImage(page, await createQrImage(`${apiOrigin}/m/${qrSlug}`));

  await expect(page.getByText(/needs a connection/)).toBeVisible();
});
