import { z } from 'zod';

import { collapseWhitespace, isWithinLength } from '@/utils/text';

// Each message key belongs to `locales/en/validation.json`.

/** A required single line, such as a name. */
export function createLineSchema(
  maxLength: number,
  requiredKey: string,
  tooLongKey: string,
): z.ZodString {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, requiredKey)
    .refine((text) => isWithinLength(text, maxLength), tooLongKey);
}

/** Text that may be empty and keeps its line breaks. */
export function createMultilineSchema(maxLength: number, tooLongKey: string): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), tooLongKey);
}
