import { expect, test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { fillField, openApp, pressButton } from '../support/app';
import { submitWithLostResponse } from '../support/network';

async function listItems(path, session) {
  return (await requestApi('GET', path, { session })).items;
}

test.describe('after the response to creating a memorial is lost', () => {
  let session;

  test.beforeEach(async ({ page }) => {
    session = await createVerifiedSession();
    await openApp(page, '/memorials/new', session);
    await fillField(page, 'Full name', 'Edith Harker');
    await fillField(page, 'Born, year', '1931');
    await fillField(page, 'Passed away, year', '2020');
    await submitWithLostResponse(page, 'Save');
  });

  async function listSavedMemorials(page) {
    await expect(page.getByText('In loving memory')).toBeVisible();
    const memorials = await listItems('/memorials', session);
    return memorials.map(({ fullName, birthDate }) => `${fullName} ${birthDate}`).sort();
  }

  test('an edit and a retry update that memorial', async ({ page }) => {
    await fillField(page, 'Full name', 'Edith May Harker');

    await pressButton(page, 'Save');

    expect(await listSavedMemorials(page)).toEqual(['Edith May Harker 1931-01-01']);
  });

  test('a restart, an edit and a retry update that memorial', async ({ page }) => {
    await page.reload();
    await fillField(page, 'Born, year', '1932');

    await pressButton(page, 'Save');

    expect(await listSavedMemorials(page)).toEqual(['Edith Harker 1932-01-01']);
  });

  for (const [answer, expectedMemorials] of [
    ['Yes, update it', ['Tom Harker 1931-01-01']],
    ['No, keep both', ['Edith Harker 1931-01-01', 'Tom Harker 1931-01-01']],
  ]) {
    test(`another name after a restart follows the answer "${answer}"`, async ({ page }) => {
      await page.reload();
      await fillField(page, 'Full name', 'Tom Harker');
      await pressButton(page, 'Save');

      await pressButton(page, answer);

      expect(await listSavedMemorials(page)).toEqual(expectedMemorials);
    });
  }

  test('a retry creates a new memorial if that one was deleted', async ({ page }) => {
    const [{ id }] = await listItems('/memorials', session);
    await requestApi('DELETE', `/memorials/${id}`, { session });

    await pressButton(page, 'Save');

    expect(await listSavedMemorials(page)).toEqual(['Edith Harker 1931-01-01']);
  });
});

test('an event whose response was lost is updated after a restart and an edit', async ({
  page,
}) => {
  const session = await createVerifiedSession();
  const path = `/memorials/${(await createMemorial(session)).id}`;
  await openApp(page, `${path}/timeline/new`, session);
  await fillField(page, 'Title', 'Married Tom');
  await fillField(page, 'Date, year', '1955');
  await submitWithLostResponse(page, 'Save event');
  await page.reload();
  await fillField(page, 'Description (optional)', 'It rained.');

  await pressButton(page, 'Save event');

  await expect
    .poll(() => listItems(`${path}/timeline-events`, session))
    .toMatchObject([{ title: 'Married Tom', description: 'It rained.' }]);
});
