import { millisecondsInHour } from 'date-fns/constants';

import { editEntry, insertEntry, insertProject } from '@/test/support/journalBuilders';

import {
  createSyncDevice,
  createSyncedPair,
  listVisibleNotes,
  syncDevices,
} from './support/syncDevices';

const OTHER_ACCOUNT = { state: 'available', accountId: 'other' };

let cloud;
let phone;
let entryId;
let pullSinceToken;
let pushRecords;

const getStatus = () => phone.engine.status.getState();
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  jest.useFakeTimers();
  ({ cloud, phone, entryId } = await createSyncedPair());
  phone.engine.start();
  await advanceTime();
  pullSinceToken = jest.spyOn(phone.syncStore, 'pullSinceToken');
  pushRecords = jest.spyOn(phone.syncStore, 'pushRecords');
});

afterEach(async () => {
  await phone.engine.stop();
  jest.useRealTimers();
});

async function switchAccount() {
  cloud.setAccountStatus(OTHER_ACCOUNT);
  await advanceTime();
}

test('syncs after consent is given', async () => {
  cloud.setAccountStatus({ state: 'consentRequired' });
  await phone.engine.syncNow();
  expect(getStatus().state).toBe('consentRequired');

  await phone.engine.requestConsent();
  await advanceTime();

  expect(getStatus().state).toBe('synced');
});

test('exchanges nothing with a different account before the answer', async () => {
  await switchAccount();
  await editEntry(phone.database, entryId, { text: '25 Nm' });
  await advanceTime(millisecondsInHour);

  expect(getStatus().state).toBe('differentAccount');
  expect(pullSinceToken).not.toHaveBeenCalled();
  expect(pushRecords).not.toHaveBeenCalled();
});

test('uploads the whole journal to an accepted account', async () => {
  await switchAccount();
  const newDevice = createSyncDevice(cloud);

  await phone.engine.answerAccountQuestion('accept');
  await advanceTime();
  await syncDevices(newDevice);

  expect(await listVisibleNotes(newDevice)).toEqual(['Bolted the arm']);
});

test('does not ask again in the next launch about a declined account', async () => {
  await switchAccount();
  await phone.engine.answerAccountQuestion('decline');
  const { engine } = createSyncDevice(cloud, phone.database);

  await engine.syncNow();

  expect(engine.status.getState().state).toBe('accountDeclined');
});

test('discards a page that was pulled during an account change', async () => {
  pullSinceToken.mockImplementationOnce(async () => {
    cloud.setAccountStatus(OTHER_ACCOUNT);
    const otherDevice = createSyncDevice(cloud);
    const otherProject = await insertProject(otherDevice.database);
    await insertEntry(otherDevice.database, { projectId: otherProject.id });
    await syncDevices(otherDevice);
    return cloud.pullSinceToken(null);
  });

  await phone.engine.syncNow();

  expect(getStatus().state).toBe('differentAccount');
  expect(await listVisibleNotes(phone)).toEqual(['Bolted the arm']);
});
