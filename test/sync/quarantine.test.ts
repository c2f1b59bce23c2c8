import { encodeWireRecord } from '@/models/wireRecord';
import { quarantinedRecords } from '@/services/database/schema/sync';
import {
  buildEntryVersion,
  buildPhotoVersion,
  buildProjectVersion,
} from '@/test/merge/versionBuilders';
import { editEntry, readTable } from '@/test/support/journalBuilders';

import {
  advanceDays,
  createSyncedPair,
  listVisibleNotes,
  syncDevices,
} from './support/syncDevices';

const otherProject = encodeWireRecord(buildProjectVersion());
const orphan = encodeWireRecord(
  buildEntryVersion({ projectId: otherProject.id, text: 'Steamed rib 4' }),
);

let cloud;
let phone;
let tablet;
let projectId;
let entryId;

beforeEach(async () => {
  ({ cloud, phone, tablet, projectId, entryId } = await createSyncedPair());
});

afterEach(() => jest.restoreAllMocks());

async function pullOnPhone(...records) {
  await cloud.pushRecords(records, '');
  await syncDevices(phone);
}

async function listQuarantinedIds() {
  return (await readTable(phone.database, quarantinedRecords)).map(({ id }) => id);
}

async function listCloudIds() {
  return (await cloud.pullSinceToken(null)).records.map(({ id }) => id);
}

test.each([
  ['an invalid record', { occurredAt: 'yesterday' }],
  ['a record of a newer format', { formatVersion: 2 }],
  ['a record of an unknown type', { type: 'voiceNote' }],
  ['a record without its parent', { projectId: otherProject.id }],
])('quarantines %s and merges the rest of the page', async (_, fields) => {
  const record = { ...encodeWireRecord(buildEntryVersion({ projectId })), ...fields };

  await pullOnPhone(record, encodeWireRecord(buildEntryVersion({ projectId, text: '25 Nm' })));

  expect(await listQuarantinedIds()).toEqual([record.id]);
  expect(await listVisibleNotes(phone)).toEqual(['25 Nm', 'Bolted the arm']);
});

test('does not push over a record of a newer format', async () => {
  await pullOnPhone({ formatVersion: 2, type: 'entry', id: entryId });
  const pushRecords = jest.spyOn(phone.syncStore, 'pushRecords');

  await editEntry(phone.database, entryId, { text: '25 Nm' });
  await syncDevices(phone);

  expect(pushRecords).not.toHaveBeenCalled();
});

test('merges a record that an earlier app version could not read', async () => {
  const record = encodeWireRecord(buildEntryVersion({ projectId, text: '25 Nm' }));
  const row = {
    type: record.type,
    id: record.id,
    payload: JSON.stringify(record),
    isInCloud: true,
  };
  await phone.database.runQuery((session) => session.insert(quarantinedRecords).values(row));

  await syncDevices(phone);

  expect(await listVisibleNotes(phone)).toContain('25 Nm');
});

test('merges an orphan when its parent arrives, however late', async () => {
  await pullOnPhone(orphan);
  advanceDays(60);

  await pullOnPhone(otherProject);

  expect(await listVisibleNotes(phone)).toContain('Steamed rib 4');
  expect(await listQuarantinedIds()).toEqual([]);
});

test('uploads a merged orphan that the cloud has lost', async () => {
  await pullOnPhone(orphan);
  cloud.eraseData();

  await pullOnPhone(otherProject);
  await syncDevices(tablet);

  expect(await listVisibleNotes(tablet)).toContain('Steamed rib 4');
});

test.each([
  [29, true],
  [30, false],
])('after %d days without its parent, an orphan exists: %s', async (dayCount, exists) => {
  await pullOnPhone(orphan);
  advanceDays(dayCount);

  await syncDevices(phone);

  expect((await listQuarantinedIds()).includes(orphan.id)).toBe(exists);
  expect((await listCloudIds()).includes(orphan.id)).toBe(exists);
});

test('never purges the descendants of an unreadable record', async () => {
  const photo = encodeWireRecord(buildPhotoVersion({ entryId: orphan.id }));
  await pullOnPhone(photo, orphan, { ...otherProject, formatVersion: 2 });
  advanceDays(90);

  await syncDevices(phone);

  expect(await listCloudIds()).toEqual(expect.arrayContaining([orphan.id, photo.id]));
});
