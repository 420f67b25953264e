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

test('timeline', async ({ page }) => {
  const session = await createSeedSession();
  const { id } = await findSeedMemorial(session);
  await openApp(page, `/memorials/${id}`, session);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await captureScreen(page, 'memorial-timeline');

  await openApp(page, `/memorials/${id}/edit?step=timeline`);
  await expect(page.getByText('Add an event')).toBeVisible();
  await captureScreen(page, 'editor-timeline');

  await pressButton(page, 'Delete Born by the harbour');
  await captureScreen(page, 'timeline-event-delete');
});

test('empty timeline and event form', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorial(session);
  await openApp(page, `/memorials/${id}`, session);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await captureScreen(page, 'memorial-timeline-empty');

  await openApp(page, `/memorials/${id}/edit?step=timeline`);
  await expect(page.getByText('Add an event')).toBeVisible();
  await captureScreen(page, 'editor-timeline-empty');

  await pressButton(page, 'Add an event');
  await fillField(page, 'Title', 'A bench by the harbour');
  await fillField(page, 'Date, year', '2021');
  await captureScreen(page, 'timeline-event');
  await captureRequestStates(page, 'timeline-event', `${apiOrigin}/memorials/${id}`);
});

test('form of a saved event', async ({ page }) => {
  const session = await createVerifiedSession();
  const route = `/memorials/${(await createMemorial(session)).id}`;
  const body = { date: '1962-06-09', title: 'Married Walter', description: 'It rained all day.' };
  const event = await requestApi('POST', `${route}/timeline-events`, { session, body });
  await openApp(page, `${route}/timeline/${event.id}/edit`, session);
  await captureScreenWithText(page, 'timeline-event-edit', 'Title');
});
