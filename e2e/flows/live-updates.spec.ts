import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { openApp } from '../support/app';
import { apiOrigin } from '../support/environment';

async function openSubscribedApp(page, route, session = undefined) {
  const confirmation = new Promise((resolve) => {
    page.on('websocket', (socket) => socket.on('framereceived', resolve));
  });
  await openApp(page, route, session);
  await confirmation;
}

test('a link opens with one request, and a change on another device costs one more', async ({
  page,
}) => {
  const session = await createVerifiedSession();
  const { id, qrSlug } = await createMemorial(session);
  const requestedPaths = [];
  page.on('request', (request) => {
    if (request.url().startsWith(apiOrigin)) requestedPaths.push(new URL(request.url()).pathname);
  });
  await openSubscribedApp(page, `/m/${qrSlug}`);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  // Longer than the coalescing delay, so that a needless refetch cannot merge with the event's.
  await page.waitForTimeout(1000);

  const body = { date: '1955-05-01', title: 'Married Tom' };
  await requestApi('POST', `/memorials/${id}/timeline-events`, { session, body });

  await expect(page.getByText('Married Tom')).toBeVisible();
  expect(requestedPaths).toEqual([`/memorials/by-slug/${qrSlug}`, `/memorials/${id}`]);
});

test('a memorial created on another device appears on Home', async ({ page }) => {
  const session = await createVerifiedSession();
  await openSubscribedApp(page, '/', session);

  const { fullName } = await createMemorial(session);

  await expect(page.getByText(fullName)).toBeVisible();
});

test('a memorial that becomes private closes and leaves the phone', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id, qrSlug, fullName } = await createMemorial(session);
  await openSubscribedApp(page, `/m/${qrSlug}`);

  await requestApi('PATCH', `/memorials/${id}`, { session, body: { visibility: 'private' } });

  await expect(page.getByText('This memorial is private')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(fullName);
});
