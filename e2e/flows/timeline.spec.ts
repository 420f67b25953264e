import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';

async function addEvent(page, title, year) {
  await pressButton(page, 'Add an event');
  await fillField(page, 'Title', title);
  await fillField(page, 'Date, year', year);
  await pressButton(page, 'Save event');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** The list recycles its elements, so their order on screen is not their order in the document. */
async function expectOrder(page, upperTitle, lowerTitle) {
  const getTop = async (name) => (await page.getByRole('heading', { name }).boundingBox()).y;
  await expect
    .poll(async () => (await getTop(lowerTitle)) - (await getTop(upperTitle)))
    .toBeGreaterThan(0);
}

test('events are inserted by date and can be reordered', async ({ page }) => {
  const session = await createVerifiedSession();
  const memorial = await createMemorial(session);
  await openApp(page, `/memorials/${memorial.id}/edit?step=timeline`, session);

  await addEvent(page, 'Married Tom', '1955');
  await addEvent(page, 'Started school', '1936');
  await expectOrder(page, 'Started school', 'Married Tom');

  await pressButton(page, 'Move Married Tom up');

  await expectOrder(page, 'Married Tom', 'Started school');
  await expect
    .poll(async () => (await requestApi('GET', `/memorials/${memorial.id}`)).timelineEvents)
    .toMatchObject([{ title: 'Married Tom' }, { title: 'Started school' }]);
});

test('a conflicting edit keeps the typed title', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorial(session);
  const body = { date: '1955-05-01', title: 'Married' };
  const event = await requestApi('POST', `/memorials/${id}/timeline-events`, { session, body });
  await openApp(page, `/memorials/${id}/edit?step=timeline`, session);
  await pressButton(page, 'Edit Married');
  await fillField(page, 'Title', 'Married Tom');
  await requestApi('PATCH', `/timeline-events/${event.id}`, {
    session,
    body: { title: 'Wedding' },
  });

  await pressButton(page, 'Save event');
  await pressButton(page, 'Replace it with mine');

  await expect(page.getByRole('heading', { name: 'Married Tom' })).toBeVisible();
});
