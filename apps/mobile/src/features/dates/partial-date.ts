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

function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', calendar: 'gregory', ...options });
}

const FORMAT_BY_PRECISION = {
  day: createFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
  month: createFormat({ month: 'long', year: 'numeric' }),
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

export function formatPartialDate({ date, precision, approximate }: PartialDate): string {
  const text =
    precision === 'year'
      ? date.slice(0, 4)
      : FORMAT_BY_PRECISION[precision].format(new Date(`${date}T12:00:00Z`));
  return approximate ? `c. ${text}` : text;
}

/** Formats the YYYY-MM-DD `date` without its year. */
export function formatDayAndMonth(date: string): string {
  return createFormat({ day: 'numeric', month: 'long' }).format(new Date(`${date}T12:00:00Z`));
}
