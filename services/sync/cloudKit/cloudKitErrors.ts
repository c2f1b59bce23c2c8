import { SyncError, type SyncErrorCode } from '@/services/sync/syncStore';

import type { CloudKitError, CloudKitResult } from './cloudKitModule';

const SYNC_ERROR_CODES: Partial<Record<string, SyncErrorCode>> = {
  notAuthenticated: 'signedOut',
  accountTemporarilyUnavailable: 'signedOut',
  managedAccountRestricted: 'signedOut',
  quotaExceeded: 'storageFull',
  requestRateLimited: 'rateLimited',
  zoneBusy: 'rateLimited',
  networkFailure: 'unreachable',
  networkUnavailable: 'unreachable',
  serverResponseLost: 'unreachable',
  serviceUnavailable: 'unreachable',
  // These end the sync. The pull of the next one creates the zone again.
  zoneNotFound: 'unreachable',
  userDeletedZone: 'unreachable',
  encryptedDataReset: 'unreachable',
};

export function convertError({ code, message, retryAfterSeconds = 0 }: CloudKitError): SyncError {
  return new SyncError(SYNC_ERROR_CODES[code] ?? 'refused', `CloudKit error ${code}: ${message}`, {
    retryAfterMs: retryAfterSeconds * 1000,
  });
}

export function hasErrorCode(result: CloudKitResult<unknown>, ...codes: string[]): boolean {
  return 'error' in result && codes.includes(result.error.code);
}

export function unwrapResult<Value>(result: CloudKitResult<Value>): Value {
  if ('error' in result) throw convertError(result.error);
  return result.value;
}
