import { expect, test } from '@playwright/test';

import { createSeedSession, findSeedMemorial, PASSWORD, requestApi } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { captureRequestStates, captureScreen, captureScreenWithText } from '../support/capture';
import { createMemorialWithMember } from '../support/ownership';

test('menu, export, reminders and printable card', async ({ page }) => {
  const session = await createSeedSession();
  const route = `/memorials/${(await findSeedMemorial(session)).id}`;
  await openApp(page, route, session);
  await pressButton(page, /^More/);
  await captureScreenWithText(page, 'owner-menu', 'Download a copy');

  await pressButton(page, 'Download a copy');
  await captureScreenWithText(page, 'export', 'Yours to keep');

  await openApp(page, `${route}/reminders`);
  await page.getByRole('checkbox', { name: 'Their birthday' }).click();
  await captureScreen(page, 'reminders');

  await openApp(page, `${route}/share`);
  await pressButton(page, 'Print a card');
  await captureScreenWithText(page, 'share-print-card', 'US Letter');
});

test('reminders without an exact day', async ({ page }) => {
  const { owner, route } = await createMemorialWithMember({
    fullName: 'Maria de los Ángeles Featherstonehaugh-Montgomery y Fernández de Córdoba Harker',
    birthDate: '1931-01-01',
    birthDatePrecision: 'year',
  });
  await openApp(page, `${route}/reminders`, owner);
  await captureScreenWithText(page, 'reminders-unknown-day', 'exact day');
});

test('transfer', async ({ page }) => {
  const { owner, member, route } = await createMemorialWithMember();
  await openApp(page, `${route}/ownership`, owner);
  await captureScreenWithText(page, 'ownership', 'Name a successor');

  await pressButton(page, 'Choose a new owner');
  await captureScreenWithText(page, 'ownership-members', 'Invite someone else');
  await pressButton(page, /^Daniel Harker/);
  await pressButton(page, 'Send the offer');
  await captureScreenWithText(page, 'ownership-offer-sent', 'Waiting for');

  await openApp(page, '/', member);
  await captureScreenWithText(page, 'home-offer', 'See the offer');
  await pressButton(page, 'See the offer');
  await captureScreenWithText(page, 'ownership-offer', 'An offer for you');
});

test('succession', async ({ page }) => {
  const { owner, member, route } = await createMemorialWithMember();
  const body = { userId: member.user.id };
  await requestApi('PUT', `${route}/successor`, { session: owner, body });
  await requestApi('POST', `${route}/claim`, { session: member });
  await openApp(page, `${route}/ownership`, owner);
  await captureScreenWithText(page, 'ownership-claim', 'A request for you');
  await pressButton(page, 'No, I’ll keep it');
  await captureScreenWithText(page, 'ownership-successor', 'Your successor');

  await requestApi('DELETE', '/me', { session: owner, body: { password: PASSWORD } });
  await openApp(page, `${route}/ownership`, member);
  await captureScreenWithText(page, 'ownership-account-closed', 'Entrusted to you');
  await pressButton(page, 'Ask to take over');
  await pressButton(page, 'Send the request');
  await captureScreenWithText(page, 'ownership-claim-sent', 'Request sent');
});

test('request states', async ({ page }) => {
  const session = await createSeedSession();
  await openApp(page, `/memorials/${(await findSeedMemorial(session)).id}/ownership`, session);
  await expect(page.getByText('Who looks after it')).toBeVisible();
  await captureRequestStates(page, 'ownership', '**/transfers');
});
