import { test } from '@playwright/test';

import {
  CJK_NAME,
  createMemorial,
  createVerifiedSession,
  LONG_NAME,
  requestApi,
  RTL_NAME,
} from '../support/api';
import { openApp, pressButton } from '../support/app';
import {
  captureMail,
  captureRequestStates,
  captureScreen,
  captureScreenWithText,
} from '../support/capture';
import { apiOrigin } from '../support/environment';
import {
  createMemorialWithBirthdayToday,
  noonTimeZone,
  sendDueReminders,
} from '../support/reminders';

test('reminders and their request states', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorial(session, { fullName: RTL_NAME });
  await openApp(page, `/memorials/${id}/reminders`, session);
  await page.getByRole('checkbox', { name: 'Their birthday' }).click();
  await captureScreen(page, 'reminders');
  await captureRequestStates(page, 'reminders', `${apiOrigin}/memorials/*/reminders`);
});

test('reminders without an exact day', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorial(session, {
    fullName: LONG_NAME,
    birthDate: '1931-01-01',
    birthDatePrecision: 'year',
  });
  await openApp(page, `/memorials/${id}/reminders`, session);
  await captureScreenWithText(page, 'reminders-unknown-day', 'exact day');
});

test('reminder mail and unsubscribe page', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorialWithBirthdayToday(session, { fullName: CJK_NAME });
  const body = { birthday: true, anniversary: false, timeZone: noonTimeZone };
  await requestApi('PUT', `/memorials/${id}/reminders`, { session, body });

  await page.goto(await sendDueReminders(session.user.email));
  await captureScreen(page, 'web-unsubscribe');
  await pressButton(page, 'Stop reminders');
  await captureScreenWithText(page, 'web-unsubscribed', 'have stopped');
  await page.goto(`${apiOrigin}/unsubscribe/unknown`);
  await captureScreen(page, 'web-unsubscribe-unknown');
  await captureMail(page, 'mail-reminder', session.user.email, /birthday/);
});
