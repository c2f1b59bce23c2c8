import { millisecondsInMinute } from 'date-fns/constants';

import { describeSyncStatus } from '@/hooks/sync/describeSyncStatus';
import { en } from '@/locales/en';
import { createStatusStore } from '@/services/sync/syncStatus';

const NOW = Date.UTC(2026, 0, 20);

function describeStatus(fields, cloudId = 'iCloud') {
  const status = { ...createStatusStore().getState(), lastSyncedAt: NOW, ...fields };
  return describeSyncStatus(status, en.sync.clouds[cloudId], NOW);
}

test.each([
  [-5, 'Last synced just now'],
  [0.5, 'Last synced just now'],
  [1, 'Last synced 1 minute ago'],
  [59, 'Last synced 59 minutes ago'],
  [60, 'Last synced 1 hour ago'],
  [3 * 24 * 60, 'Last synced 3 days ago'],
])('describes a sync %d minutes ago as "%s"', (minuteCount, expectedSummary) => {
  const lastSyncedAt = NOW - minuteCount * millisecondsInMinute;

  expect(describeStatus({ state: 'synced', lastSyncedAt }).summary).toBe(expectedSummary);
});

test.each([
  ['pull', 0, null, 'Checking for changes…'],
  ['pull', 250, null, 'Received 250 changes…'],
  ['push', 20, 400, 'Sending changes, 20 of 400'],
  ['photos', 3, 149, 'Syncing photos, 3 of 149'],
])('describes the %s step at %d', (step, completedCount, totalCount, expectedSummary) => {
  const progress = { step, completedCount, totalCount };

  expect(describeStatus({ state: 'syncing', progress }).summary).toBe(expectedSummary);
});

test.each(['signedOut', 'unreachable', 'accountDeclined'])('says sync is off when %s', (state) => {
  expect(describeStatus({ state }).title).toBe('Sync off — data stays on this device');
});

test('counts the queued changes while offline', () => {
  expect(describeStatus({ state: 'offline', queuedCount: 3 })).toMatchObject({
    title: 'Offline',
    summary: '3 changes will sync when you reconnect',
  });
});

test('promises no sync to an offline device that has never synced', () => {
  const { summary } = describeStatus({ state: 'offline', queuedCount: 1, lastSyncedAt: null });

  expect(summary).toBe('1 change is saved on this device');
});

test('counts the photos that another device has yet to upload', () => {
  const { summary } = describeStatus({ state: 'synced', awaitedPhotoCount: 2 });

  expect(summary).toBe('Waiting for 2 photos from another device');
});

test('names a full device as the cause of a failure', () => {
  const { message } = describeStatus({ state: 'failed', error: new Error('ENOSPC') });

  expect(message).toMatch(/^Your device is out of space/);
});

test.each([
  ['iCloud', /Google|Drive/],
  ['drive', /iCloud|Apple/],
])('never names the other platform for %s', (cloudId, otherPlatformPattern) => {
  // Only Google has a consent screen.
  const states = Object.keys(en.sync.states).filter((state) => state !== 'consentRequired');
  const descriptions = states.map((state) => describeStatus({ state }, cloudId));

  expect(JSON.stringify(descriptions)).not.toMatch(otherPlatformPattern);
});
