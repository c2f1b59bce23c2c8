import assert from 'node:assert/strict';

import { difference, isEqual, partition } from 'es-toolkit';
import fc from 'fast-check';

import { buildFileUri, type CloudFactory } from '@/test/sync/support/testCloud';

import { createSimulatedDevice, createWorld, runDeterministically } from './createWorld';
import { selectVisibleJournal } from './journalViews';
import { isDeletedByUser, runSteps } from './runSteps';
import { scenario } from './scenario';

export const CASE_COUNT = Number(process.env.SYNC_CASE_COUNT ?? 20);
export const SEED = Number(process.env.SYNC_SEED ?? 1);
const MAX_SYNC_ROUNDS = 8;

const createSyncSteps = (devices) =>
  devices.map((_, deviceIndex) => ({ action: 'sync', deviceIndex }));

async function seedJournal(world) {
  const actions = ['addProject', 'addStory', 'addObstacle', 'addEntry', 'toggleTag', 'addEntry'];
  await runSteps(
    world,
    actions.map((action) => ({ action, deviceIndex: 0, choice: 1 })),
  );
  await runSteps(world, createSyncSteps(world.devices));
}

const readSyncState = (device) => [
  device.selectRows('select token from sync_checkpoints'),
  device.selectRows('select photo_id, sync_state from photo_transfers'),
  device.selectRows('select * from sync_queue'),
  device.selectRows('select * from cloud_purge_queue'),
];

/** Adds a new device, which shows what the cloud holds, and syncs until a round changes nothing. */
async function syncUntilStable(world) {
  const { devices, cloud } = world;
  cloud.setStorageFull(false);
  devices.push(await createSimulatedDevice(cloud, devices.length));
  for (const { deviceStatus } of devices) deviceStatus.setState({ isOnline: true });

  for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUNDS; roundIndex += 1) {
    const previousStates = devices.map(readSyncState);
    await runSteps(world, createSyncSteps(devices));
    if (isEqual(devices.map(readSyncState), previousStates)) return;
  }
  throw new Error(`The devices still exchange changes after ${MAX_SYNC_ROUNDS} rounds`);
}

function readDeviceState(device) {
  const journal = selectVisibleJournal(device);
  const { state, queuedCount } = device.engine.status.getState();
  const fileUris = journal.photos.map(({ id }) => device.photoStorage.findPhotoUri(id, 'full'));
  return { journal, fileUris, state, queuedCount };
}

function assertConvergence({ devices }) {
  const expectedState = { ...readDeviceState(devices[0]), state: 'synced', queuedCount: 0 };
  for (const device of devices) assert.deepEqual(readDeviceState(device), expectedState);
}

function assertNothingLost(world) {
  const { journal, fileUris } = readDeviceState(world.devices[0]);
  const visibleEntryIds = journal.entries.map(({ id }) => id);
  const [deletedEntries, keptEntries] = partition(world.savedEntries, (entry) =>
    isDeletedByUser(world, entry),
  );
  const keptPhotoIds = difference(
    keptEntries.flatMap(({ photoIds }) => photoIds),
    [...world.deletedIds, ...deletedEntries.flatMap(({ photoIds }) => photoIds)],
  );

  const losses = {
    notes: world.lostNotes,
    entries: keptEntries.filter(({ entryId }) => !visibleEntryIds.includes(entryId)),
    photoIds: keptPhotoIds.filter((photoId) => !fileUris.includes(buildFileUri(photoId))),
  };
  assert.deepEqual(losses, { notes: [], entries: [], photoIds: [] });
}

async function runCase(cloud, steps) {
  const world = await createWorld(cloud);
  try {
    await runDeterministically(world, async () => {
      await seedJournal(world);
      await runSteps(world, steps);
      await syncUntilStable(world);
    });
  } finally {
    await cloud.close?.();
  }
  assertConvergence(world);
  assertNothingLost(world);
}

/** Rejects with a minimal scenario in which the devices diverge or lose data. */
export function runSyncSimulation(createCloud: CloudFactory) {
  const property = fc.asyncProperty(scenario, async (steps) => runCase(await createCloud(), steps));
  return fc.assert(property, { numRuns: CASE_COUNT, seed: SEED, unbiased: true });
}
