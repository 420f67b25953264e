/** The form values and rules of a timeline event. */
import { z } from 'zod';

import type { Schemas } from '../../infrastructure/api/types';
import { createTextSchema } from '../../shared/validation';
import {
  convertToDateParts,
  convertToPartialDate,
  datePartsSchema,
  EMPTY_DATE_PARTS,
  parseDateParts,
  type DateParts,
} from '../dates/date-parts';
import { formatPartialDate, isBefore, type PartialDate } from '../dates/partial-date';
import { getLifeDates, type MemorialSummary } from '../memorials/memorial';

export type TimelineEvent = Schemas['TimelineEventResponse'];
export type EventFields = Required<Schemas['TimelineEventCreate']>;

export interface EventMove {
  eventId: string;
  /** The event to follow. Null moves the event to the start. */
  afterId: string | null;
}

export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 2000;

export const eventSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH, 'Say what happened, in a few words.'),
  date: datePartsSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

export type EventValues = z.infer<typeof eventSchema>;

export function getEventDraftKey(memorialId: string, eventId = 'new'): string {
  return `${memorialId}/timeline/${eventId}`;
}

function getEventDate({ date, datePrecision, approximate }: EventFields): PartialDate {
  return { date, precision: datePrecision, approximate };
}

export function formatEventDate(event: EventFields): string {
  return formatPartialDate(getEventDate(event));
}

export function getEventValues(event: TimelineEvent | undefined): EventValues {
  if (!event) return { title: '', date: EMPTY_DATE_PARTS, description: '' };
  const { title, description } = event;
  return { title, date: convertToDateParts(getEventDate(event)), description };
}

export function convertToEventFields(values: EventValues): EventFields {
  const { date, precision, approximate } = convertToPartialDate(values.date);
  return { ...values, date, datePrecision: precision, approximate };
}

/** Returns a warning when `dateParts` is a valid date outside the life span of `memorial`. */
export function getLifeSpanWarning(
  dateParts: DateParts,
  memorial: MemorialSummary,
): string | undefined {
  const date = parseDateParts(dateParts);
  if ('error' in date) return undefined;
  const [birth, passing] = getLifeDates(memorial);
  if (isBefore(date, birth)) {
    return `This is before they were born (${formatPartialDate(birth)}). You can still save it.`;
  }
  if (isBefore(passing, date)) {
    return `This is after they passed away (${formatPartialDate(passing)}). You can still save it.`;
  }
  return undefined;
}

export function applyEventMove(
  events: TimelineEvent[],
  { eventId, afterId }: EventMove,
): TimelineEvent[] {
  const movedEvents = events.filter(({ id }) => id === eventId);
  const otherEvents = events.filter(({ id }) => id !== eventId);
  const index = otherEvents.findIndex(({ id }) => id === afterId) + 1;
  return [...otherEvents.slice(0, index), ...movedEvents, ...otherEvents.slice(index)];
}
