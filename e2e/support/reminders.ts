import { createMemorial, findInMail } from './api';
import { runPeriodicJob } from './jobs';

/** A time zone in which it is about noon on today's UTC date, so that reminders are due. */
export const noonTimeZone = `Etc/GMT${(new Date().getUTCHours() - 12).toLocaleString('en', { signDisplay: 'always' })}`;

export function createMemorialWithBirthdayToday(session, fields = {}) {
  const today = new Date().toLocaleDateString('sv', { timeZone: noonTimeZone });
  // 1932 is a leap year.
  return createMemorial(session, { birthDate: today.replace(/^\d+/, '1932'), ...fields });
}

/** Runs the periodic job now, and returns the unsubscribe URL of the reminder to `email`. */
export function sendDueReminders(email) {
  runPeriodicJob('send_due_reminders');
  return findInMail(email, /http\S+\/unsubscribe\/\w+/);
}
