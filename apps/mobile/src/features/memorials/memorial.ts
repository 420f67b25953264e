import type { Schemas } from '../../infrastructure/api/types';
import { formatPartialDate, type PartialDate } from '../dates/partial-date';

export type MemorialSummary = Schemas['MemorialSummary'];
export type MemorialListItem = Schemas['MemorialListItem'];
export type MemorialDetail = Schemas['MemorialDetail'];

export function canEditMemorial({ role }: Pick<MemorialDetail, 'role'>): boolean {
  return role === 'owner' || role === 'editor';
}

export function getLifeDates(
  memorial: MemorialSummary,
): [birth: PartialDate, passing: PartialDate] {
  return [
    {
      date: memorial.birthDate,
      precision: memorial.birthDatePrecision,
      approximate: memorial.birthDateApproximate,
    },
    {
      date: memorial.passingDate,
      precision: memorial.passingDatePrecision,
      approximate: memorial.passingDateApproximate,
    },
  ];
}

export function formatLifeDates(memorial: MemorialSummary): string {
  // No-break spaces keep each date on one line.
  return getLifeDates(memorial)
    .map((date) => formatPartialDate(date).replaceAll(' ', '\u00a0'))
    .join(' – ');
}

export function formatLifeYears(memorial: MemorialSummary): string {
  return getLifeDates(memorial)
    .map((date) => formatPartialDate({ ...date, precision: 'year' }))
    .join(' – ');
}
