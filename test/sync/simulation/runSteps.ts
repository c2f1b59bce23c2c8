import { differenceBy } from 'es-toolkit';

import { SyncError } from '@/services/sync/syncStore';

import { selectHeldNotes } from './journalViews';
import { USER_ACTIONS } from './userActions';

const STORE_CALLS = [
  'pullSinceToken',
  'pushRecords',
  'deleteTombstones',
  'deleteAssets',
  'uploadAsset',
  'downloadAsset',
];
const PURGE_ACTIONS = ['purgeItem', 'runMaintenance'];

/** Runs `steps` just before one store call, then optionally loses its request or its response. */
async function interruptCall(world, { steps, lostMessage }, callStore) {
  await runSteps(world, steps);
  if (lostMessage === 'request') throw new SyncError('unreachable', 'The request was lost');
  const result = await callStore();
  if (lostMessage === 'response') throw new SyncError('unreachable', 'The response was lost');
  return result;
}

async function syncDevice(world, device, interruption) {
  if (device.isSyncing) return;
  const originalStore = { ...device.syncStore };
  let callCount = 0;
  for (const name of STORE_CALLS) {
    device.syncStore[name] = (...parameters) => {
      const callStore = () => originalStore[name](...parameters);
      return callCount++ === interruption?.callIndex
        ? interruptCall(world, interruption, callStore)
        : callStore();
    };
  }

  device.isSyncing = true;
  await device.engine.syncNow();
  device.isSyncing = false;
  Object.assign(device.syncStore, originalStore);

  const { error } = device.engine.status.getState();
  if (error && !(error instanceof SyncError)) throw error;
}

export function isDeletedByUser(world, { entryId, projectId }) {
  return world.deletedIds.has(entryId) || world.deletedIds.has(projectId);
}

/** A note may leave a device only when a user replaced it, or by the purge of a user's deletion. */
function recordLostNotes(world, device, action) {
  const heldNotes = selectHeldNotes(device);
  const lostNotes = differenceBy(device.heldNotes, heldNotes, ({ text }) => text)
    .filter(({ text }) => !world.replacedNotes.has(text))
    .filter((note) => !(PURGE_ACTIONS.includes(action) && isDeletedByUser(world, note)));
  world.lostNotes.push(...lostNotes);
  device.heldNotes = heldNotes;
}

export async function runSteps(world, steps) {
  const previousDevice = world.activeDevice;
  for (const { action, deviceIndex, choice = 0, elapsedMs = 1, interruption } of steps) {
    const device = world.devices[deviceIndex];
    world.activeDevice = device;
    world.now += elapsedMs;
    if (action === 'sync') await syncDevice(world, device, interruption);
    else await USER_ACTIONS[action]({ world, device, choice });
    recordLostNotes(world, device, action);
  }
  world.activeDevice = previousDevice;
}
