import {
  MAX_SUMMARY_INPUT_LENGTH,
  MAX_SUMMARY_TEXT_COUNT,
  type SummaryRequest,
  summaryRequestSchema,
} from '@/models/summaryRequest';

import { HttpError } from './httpError';

export function parseSummaryRequest(body: unknown): SummaryRequest {
  const result = summaryRequestSchema.safeParse(body);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  if (issue?.code === 'too_big') {
    throw new HttpError(
      413,
      `texts exceeds ${MAX_SUMMARY_TEXT_COUNT} items or ${MAX_SUMMARY_INPUT_LENGTH} characters`,
    );
  }
  const fieldName = String(issue?.path[0] ?? 'body');
  throw new HttpError(fieldName === 'proof' ? 401 : 400, `${fieldName} is missing or malformed`);
}
