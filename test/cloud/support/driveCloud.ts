import { dataUriFiles } from '@/dev/sync/dataUriFiles';
import { startDriveStandIn } from '@/dev/sync/driveStandIn/startDriveStandIn';
import { createDriveSyncStore } from '@/services/sync/drive/createDriveSyncStore';

/** Low, so that the simulation also compacts. */
export const MAX_SMALL_FILE_COUNT = 4;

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
      createDriveSyncStore({
        baseUrl: standIn.url,
        authorization,
        files,
        maxSmallFileCount: MAX_SMALL_FILE_COUNT,
      }),
    listFiles: (namePrefix) =>
      [...account.files.values()].filter(({ name }) => name.startsWith(namePrefix)),
    /** Runs `intercept` before the first matching request. It may return the response. */
    interceptOnce: (isMatch, intercept) => {
      standIn.interceptRequest = async (request) => {
        if (!isMatch(request)) return undefined;
        standIn.interceptRequest = null;
        return intercept();
      };
    },
    eraseData: () => account.files.clear(),
    setStorageFull: (isFull) => void (account.isStorageFull = isFull),
    close: standIn.close,
  };
}
