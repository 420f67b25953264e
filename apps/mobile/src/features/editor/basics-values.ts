/** The values and rules of the Basics form. */
import { z } from 'zod';

import { describeErrorCode } from '../../infrastructure/api/error-messages';
import type { Schemas } from '../../infrastructure/api/types';
import { createTextSchema } from '../../shared/validation';
import {
  convertToDateParts,
  convertToPartialDate,
  EMPTY_DATE_PARTS,
  parseDateParts,
  pastDatePartsSchema,
} from '../dates/date-parts';
import { isBefore } from '../dates/partial-date';
import { getLifeDates, type MemorialSummary } from '../memorials/memorial';

/** The unsaved change to the profile photo. */
export type PhotoChange = 'none' | 'remove' | { fileKey: string };

export const basicsSchema = z
  .object({
    photoChange: z.custom<PhotoChange>(),
    fullName: createTextSchema(120, 'Enter their name.'),
    birthDate: pastDatePartsSchema,
    passingDate: pastDatePartsSchema,
    visibility: z.enum(['private', 'public']),
  })
  .refine(
    (values) => {
      const birth = parseDateParts(values.birthDate);
      const passing = parseDateParts(values.passingDate);
      return 'error' in birth || 'error' in passing || !isBefore(passing, birth);
    },
    { path: ['passingDate'], message: describeErrorCode('passing_before_birth') },
  );

export type BasicsValues = z.infer<typeof basicsSchema>;

export function getBasicsValues(memorial: MemorialSummary | undefined): BasicsValues {
  const [birthDate = EMPTY_DATE_PARTS, passingDate = EMPTY_DATE_PARTS] = memorial
    ? getLifeDates(memorial).map(convertToDateParts)
    : [];
  return {
    photoChange: 'none',
    fullName: memorial?.fullName ?? '',
    birthDate,
    passingDate,
    visibility: memorial?.visibility ?? 'private',
  };
}

export function convertToMemorialFields(values: BasicsValues): Schemas['MemorialCreate'] {
  const birth = convertToPartialDate(values.birthDate);
  const passing = convertToPartialDate(values.passingDate);
  return {
    fullName: values.fullName,
    birthDate: birth.date,
    birthDatePrecision: birth.precision,
    birthDateApproximate: birth.approximate,
    passingDate: passing.date,
    passingDatePrecision: passing.precision,
    passingDateApproximate: passing.approximate,
    visibility: values.visibility,
  };
}
