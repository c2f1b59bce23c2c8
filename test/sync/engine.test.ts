import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { storeDraft } from '@/services/journal/drafts';
import { mergeArchiveVersions } from '@/services/merge/mergeArchiveVersions';
import { QUEUE_DEBOUNCE_MS } from '@/services/sync/subscribeToSyncTriggers';
import { SyncError } from '@/services/sync/syncStore';
import { buildEntryVersion } from '@/test/merge/versionBuilders';
import { buildDraft, editEntry } from '@/test/support/journalBuilders';

import {
  createSyncDevice,
  createSyncedPair,
  listVisibleNotes,
  syncDevices,
} from './support/syncDevices';

let cloud;
let phone;
let tablet;
let projectId;
let entryId;
let pullSinceToken;
let pushRecords;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ cloud, phone, tablet, projectId, entryId } = await createSyncedPair());
  pullSinceToken = jest.spyOn(phone.syncStore, 'pullSinceToken');
  pushRecords = jest.spyOn(phone.syncStore, 'pushRecords');
});

afterEach(async () => {
  await phone.engine.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const getStatus = () => phone.engine.status.getState();
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const editNote = (text = '25 Nm') => editEntry(phone.database, entryId, { text });

async function startEngine() {
  phone.engine.start();
  await advanceTime();
  pullSinceToken.mockClear();
}

function insertEntries(entryCount) {
  const entries = range(entryCount).map(() => buildEntryVersion({ projectId }));
  return phone.database.runTransaction((transaction) => mergeArchiveVersions(transaction, entries));
}

describe('triggers', () => {
  test('syncs on start', async () => {
    await editNote();

    await startEngine();

    expect(pushRecords).toHaveBeenCalledTimes(1);
  });

  test.each(['isForeground', 'isOnline'])('syncs when %s becomes true', async (field) => {
    await startEngine();
    phone.deviceStatus.setState({ [field]: false });
    await advanceTime();

    phone.deviceStatus.setState({ [field]: true });
    await advanceTime();

    expect(pullSinceToken).toHaveBeenCalledTimes(1);
  });

  test('syncs once shortly after a burst of saves', async () => {
    await startEngine();

    await editNote('25 Nm');
    await editNote('30 Nm');
    await advanceTime(QUEUE_DEBOUNCE_MS);

    expect(pushRecords).toHaveBeenCalledTimes(1);
  });

  test('syncs a save at once when the app enters the background', async () => {
    await startEngine();
    await editNote();

    phone.deviceStatus.setState({ isForeground: false });
    await advanceTime();

    expect(pushRecords).toHaveBeenCalledTimes(1);
  });

  test('does not sync on a timer or for a draft', async () => {
    await startEngine();

    await storeDraft(phone.database, buildDraft({ projectId }));
    await advanceTime(millisecondsInDay);

    expect(pullSinceToken).not.toHaveBeenCalled();
  });

  test('does not sync after stop', async () => {
    await startEngine();
    await editNote();

    await phone.engine.stop();
    await advanceTime(millisecondsInDay);

    expect(pullSinceToken).not.toHaveBeenCalled();
  });
});

describe('status', () => {
  test('counts the queued changes while offline', async () => {
    await startEngine();
    phone.deviceStatus.setState({ isOnline: false });

    await insertEntries(3);
    await advanceTime();

    expect(getStatus()).toMatchObject({ state: 'offline', queuedCount: 3 });
  });

  test('keeps lastSyncedAt across a launch', async () => {
    const lastSyncedAt = Date.now();
    await advanceTime(millisecondsInHour);
    const { engine, deviceStatus } = createSyncDevice(cloud, phone.database);
    deviceStatus.setState({ isOnline: false });

    await engine.syncNow();

    expect(engine.status.getState()).toMatchObject({ lastSyncedAt });
  });

  test.each([
    ['signedOut', 'signedOut'],
    ['consentRequired', 'consentRequired'],
    ['unreachable', 'unreachable'],
    ['rateLimited', 'unreachable'],
    ['storageFull', 'storageFull'],
    ['refused', 'failed'],
  ])('reports the error %s as %s and keeps the queue', async (code, state) => {
    await editNote();
    pushRecords.mockRejectedValue(new SyncError(code, 'The push failed'));

    await phone.engine.syncNow();

    expect(getStatus()).toMatchObject({ state, queuedCount: 1, progress: null });
  });

  test('reports progress per batch of a push', async () => {
    await insertEntries(2600);
    const reports = [];
    phone.engine.status.subscribe(
      ({ progress }) => progress?.step === 'push' && reports.push(progress),
    );

    await syncDevices(phone);

    expect(reports).toMatchObject([
      { completedCount: 0, totalCount: 2600 },
      { completedCount: 2500, totalCount: 2600 },
    ]);
  });
});

describe('retries', () => {
  async function measureRetryDelays(randomValue) {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const times = [];
    pullSinceToken.mockImplementation(async () => {
      times.push(Date.now());
      throw new SyncError('unreachable', 'The pull failed');
    });
    phone.engine.start();
    await advanceTime(millisecondsInMinute);
    return times.slice(1).map((time, index) => time - times[index]);
  }

  test('doubles the delay after each failure', async () => {
    expect(await measureRetryDelays(0)).toEqual([5000, 10_000, 20_000]);
  });

  test('adds jitter to each delay', async () => {
    expect(await measureRetryDelays(0.5)).toEqual([7500, 15_000, 30_000]);
  });

  test('sends nothing until retry-after has passed, even on Sync now', async () => {
    pullSinceToken.mockRejectedValueOnce(
      new SyncError('rateLimited', 'Too many requests', { retryAfterMs: millisecondsInHour }),
    );
    await startEngine();

    await advanceTime(millisecondsInHour - 1);
    await phone.engine.syncNow();
    expect(pullSinceToken).not.toHaveBeenCalled();

    await advanceTime(millisecondsInMinute);
    expect(getStatus().state).toBe('synced');
  });
});

describe('interruptions', () => {
  test('keeps an edit queued that was made during a push', async () => {
    await editNote('25 Nm');
    pushRecords.mockImplementationOnce(async (records, token) => {
      await editNote('30 Nm');
      return cloud.pushRecords(records, token);
    });

    await syncDevices(phone, phone, tablet);

    expect(await listVisibleNotes(tablet)).toEqual(['30 Nm']);
  });

  test('does not repeat a push whose response was lost', async () => {
    await editNote();
    pushRecords.mockImplementationOnce(async (records, token) => {
      await cloud.pushRecords(records, token);
      throw new SyncError('unreachable', 'The response was lost');
    });
    await phone.engine.syncNow();

    await syncDevices(phone);

    expect(pushRecords).toHaveBeenCalledTimes(1);
  });

  test('resumes a pull after its last complete page', async () => {
    await insertEntries(150);
    await syncDevices(phone);
    const pullOnTablet = jest
      .spyOn(tablet.syncStore, 'pullSinceToken')
      .mockImplementationOnce(cloud.pullSinceToken)
      .mockRejectedValueOnce(new SyncError('unreachable', 'The pull failed'));
    await tablet.engine.syncNow();
    pullOnTablet.mockClear();

    await syncDevices(tablet);

    expect(pullOnTablet).toHaveBeenCalledTimes(1);
    expect(await listVisibleNotes(tablet)).toHaveLength(151);
  });

  test('keeps only the rejected records of a push queued', async () => {
    await insertEntries(3);
    pushRecords.mockImplementationOnce(async ([record], token) => ({
      token,
      rejectedRecords: [record],
    }));

    await phone.engine.syncNow();

    expect(getStatus()).toMatchObject({ state: 'failed', queuedCount: 1 });
  });
});
