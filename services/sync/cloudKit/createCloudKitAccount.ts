import { REQUEST_TIMEOUT_MS, runWithTimeout } from '@/services/sync/runWithTimeout';
import { type AccountStatus, SyncError, type SyncStore } from '@/services/sync/syncStore';

import { unwrapResult } from './cloudKitErrors';
import type { CloudKitModule } from './cloudKitModule';

interface CloudKitAccount extends Pick<
  SyncStore,
  'getAccountStatus' | 'subscribeToAccountChanges'
> {
  /** Stops a call of many requests from continuing in an account that the user has not accepted. */
  assertSameAccount: () => void;
}

async function fetchAccountStatus(cloudKit: CloudKitModule): Promise<AccountStatus> {
  const status = unwrapResult(await cloudKit.getAccountStatus());
  if (status === 'unavailable') return { state: 'signedOut' };
  if (status === 'undetermined') {
    throw new SyncError('unreachable', 'CloudKit could not determine the account status');
  }
  return { state: 'available', accountId: unwrapResult(await cloudKit.getAccountId()) };
}

export function createCloudKitAccount(cloudKit: CloudKitModule): CloudKitAccount {
  let hasAccountChanged = false;

  return {
    getAccountStatus: () => {
      hasAccountChanged = false;
      return runWithTimeout(REQUEST_TIMEOUT_MS, () => fetchAccountStatus(cloudKit));
    },
    subscribeToAccountChanges: (listener) => {
      const subscription = cloudKit.addListener('onAccountChange', () => {
        hasAccountChanged = true;
        listener();
      });
      return () => subscription.remove();
    },
    assertSameAccount: () => {
      if (hasAccountChanged) {
        throw new SyncError('signedOut', 'The account changed after getAccountStatus');
      }
    },
  };
}
