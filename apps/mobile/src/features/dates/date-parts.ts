/** A date as the user types it, and its conversion to a `PartialDate`. */
import dayjs from 'dayjs';
import { z } from 'zod';

import { describeErrorCode } from '../../infrastructure/api/error-messages';
import { normalizeDigits } from '../../shared/formatting/text';
import { isInFuture, type PartialDate } from './partial-date';

export interface DateParts {
  day: string;
  month: string;
  year: string;
  approximate: boolean;
}

export const EMPTY_DATE_PARTS: DateParts = { day: '', month: '', year: '', approximate: false };

function listMonthNames(locale?: string): string[] {
  const options = { month: 'long', timeZone: 'UTC', calendar: 'gregory' } as const;
  const format = new Intl.DateTimeFormat(locale, options);
  return Array.from({ length: 12 }, (_, index) => format.format(Date.UTC(2000, index, 15)));
}

const LOCAL_MONTH_NAMES = listMonthNames();
const ENGLISH_MONTH_NAMES = listMonthNames('en');

function normalizePart(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f.,\s]/g, '')
    .toLowerCase();
}

/** Returns 1 to 12 for a month's number or for an unambiguous start of its name. */
function parseMonth(typedMonth: string): number | undefined {
  const text = normalizePart(typedMonth);
  if (/^\d+$/.test(text)) return Number(text) >= 1 && Number(text) <= 12 ? Number(text) : undefined;
  for (const names of [LOCAL_MONTH_NAMES, ENGLISH_MONTH_NAMES]) {
    const normalizedNames = names.map(normalizePart);
    const matches = normalizedNames.filter((name) => name.startsWith(text));
    const index = normalizedNames.indexOf(matches.length === 1 ? String(matches[0]) : text);
    if (index >= 0) return index + 1;
  }
  return undefined;
}

/** Returns the full name of `typedMonth`, or `typedMonth` itself when it names no month. */
export function completeMonthName(typedMonth: string): string {
  return LOCAL_MONTH_NAMES[(parseMonth(typedMonth) ?? 0) - 1] ?? typedMonth;
}

export function parseDateParts(parts: DateParts): PartialDate | { error: string } {
  const year = normalizePart(parts.year);
  const day = normalizePart(parts.day).replace(/(\d)(st|nd|rd|th)$/, '$1');
  const hasMonth = normalizePart(parts.month) !== '';
  const month = hasMonth ? parseMonth(parts.month) : 1;

  if (!year) return { error: 'Enter at least the year.' };
  if (!/^[1-9]\d{3}$/.test(year)) return { error: 'Write the year in full, such as 1938.' };
  if (month === undefined) return { error: 'Write the month as its name, or from 1 to 12.' };
  if (day && !hasMonth) return { error: 'Add the month, or leave the day empty.' };

  const yearAndMonth = `${year}-${String(month).padStart(2, '0')}`;
  const dayCount = dayjs(`${yearAndMonth}-15`).daysInMonth();
  if (day && !(/^\d{1,2}$/.test(day) && Number(day) >= 1 && Number(day) <= dayCount)) {
    return { error: `The day must be from 1 to ${dayCount} in that month.` };
  }
  const monthOrYear = hasMonth ? 'month' : 'year';
  return {
    date: `${yearAndMonth}-${(day || '1').padStart(2, '0')}`,
    precision: day ? 'day' : monthOrYear,
    approximate: parts.approximate,
  };
}

/** Converts `parts` that `datePartsSchema` has accepted. */
export function convertToPartialDate(parts: DateParts): PartialDate {
  const result = parseDateParts(parts);
  if ('error' in result) throw new Error('parts were not validated with datePartsSchema.');
  return result;
}

export function convertToDateParts({ date, precision, approximate }: PartialDate): DateParts {
  return {
    day: precision === 'day' ? String(Number(date.slice(8))) : '',
    month: precision === 'year' ? '' : completeMonthName(date.slice(5, 7)),
    year: date.slice(0, 4),
    approximate,
  };
}

export const datePartsSchema = z
  .object({ day: z.string(), month: z.string(), year: z.string(), approximate: z.boolean() })
  .superRefine((parts, context) => {
    const result = parseDateParts(parts);
    if ('error' in result) context.addIssue({ code: 'custom', message: result.error });
  });

export const pastDatePartsSchema = datePartsSchema.refine((parts) => {
  const result = parseDateParts(parts);
  return 'error' in result || !isInFuture(result);
}, describeErrorCode('date_in_future'));
