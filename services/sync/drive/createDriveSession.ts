import { z } from 'zod';

import { REQUEST_TIMEOUT_MS, runWithTimeout } from '@/services/sync/runWithTimeout';
import { SyncError, type SyncStore } from '@/services/sync/syncStore';
import { createEmitter } from '@/utils/createEmitter';

import type { AccessTokenResult, DriveAuthorization } from './driveAuthorization';
import { type DriveRequest, type DriveResponse, parseResponse, sendHttpRequest } from './driveHttp';

type AccountCalls = 'getAccountStatus' | 'requestConsent' | 'subscribeToAccountChanges';

export interface DriveSession extends Pick<SyncStore, AccountCalls> {
  /** Reaches only the account that `getAccountStatus` last reported. */
  sendRequest: (request: DriveRequest) => Promise<DriveResponse>;
}

interface Credentials {
  accessToken: string;
  accountId: string;
}

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

export function createDriveSession(
  baseUrl: string,
  authorization: DriveAuthorization,
): DriveSession {
  const accountChanges = createEmitter();
  let credentials: Credentials | null = null;

  function getAccessToken(): Promise<AccessTokenResult> {
    return runWithTimeout(REQUEST_TIMEOUT_MS, () => authorization.getAccessToken(false));
  }

  async function fetchCredentials(accessToken: string, canRefresh = true): Promise<Credentials> {
    const url = `${baseUrl}/drive/v3/about?fields=user(permissionId)`;
    const response = await sendHttpRequest({ method: 'GET', url }, accessToken);
    if (response.status === 401 && canRefresh) return refreshCredentials(accessToken);
    return { accessToken, accountId: parseResponse(aboutSchema, response).user.permissionId };
  }

  async function refreshCredentials(rejectedToken: string): Promise<Credentials> {
    await runWithTimeout(REQUEST_TIMEOUT_MS, () => authorization.clearToken(rejectedToken));
    const result = await getAccessToken();
    if (result.state === 'available') return fetchCredentials(result.accessToken, false);
    throw new SyncError(result.state, `The token refresh ended in state ${result.state}`);
  }

  return {
    getAccountStatus: async () => {
      const result = await getAccessToken();
      if (result.state !== 'available') return result;
      if (credentials?.accessToken !== result.accessToken) {
        credentials = await fetchCredentials(result.accessToken);
      }
      return { state: 'available', accountId: credentials.accountId };
    },
    requestConsent: async () => {
      await authorization.getAccessToken(true);
    },
    subscribeToAccountChanges: accountChanges.subscribe,
    sendRequest: async (request) => {
      if (!credentials) throw new Error('getAccountStatus must report an account before a request');
      const { accessToken, accountId } = credentials;
      const response = await sendHttpRequest(request, accessToken);
      if (response.status !== 401) return response;

      const refreshedCredentials = await refreshCredentials(accessToken);
      // The user must be asked before anything is exchanged with another account.
      if (refreshedCredentials.accountId !== accountId) {
        accountChanges.emit();
        throw new SyncError('signedOut', 'The refreshed token belongs to a different accountId');
      }
      credentials = refreshedCredentials;
      return sendHttpRequest(request, refreshedCredentials.accessToken);
    },
  };
}
