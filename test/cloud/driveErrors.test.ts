import { dataUriFiles } from '@/dev/sync/dataUriFiles';
import { buildDriveError } from '@/dev/sync/driveStandIn/driveEndpoints';
import { createDriveAuthorization } from '@/platform/sync/createDriveAuthorization';
import { REQUEST_TIMEOUT_MS } from '@/services/sync/runWithTimeout';
import { buildFileUri } from '@/test/sync/support/testCloud';

import { createDriveCloud, createFakeAuthorization } from './support/driveCloud';
import { buildEntry, pullAllPages, readCloudNotes } from './support/storeCalls';

let cloud;
let authorization;
let store;
let token;

beforeEach(async () => {
  cloud = await createDriveCloud();
  authorization = createFakeAuthorization();
  store = cloud.createStore(authorization);
  ({ token } = await pullAllPages(store));
});

afterEach(async () => {
  jest.useRealTimers();
  await cloud.close();
});

const pushNote = () => store.pushRecords([buildEntry('Oiled the base')], token);

function respondWith(response) {
  cloud.standIn.interceptRequest = async () => response;
}

function expireFirstToken() {
  cloud.standIn.interceptRequest = async ({ accessToken }) =>
    accessToken === 'maker:0' ? buildDriveError(401, 'authError') : undefined;
}

describe('responses', () => {
  test.each([
    [429, 'rateLimitExceeded', 'rateLimited'],
    [403, 'rateLimitExceeded', 'rateLimited'],
    [403, 'userRateLimitExceeded', 'rateLimited'],
    [403, 'dailyLimitExceeded', 'rateLimited'],
    [403, 'storageQuotaExceeded', 'storageFull'],
    [403, 'domainPolicy', 'signedOut'],
    [403, 'insufficientPermissions', 'consentRequired'],
    [400, 'badRequest', 'refused'],
    [500, 'backendError', 'unreachable'],
    [503, 'backendError', 'unreachable'],
  ])('maps status %i with reason %s to %s', async (status, reason, code) => {
    respondWith(buildDriveError(status, reason));

    await expect(pushNote()).rejects.toMatchObject({ code });
  });

  test('reports Retry-After', async () => {
    respondWith({ ...buildDriveError(429, 'rateLimitExceeded'), headers: { 'Retry-After': '7' } });

    await expect(pushNote()).rejects.toMatchObject({ retryAfterMs: 7000 });
  });

  test.each([200, 502])('treats an HTML body with status %i as unreachable', async (status) => {
    respondWith({ status, body: Buffer.from('<html></html>') });

    await expect(pushNote()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('treats a closed connection as unreachable', async () => {
    const closingCloud = await createDriveCloud();
    closingCloud.standIn.interceptRequest = closingCloud.close;

    await expect(closingCloud.createStore().getAccountStatus()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('times out a request that gets no response', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    cloud.standIn.interceptRequest = () =>
      new Promise(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

    await expect(store.pullSinceToken(token)).rejects.toThrow('timed out');
  });

  test('does not skip a batch file whose download is truncated', async () => {
    await pushNote();
    cloud.interceptOnce(
      ({ url }) => url.searchParams.has('alt'),
      () => ({ status: 200, body: Buffer.from('{"formatVersion":1,') }),
    );

    await expect(store.pullSinceToken(token)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('does not store a photo whose download is truncated', async () => {
    const storeFile = jest.fn(async () => undefined);
    await store.uploadAsset('lamp', buildFileUri('lamp'));
    await store.pullSinceToken(token);
    cloud.interceptOnce(
      ({ url }) => url.searchParams.has('alt'),
      () => ({ status: 200, body: Buffer.from('la') }),
    );

    await expect(store.downloadAsset('lamp', storeFile)).rejects.toThrow('2 of 4 bytes');
    expect(storeFile).not.toHaveBeenCalled();
  });
});

describe('authorization', () => {
  test('clears an expired token and repeats the request', async () => {
    expireFirstToken();
    await pushNote();

    expect(authorization.clearedTokens).toEqual(['maker:0']);
    expect(await readCloudNotes(cloud)).toEqual(['Oiled the base']);
  });

  test('replaces a token that expired before the launch', async () => {
    expireFirstToken();

    expect(await cloud.createStore().getAccountStatus()).toEqual({
      state: 'available',
      accountId: 'maker',
    });
  });

  test('refreshes the token only once', async () => {
    respondWith(buildDriveError(401, 'authError'));

    await expect(pushNote()).rejects.toMatchObject({ code: 'signedOut' });
    expect(authorization.clearedTokens).toHaveLength(1);
  });

  test('requires consent after the user revokes access', async () => {
    expireFirstToken();
    authorization.state = 'consentRequired';

    await expect(pushNote()).rejects.toMatchObject({ code: 'consentRequired' });
  });

  test('uploads nothing when a refreshed token belongs to a different account', async () => {
    expireFirstToken();
    authorization.accountId = 'partner';

    await expect(pushNote()).rejects.toMatchObject({ code: 'signedOut' });
    expect(cloud.standIn.getAccount('partner').files.size).toBe(0);
  });

  test('reports an account change when a refreshed token belongs to a different account', async () => {
    const listener = jest.fn();
    store.subscribeToAccountChanges(listener);
    expireFirstToken();
    authorization.accountId = 'partner';

    await Promise.allSettled([pushNote()]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a different account, which has separate data', async () => {
    await pushNote();
    authorization.accountId = 'partner';

    expect(await store.getAccountStatus()).toEqual({ state: 'available', accountId: 'partner' });
    expect((await pullAllPages(store)).records).toEqual([]);
  });

  test('allows the consent screen only in requestConsent', async () => {
    const getAccessToken = jest.spyOn(authorization, 'getAccessToken');
    await store.getAccountStatus();
    await store.requestConsent();

    expect(getAccessToken.mock.calls).toEqual([[false], [true]]);
  });

  const createNativeStore = (result) =>
    cloud.createStore(createDriveAuthorization({ getAccessToken: async () => result }));

  test.each([
    [{ status: 'granted', accessToken: 'maker' }, 'available'],
    [{ status: 'consentRequired' }, 'consentRequired'],
    [{ status: 'signedOut' }, 'signedOut'],
  ])('maps the native result %j to the account state %s', async (result, state) => {
    expect(await createNativeStore(result).getAccountStatus()).toMatchObject({ state });
  });

  test.each(['unreachable', 'refused'])('throws the native failure %s', async (status) => {
    await expect(
      createNativeStore({ status, message: '' }).getAccountStatus(),
    ).rejects.toMatchObject({ code: status });
  });
});

test('deletes the temporary file of a photo that cannot be stored', async () => {
  const files = { ...dataUriFiles, deleteTemporaryFile: jest.fn() };
  const tablet = cloud.createStore(authorization, files);
  await store.uploadAsset('lamp', buildFileUri('lamp'));
  await pullAllPages(tablet);

  const download = tablet.downloadAsset('lamp', () => Promise.reject(new Error('Disk full')));

  await expect(download).rejects.toThrow('Disk full');
  expect(files.deleteTemporaryFile).toHaveBeenCalledWith(buildFileUri('lamp'));
});
