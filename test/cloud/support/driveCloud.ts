import { dataUriFiles } from '@/dev/sync/dataUriFiles';
import { startDriveStandIn } from '@/dev/sync/driveStandIn/startDriveStandIn';
import { createDriveSyncStore } from '@/services/sync/drive/createDriveSyncStore';

/** Issues a new token after each `clearToken`. */
export function createFakeAuthorization(accountId = 'maker') {
  const authorization = {
    accountId,
    state: 'available',
    clearedTokens: [],
    getAccessToken: async () => {
      const { state, accountId, clearedTokens } = authorization;
      if (state !== 'available') return { state };
      return { state, accessToken: `${accountId}:${clearedTokens.length}` };
    },
    clearToken: async (accessToken) => void authorization.clearedTokens.push(accessToken),
  };
  return authorization;
}

export async function createDriveCloud(options = {}) {
  const standIn = await startDriveStandIn(options);
  const account = standIn.getAccount('maker');
  return {
    standIn,
    account,
    createStore: (authorization = createFakeAuthorization(), files = dataUriFiles) =>
      createDriveSyncStore({ baseUrl: standIn.url, authorization, files }),
    eraseData: () => account.files.clear(),
    close: standIn.close,
  };
}
