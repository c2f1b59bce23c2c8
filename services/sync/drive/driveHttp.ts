import { z } from 'zod';

import {
  REQUEST_TIMEOUT_MS,
  runWithTimeout,
  TRANSFER_TIMEOUT_MS,
} from '@/services/sync/runWithTimeout';
import { SyncError, type SyncErrorCode } from '@/services/sync/syncStore';
import type { Bytes } from '@/services/sync/transferFiles';
import { parseJson } from '@/utils/parseJson';

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  content?: { mimeType: string; bytes: Bytes };
  /** Selects the longer timeout. */
  isTransfer?: boolean;
}

export interface DriveResponse {
  status: number;
  headers: Headers;
  body: Bytes;
}

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const ERROR_CODES_BY_REASON: Partial<Record<string, SyncErrorCode>> = {
  rateLimitExceeded: 'rateLimited',
  userRateLimitExceeded: 'rateLimited',
  dailyLimitExceeded: 'rateLimited',
  storageQuotaExceeded: 'storageFull',
  domainPolicy: 'signedOut',
  insufficientPermissions: 'consentRequired',
};

/** Resolves with a response of any status. The timeout also covers reading its body. */
export function sendHttpRequest(
  { method, url, content, isTransfer }: DriveRequest,
  accessToken: string,
): Promise<DriveResponse> {
  const headers = {
    Authorization: `Bearer ${accessToken}`,
    // Android's HTTP cache would otherwise keep notes and photos on disk after their purge.
    'Cache-Control': 'no-store',
    ...(content && { 'Content-Type': content.mimeType }),
  };
  return runWithTimeout(isTransfer ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS, async (signal) => {
    try {
      const response = await fetch(url, { method, headers, body: content?.bytes, signal });
      const body = new Uint8Array(await response.arrayBuffer());
      return { status: response.status, headers: response.headers, body };
    } catch (cause) {
      throw new SyncError('unreachable', `A ${method} request to Drive failed`, { cause });
    }
  });
}

function getSyncErrorCode(status: number, reason: string): SyncErrorCode {
  if (status === 401) return 'signedOut';
  if (status === 429) return 'rateLimited';
  if (status === 408 || status >= 500) return 'unreachable';
  return ERROR_CODES_BY_REASON[reason] ?? 'refused';
}

export function assertSuccess({ status, headers, body }: DriveResponse): void {
  if (status >= 200 && status < 300) return;
  const errorBody = parseJson(errorBodySchema, new TextDecoder().decode(body));
  const reason = errorBody?.error.errors[0]?.reason ?? 'unknown';
  throw new SyncError(
    getSyncErrorCode(status, reason),
    `Drive responded with status ${status} and reason ${reason}`,
    { retryAfterMs: (Number(headers.get('Retry-After')) || 0) * 1000 },
  );
}

export function parseResponse<Value>(schema: z.ZodType<Value>, response: DriveResponse): Value {
  assertSuccess(response);
  const value = parseJson(schema, new TextDecoder().decode(response.body));
  if (value === null) throw new SyncError('unreachable', 'The Drive response body is invalid');
  return value;
}
