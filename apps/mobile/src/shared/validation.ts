import { z } from 'zod';

import { countCharacters, formatCount } from './formatting/text';

/** Text of at most `maxLength` code points. With `requiredMessage`, it must not be blank. */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return z.string().superRefine((text, context) => {
    const excessCount = countCharacters(text) - maxLength;
    if (requiredMessage && !text.trim()) {
      context.addIssue(requiredMessage);
    } else if (excessCount > 0) {
      context.addIssue(`This is ${formatCount(excessCount, 'character')} too long.`);
    }
  });
}

/** The server decides whether an address is valid. */
export const emailSchema = z.string().trim().min(1, 'Enter an email address.');
