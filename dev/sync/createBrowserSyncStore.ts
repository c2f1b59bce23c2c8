import { delay, once } from 'es-toolkit';

import { type DevOptions, devOptions } from '@/dev/devOptions';
import type { ScenarioName } from '@/dev/scenarios';
import { createDriveSyncStore } from '@/services/sync/drive/createDriveSyncStore';
import { SyncError, type SyncErrorCode, type SyncStore } from '@/services/sync/syncStore';

import { createBrowserAuthorization } from './createBrowserAuthorization';
import { dataUriFiles } from './dataUriFiles';
import { STAND_IN_URL_PATH } from './standInUrlPath';

const SLOW_LATENCY_MS = 3000;

type ErrorCodes = Partial<Record<DevOptions['cloud'], SyncErrorCode>>;

const READ_ERRORS: ErrorCodes = { unreachable: 'unreachable' };
const WRITE_ERRORS: ErrorCodes = { ...READ_ERRORS, full: 'storageFull' };
const DOWNLOAD_ERRORS: ErrorCodes = { ...READ_ERRORS, refusingPhotos: 'refused' };
const UPLOAD_ERRORS: ErrorCodes = { ...WRITE_ERRORS, refusingPhotos: 'refused' };

/** The real Drive adapter over the stand-in. The `cloud` dev option affects only this device. */
export function createBrowserSyncStore(scenarioName: ScenarioName): SyncStore {
  const authorization = createBrowserAuthorization(scenarioName);
  const getDriveStore = once(async () => {
    const baseUrl = await (await fetch(STAND_IN_URL_PATH)).text();
    return createDriveSyncStore({ baseUrl, authorization, files: dataUriFiles });
  });

  async function callStore<Result>(
    errorCodes: ErrorCodes,
    call: (store: SyncStore) => Promise<Result>,
  ): Promise<Result> {
    const { cloud } = devOptions.getState();
    const errorCode = errorCodes[cloud];
    if (errorCode) throw new SyncError(errorCode, `The dev option cloud is "${cloud}"`);
    if (cloud === 'slow') await delay(SLOW_LATENCY_MS);
    return call(await getDriveStore());
  }

  return {
    getAccountStatus: () => callStore({}, (store) => store.getAccountStatus()),
    requestConsent: () => callStore({}, (store) => store.requestConsent()),
    subscribeToAccountChanges: (listener) =>
      devOptions.subscribe(({ cloud }, previous) => {
        if (cloud !== previous.cloud) listener();
      }),
    pullSinceToken: (token) => callStore(READ_ERRORS, (store) => store.pullSinceToken(token)),
    pushRecords: (records, token) =>
      callStore(WRITE_ERRORS, (store) => store.pushRecords(records, token)),
    deleteTombstones: (keys) => callStore(WRITE_ERRORS, (store) => store.deleteTombstones(keys)),
    deleteAssets: (photoIds) => callStore(READ_ERRORS, (store) => store.deleteAssets(photoIds)),
    uploadAsset: (photoId, fileUri) =>
      callStore(UPLOAD_ERRORS, (store) => store.uploadAsset(photoId, fileUri)),
    downloadAsset: (photoId, storeFile) =>
      callStore(DOWNLOAD_ERRORS, (store) => store.downloadAsset(photoId, storeFile)),
  };
}
