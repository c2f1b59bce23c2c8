import { range } from 'es-toolkit';

import { listRecentlyDeleted } from '@/services/deletion/listRecentlyDeleted';
import { runMaintenance } from '@/services/deletion/runMaintenance';
import { openEntryDraft } from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { findEntry } from '@/services/journal/entryQueries';
import { listProjects } from '@/services/journal/projectQueries';
import { deleteProject, restoreProject } from '@/services/journal/projects';
import { saveEntry } from '@/services/journal/saveEntry';
import {
  changeDraft,
  editEntry,
  insertEntry,
  insertStory,
  PRO_TIER,
} from '@/test/support/journalBuilders';

import {
  advanceDays,
  createSyncDevice,
  createSyncedPair,
  listConflictNotes,
  listVisibleNotes,
  storePhotos,
  syncDevices,
} from './support/syncDevices';

let cloud;
let phone;
let tablet;
let projectId;
let entryId;
let photoIds;

beforeEach(async () => {
  ({ cloud, phone, tablet, projectId, entryId, photoIds } = await createSyncedPair({
    photoCount: 2,
  }));
});

afterEach(() => jest.restoreAllMocks());

async function expectOnBothDevices(readValue, expected) {
  expect(await readValue(phone)).toEqual(expected);
  expect(await readValue(tablet)).toEqual(expected);
}

async function listPhotoFiles({ photoStorage }) {
  return (await photoStorage.listPhotoIds()).sort();
}

describe('edits', () => {
  test('shows the later of two offline notes and keeps the other on both devices', async () => {
    await editEntry(phone.database, entryId, { text: '25 Nm' });
    advanceDays(1);
    await editEntry(tablet.database, entryId, { text: 'use washers' });

    await syncDevices(phone, tablet, phone);

    await expectOnBothDevices(listVisibleNotes, ['use washers']);
    await expectOnBothDevices(listConflictNotes, ['25 Nm']);
  });

  test('creates no conflict when the other device only opens and saves the entry', async () => {
    await editEntry(phone.database, entryId, { text: '25 Nm' });
    advanceDays(1);
    await editEntry(tablet.database, entryId, {});

    await syncDevices(tablet, phone, tablet);

    await expectOnBothDevices(listVisibleNotes, ['25 Nm']);
    await expectOnBothDevices(listConflictNotes, []);
  });

  test('keeps a note that arrives while a draft is open', async () => {
    const draft = await openEntryDraft(tablet.database, entryId);
    await editEntry(phone.database, entryId, { text: '25 Nm' });
    await syncDevices(phone, tablet);

    await saveEntry(tablet.database, PRO_TIER, changeDraft(draft, { text: 'use washers' }));
    await syncDevices(tablet, phone);

    await expectOnBothDevices(listConflictNotes, ['25 Nm']);
  });
});

describe('story tags', () => {
  let finish;

  async function listTagNames({ database }) {
    return (await findEntry(database, entryId)).stories.map(({ name }) => name).sort();
  }

  beforeEach(async () => {
    const wiring = await insertStory(phone.database, { projectId, name: 'Wiring' });
    finish = await insertStory(tablet.database, { projectId, name: 'Finish' });
    await editEntry(phone.database, entryId, { storyIds: [wiring.id] });
    await editEntry(tablet.database, entryId, { storyIds: [finish.id] });
    await syncDevices(phone, tablet, phone);
  });

  test('merge as a union', async () => {
    await expectOnBothDevices(listTagNames, ['Finish', 'Wiring']);
  });

  test('stay removed', async () => {
    await editEntry(phone.database, entryId, { storyIds: [finish.id] });

    await syncDevices(phone, tablet, phone);

    await expectOnBothDevices(listTagNames, ['Finish']);
  });
});

describe('a project that the phone deleted', () => {
  async function purgeOnPhoneAfterDays(dayCount) {
    advanceDays(dayCount);
    await runMaintenance(phone);
    await syncDevices(phone);
  }

  async function reconnectWithNewEntryOnDay45() {
    const photos = await storePhotos(tablet, 1);
    await insertEntry(tablet.database, { projectId, text: 'Wired the switch', photos });
    await purgeOnPhoneAfterDays(30);
    advanceDays(15);
    await syncDevices(tablet, phone);
    return photos[0].id;
  }

  beforeEach(async () => {
    await deleteProject(phone.database, projectId);
    await syncDevices(phone);
  });

  test('leaves only a tombstone in the cloud after 30 days', async () => {
    await purgeOnPhoneAfterDays(30);

    expect((await cloud.pullSinceToken(null)).records).toMatchObject([
      { id: projectId, purged: true },
    ]);
    expect(await cloud.downloadAsset(photoIds[0], jest.fn())).toBe(false);
  });

  test('is gone from Projects on a device that reconnects on day 45 with a new entry', async () => {
    await reconnectWithNewEntryOnDay45();

    await expectOnBothDevices(({ database }) => listProjects(database), []);
  });

  test('has 30 days left on a device that reconnects on day 45', async () => {
    await reconnectWithNewEntryOnDay45();

    expect(await listRecentlyDeleted(tablet.database)).toMatchObject([
      { entryCount: 2, daysLeft: 30 },
    ]);
  });

  test('is not uploaded again by a device that reconnects on day 45', async () => {
    const newPhotoId = await reconnectWithNewEntryOnDay45();

    expect((await cloud.pullSinceToken(null)).records).toMatchObject([{ purged: true }]);
    expect(await cloud.downloadAsset(newPhotoId, jest.fn())).toBe(false);
  });

  test('returns to both devices with every entry and photo when restored on day 45', async () => {
    const newPhotoId = await reconnectWithNewEntryOnDay45();

    await restoreProject(tablet.database, PRO_TIER, projectId);
    await syncDevices(tablet, phone);

    await expectOnBothDevices(listVisibleNotes, ['Bolted the arm', 'Wired the switch']);
    await expectOnBothDevices(listPhotoFiles, [...photoIds, newPhotoId].sort());
  });

  test('returns when restored offline on day 29 and purged elsewhere on day 30', async () => {
    await syncDevices(tablet);
    advanceDays(29);
    await restoreProject(tablet.database, PRO_TIER, projectId);
    await purgeOnPhoneAfterDays(1);

    await syncDevices(tablet, phone);

    await expectOnBothDevices(listVisibleNotes, ['Bolted the arm']);
    await expectOnBothDevices(listPhotoFiles, [...photoIds].sort());
  });

  test('stays in the cloud when its restoration arrives before the cloud purge', async () => {
    await syncDevices(tablet);
    await restoreProject(tablet.database, PRO_TIER, projectId);
    await syncDevices(tablet);
    const deleteTombstones = jest.spyOn(phone.syncStore, 'deleteTombstones');

    await purgeOnPhoneAfterDays(30);

    expect(deleteTombstones).not.toHaveBeenCalled();
    expect(await listVisibleNotes(phone)).toEqual(['Bolted the arm']);
  });
});

test('keeps an entry deleted when the other device deletes its project and taps Undo', async () => {
  await deleteEntry(phone.database, entryId);
  advanceDays(1);
  await deleteProject(tablet.database, projectId);
  await restoreProject(tablet.database, PRO_TIER, projectId);

  await syncDevices(phone, tablet, phone);

  await expectOnBothDevices(
    ({ database }) => listProjects(database),
    [expect.objectContaining({ id: projectId, entryCount: 0 })],
  );
});

test('keeps the photos of a draft that is saved after its entry was purged', async () => {
  const draft = await openEntryDraft(phone.database, entryId);
  await deleteEntry(phone.database, entryId);
  advanceDays(30);
  await runMaintenance(phone);
  const savedId = await saveEntry(phone.database, PRO_TIER, changeDraft(draft, { text: '25 Nm' }));
  advanceDays(1);
  await editEntry(tablet.database, entryId, { photos: [...draft.content.photos].reverse() });

  await syncDevices(tablet, phone, tablet);

  await expectOnBothDevices(
    async ({ database }) => (await findEntry(database, savedId)).photoIds,
    [...photoIds].reverse(),
  );
});

test('keeps 20 entries and uploads them again after the cloud is emptied', async () => {
  for (const index of range(19))
    await insertEntry(phone.database, { projectId, text: `Coat ${index}` });
  await syncDevices(phone);
  const newDevice = createSyncDevice(cloud);

  cloud.eraseData();
  await syncDevices(phone, newDevice);

  expect(await listVisibleNotes(phone)).toHaveLength(20);
  expect(await listVisibleNotes(newDevice)).toHaveLength(20);
  expect(await listPhotoFiles(newDevice)).toHaveLength(2);
});

test('reports synced only after all 149 photos have reached a new device', async () => {
  for (const index of range(21)) {
    await insertEntry(phone.database, {
      projectId,
      text: `Coat ${index}`,
      photos: await storePhotos(phone, 7),
    });
  }
  await syncDevices(phone);
  const newDevice = createSyncDevice(cloud);
  const events = [];
  newDevice.photoStorage.subscribe(() => events.push('photo'));
  newDevice.engine.status.subscribe(({ state }) => state === 'synced' && events.push(state));

  await syncDevices(newDevice);

  expect(events).toEqual([...Array(149).fill('photo'), 'synced']);
});
