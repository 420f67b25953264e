import { execFileSync } from 'node:child_process';

import { findServerPython, serverDirectory } from '../../scripts/commands';
import { createMemorial, findInMail } from './api';
import { serverEnvironment } from './environment';

/** A time zone in which it is about noon on today's UTC date, so that reminders are due. */
export const noonTimeZone = `Etc/GMT${(new Date().getUTCHours() - 12).toLocaleString('en', { signDisplay: 'always' })}`;

export function createMemorialWithBirthdayToday(session, fields = {}) {
  const today = new Date().toLocaleDateString('sv', { timeZone: noonTimeZone });
  // 1932 is a leap year.
  return createMemorial(session, { birthDate: today.replace(/^\d+/, '1932'), ...fields });
}

/** Runs the periodic job now, and returns the unsubscribe URL of the reminder to `email`. */
export function sendDueReminders(email) {
  const command = '-m celery --app dev.worker call run_periodic_job --args ["send_due_reminders"]';
  execFileSync(findServerPython(), command.split(' '), {
    cwd: serverDirectory,
    env: { ...process.env, ...serverEnvironment },
  });
  return findInMail(email, /http\S+\/unsubscribe\/\w+/);
}
