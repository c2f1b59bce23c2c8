import { millisecondsInDay } from 'date-fns/constants';
import { not } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { createMemorySyncStore } from '@/dev/sync/createMemorySyncStore';
import { entryConflicts } from '@/services/database/schema/records';
import { DEFAULT_DEVICE_STATE } from '@/services/deviceStatus';
import { listEntries } from '@/services/journal/entryQueries';
import { createSyncEngine } from '@/services/sync/createSyncEngine';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { createMemoryPhotoStorage } from '@/test/support/fakes/memoryPhotoStorage';
import { buildPhotos, insertEntry, insertProject } from '@/test/support/journalBuilders';

import { buildFileUri } from './testCloud';

/** The device gets its own copy of `store`, so that a spy on it affects no other device. */
export function createSyncDevice(store, database = createTestDatabase()) {
  const dependencies = {
    database,
    deviceStatus: createStore(() => DEFAULT_DEVICE_STATE),
    photoStorage: createMemoryPhotoStorage(),
    syncStore: { ...store },
  };
  return { ...dependencies, engine: createSyncEngine(dependencies) };
}

/** Syncs the devices in turn, and throws if one fails. */
export async function syncDevices(...devices) {
  for (const { engine } of devices) {
    await engine.syncNow();
    const { state, error } = engine.status.getState();
    if (state !== 'synced') throw error ?? new Error(`The sync ended in state ${state}`);
  }
}

export async function storePhotos({ photoStorage }, photoCount) {
  const photos = buildPhotos(photoCount);
  for (const { id } of photos) await photoStorage.copyPhoto(id, buildFileUri(id));
  return photos;
}

/** Returns two synced devices that hold one project with one entry. */
export async function createSyncedPair({ photoCount = 0, pageSize = 100 } = {}) {
  const cloud = createMemorySyncStore({ pageSize });
  const phone = createSyncDevice(cloud);
  const tablet = createSyncDevice(cloud);
  const { id: projectId } = await insertProject(phone.database);
  const photos = await storePhotos(phone, photoCount);
  const entry = await insertEntry(phone.database, { projectId, text: 'Bolted the arm', photos });
  await syncDevices(phone, tablet);
  return { cloud, phone, tablet, projectId, entryId: entry.id, photoIds: entry.photoIds };
}

export async function listVisibleNotes({ database }) {
  const entries = await listEntries(database, { limit: 1000 });
  return entries.map(({ preview }) => preview).sort();
}

export async function listConflictNotes({ database }) {
  const conflicts = await database.runQuery((session) =>
    session.select().from(entryConflicts).where(not(entryConflicts.deleted)),
  );
  return conflicts.map(({ bodyPlain }) => bodyPlain).sort();
}

/** Moves `Date.now` forward and holds it there until `jest.restoreAllMocks`. */
export function advanceDays(dayCount) {
  const now = Date.now() + dayCount * millisecondsInDay;
  jest.spyOn(Date, 'now').mockReturnValue(now);
}
