import { range } from 'es-toolkit';

import { insertProject } from '@/test/support/journalBuilders';
import { createSyncDevice, syncDevices } from '@/test/sync/support/syncDevices';
import { buildFileUri } from '@/test/sync/support/testCloud';

import { createDriveCloud } from './support/driveCloud';
import { buildEntry, pullAllPages } from './support/storeCalls';

let cloud;
let phone;
let tablet;
let token;

beforeEach(async () => {
  cloud = await createDriveCloud();
  [phone, tablet] = [cloud.createStore(), cloud.createStore()];
  ({ token } = await pullAllPages(phone));
  await pullAllPages(tablet);
});

afterEach(() => cloud.close());

describe('requests', () => {
  test('a sync with no changes makes one request', async () => {
    const device = createSyncDevice(phone);
    await insertProject(device.database);
    await syncDevices(device);
    cloud.standIn.requestCount = 0;
    await syncDevices(device);

    expect(cloud.standIn.requestCount).toBe(1);
  });

  test('photo uploads share one listing', async () => {
    cloud.standIn.requestCount = 0;
    await Promise.all(['a', 'b', 'c'].map((id) => phone.uploadAsset(id, buildFileUri(id))));

    expect(cloud.standIn.requestCount).toBe(4);
  });

  test('splits batches by bytes, not characters', async () => {
    await phone.pushRecords(
      range(2).map(() => buildEntry('木'.repeat(100_000))),
      token,
    );

    expect(cloud.listFiles('batch-')).toHaveLength(2);
  });

  test('uploads a file above the multipart limit', async () => {
    const bytes = Buffer.alloc(6_000_000, Buffer.from(range(256)));
    const store = cloud.createStore(undefined, { readFile: async () => bytes });
    await pullAllPages(store);
    await store.uploadAsset('panorama', 'file:///panorama.jpg');

    expect(cloud.listFiles('panorama')[0].content.equals(bytes)).toBe(true);
  });
});

describe('resync', () => {
  test('is required when a wipe has so far deleted only a batch file', async () => {
    const result = await phone.pushRecords([buildEntry()], token);
    cloud.account.files.delete(cloud.listFiles('batch-')[0].id);

    expect((await pullAllPages(phone, result.token)).isResyncRequired).toBe(true);
  });

  test('is required when another device has refilled a wiped store', async () => {
    cloud.eraseData();
    await tablet.pushRecords([buildEntry()], (await pullAllPages(tablet)).token);

    expect((await pullAllPages(phone, token)).isResyncRequired).toBe(true);
  });

  test('is required once a storage that was too full for a store id has space', async () => {
    cloud.eraseData();
    cloud.setStorageFull(true);
    const page = await pullAllPages(phone);
    cloud.setStorageFull(false);

    expect((await pullAllPages(phone, page.token)).isResyncRequired).toBe(true);
  });

  test('is required for an invalid token', async () => {
    expect((await pullAllPages(phone, 'YnBsaXN0')).isResyncRequired).toBe(true);
  });
});
