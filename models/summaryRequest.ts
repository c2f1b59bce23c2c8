import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { storeProofSchema } from './purchases';
import { recordSchemas, timestampSchema } from './records';

// The contract between the app and server/.

export const SUMMARY_PATH = '/v1/summaries';

export const MAX_SUMMARY_TEXT_COUNT = 200;
/** Counts UTF-16 code units. Unlike graphemes, they put a bound on the size of a request. */
export const MAX_SUMMARY_INPUT_LENGTH = 30_000;

const textsSchema = z
  .array(z.string().min(1))
  .min(1)
  .max(MAX_SUMMARY_TEXT_COUNT)
  .superRefine((texts, context) => {
    if (sumBy(texts, (text) => text.length) > MAX_SUMMARY_INPUT_LENGTH) {
      context.addIssue({ code: 'too_big', origin: 'string', maximum: MAX_SUMMARY_INPUT_LENGTH });
    }
  });

export const summaryRequestSchema = z.object({
  targetType: recordSchemas.summary.shape.targetType,
  /** Note texts, oldest first. */
  texts: textsSchema,
  /** The provider that the user consented to. */
  providerName: z.string().min(1),
  proof: storeProofSchema,
});

export const summaryResponseSchema = z.object({
  text: z.string().min(1),
  generatedAt: timestampSchema,
});

export type SummaryRequest = z.infer<typeof summaryRequestSchema>;
export type SummaryResponse = z.infer<typeof summaryResponseSchema>;
export type SummaryTargetType = SummaryRequest['targetType'];

export interface CappedTexts {
  /** Oldest first. */
  texts: string[];
  /** Whether the limits excluded any text. */
  isPartial: boolean;
}

/** Keeps the latest text that fits one request. The oldest note that it keeps may lose its start. */
export function capNoteTexts(newestFirstTexts: readonly string[]): CappedTexts {
  const texts: string[] = [];
  let remainingLength = MAX_SUMMARY_INPUT_LENGTH;

  for (const text of newestFirstTexts.slice(0, MAX_SUMMARY_TEXT_COUNT)) {
    if (text.length > remainingLength) {
      // A cut inside a surrogate pair leaves its second half, which is not valid text.
      const suffix = text.slice(text.length - remainingLength).replace(/^[\uDC00-\uDFFF]/, '');
      return { texts: suffix ? [suffix, ...texts] : texts, isPartial: true };
    }
    texts.unshift(text);
    remainingLength -= text.length;
  }
  return { texts, isPartial: texts.length < newestFirstTexts.length };
}
