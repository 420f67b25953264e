/** Calendar dates whose day, or day and month, may be unknown. They have no time zone. */
import type { Schemas } from '../../infrastructure/api/types';

export interface PartialDate {
  /** YYYY-MM-DD. The parts beyond `precision` are 01. */
  date: string;
  precision: Schemas['DatePrecision'];
  approximate: boolean;
}

const ISO_LENGTH_BY_PRECISION = { year: 4, month: 7, day: 10 };
const EARLIEST_TIME_ZONE_OFFSET_MS = 14 * 60 * 60 * 1000;
// The phones' formatters convert earlier dates to the Julian calendar, which shifts the day.
const FIRST_GREGORIAN_YEAR = 1583;

function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', calendar: 'gregory', ...options });
}

const OPTIONS_BY_PRECISION = {
  day: { day: 'numeric', month: 'long' },
  month: { month: 'long' },
} as const;
const FORMAT_BY_PRECISION = {
  day: createFormat({ ...OPTIONS_BY_PRECISION.day, year: 'numeric' }),
  month: createFormat({ ...OPTIONS_BY_PRECISION.month, year: 'numeric' }),
};

/** Compares at the lower precision of the two dates. */
export function isBefore(first: PartialDate, second: PartialDate): boolean {
  const length = Math.min(
    ISO_LENGTH_BY_PRECISION[first.precision],
    ISO_LENGTH_BY_PRECISION[second.precision],
  );
  return first.date.slice(0, length) < second.date.slice(0, length);
}

/** Whether the date has begun in no time zone. */
export function isInFuture(partialDate: PartialDate): boolean {
  const today = new Date(Date.now() + EARLIEST_TIME_ZONE_OFFSET_MS).toISOString().slice(0, 10);
  return isBefore({ date: today, precision: 'day', approximate: false }, partialDate);
}

export function formatPartialDate(partialDate: PartialDate): string {
  const text = formatExactDate(partialDate);
  return partialDate.approximate ? `c. ${text}` : text;
}

function formatExactDate({ date, precision }: PartialDate): string {
  const year = date.slice(0, 4);
  if (precision === 'year') return year;
  if (Number(year) < FIRST_GREGORIAN_YEAR) return `${formatWithoutYear(date, precision)} ${year}`;
  return FORMAT_BY_PRECISION[precision].format(new Date(`${date}T12:00:00Z`));
}

function formatWithoutYear(date: string, precision: 'day' | 'month'): string {
  const leapYearDate = new Date(`2000${date.slice(4)}T12:00:00Z`);
  return createFormat(OPTIONS_BY_PRECISION[precision]).format(leapYearDate);
}

/** Formats the YYYY-MM-DD `date` without its year. */
export function formatDayAndMonth(date: string): string {
  return formatWithoutYear(date, 'day');
}
