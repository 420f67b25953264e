import { test } from '@playwright/test';

import { createMemorial, createVerifiedSession, requestApi } from '../support/api';
import { openApp } from '../support/app';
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
  const { id } = await createMemorial(session, { fullName: 'فاطمة عبد الرحمن' });
  await openApp(page, `/memorials/${id}/reminders`, session);
  await page.getByRole('checkbox', { name: 'Their birthday' }).click();
  await captureScreen(page, 'reminders');
  await captureRequestStates(page, 'reminders', `${apiOrigin}/memorials/*/reminders`);
});

test('reminders without an exact day', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorial(session, {
    fullName: 'Maria de los Ángeles Featherstonehaugh-Montgomery y Fernández de Córdoba Harker',
    birthDate: '1931-01-01',
    birthDatePrecision: 'year',
  });
  await openApp(page, `/memorials/${id}/reminders`, session);
  await captureScreenWithText(page, 'reminders-unknown-day', 'exact day');
});

test('reminder mail and unsubscribe page', async ({ page }) => {
  const session = await createVerifiedSession();
  const { id } = await createMemorialWithBirthdayToday(session, { fullName: '山田 花子' });
  const body = { birthday: true, anniversary: false, timeZone: noonTimeZone };
  await requestApi('PUT', `/memorials/${id}/reminders`, { session, body });

  await page.goto(await sendDueReminders(session.user.email));
  await captureScreen(page, 'web-unsubscribe');
  await captureMail(page, 'mail-reminder', session.user.email, /birthday/);
});
