import { expect, test } from '@playwright/test';

import { createVerifiedSession } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { expectNoAxeViolations } from '../support/axe';
import {
  createMemorialWithBirthdayToday,
  noonTimeZone,
  sendDueReminders,
} from '../support/reminders';

test.use({ timezoneId: noonTimeZone });

test('a saved reminder is mailed on its day, and the mail’s link turns it off', async ({
  page,
}) => {
  const session = await createVerifiedSession();
  const route = `/memorials/${(await createMemorialWithBirthdayToday(session)).id}/reminders`;
  const birthdayCheckbox = page.getByRole('checkbox', { name: 'Their birthday' });
  await openApp(page, route, session);
  await birthdayCheckbox.click();
  await pressButton(page, 'Save');
  await expect(page.getByText('We’ll email you on the day')).toBeVisible();

  await page.goto(await sendDueReminders(session.user.email));
  await expectNoAxeViolations(page);
  await pressButton(page, 'Stop reminders');
  await expect(page.getByRole('heading', { name: 'These reminders have stopped' })).toBeVisible();

  await openApp(page, route);
  await expect(birthdayCheckbox).not.toBeChecked();
});
