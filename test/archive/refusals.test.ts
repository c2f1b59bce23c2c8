import { readFileSync } from 'node:fs';

import { v4 as generateUuid } from 'uuid';

import {
  MAX_ARCHIVE_BYTES,
  MAX_FILE_COUNT,
  MAX_JOURNAL_BYTES,
  MAX_PHOTO_BYTES,
} from '@/models/archive/archiveLayout';
import { parseJournal } from '@/models/archive/journalFile';

import {
  createDevice,
  createDeviceWithJournal,
  dumpJournal,
  exportFiles,
  writeFile,
  zipFiles,
} from './support/archiveDevices';
import { runRestore } from './support/archiveTasks';

let files;
beforeAll(async () => {
  files = await exportFiles(await createDeviceWithJournal());
});

async function readZipBytes() {
  return readFileSync((await zipFiles(files, { level: 0 })).uri);
}

function zipWithJournal(getChanges) {
  const journal = JSON.parse(files['journal.json']);
  return zipFiles({
    ...files,
    'journal.json': JSON.stringify({ ...journal, ...getChanges(journal) }),
  });
}

function zipWithLastRecord(changes) {
  return zipWithJournal(({ records }) => ({
    records: [...records.slice(0, -1), { ...records.at(-1), ...changes }],
  }));
}

async function zipWithCorruptPhoto() {
  const bytes = await readZipBytes();
  const photoPath = Object.keys(files).findLast((path) => path.endsWith('.jpg'));
  bytes[bytes.indexOf(files[photoPath])] ^= 1;
  return writeFile(bytes);
}

test.each([
  [
    'a truncated archive',
    'damaged',
    async () => writeFile((await readZipBytes()).subarray(0, -2000)),
  ],
  ['an empty file', 'damaged', () => writeFile('')],
  ['a photo with a wrong checksum', 'damaged', zipWithCorruptPhoto],
  ['a PDF', 'foreignFile', () => writeFile('%PDF-1.7')],
  ['a ZIP without a journal', 'foreignFile', () => zipFiles({ 'notes.txt': 'Notes' })],
  [
    'the journal.json of another app',
    'foreignFile',
    () => zipFiles({ 'journal.json': '{"entries":[]}' }),
  ],
  ['an archive with a password', 'encrypted', () => zipFiles(files, { password: 'walnut' })],
  [
    'two exports in one ZIP',
    'multipleJournals',
    () => zipFiles({ ...files, 'old/journal.json': '{}' }),
  ],
  [
    'a newer archive format',
    'newerFormat',
    () => zipWithJournal(() => ({ formatVersion: 2, records: {} })),
  ],
  ['a newer record format', 'newerFormat', () => zipWithLastRecord({ formatVersion: 2 })],
  ['malformed JSON', 'invalidJournal', () => zipFiles({ 'journal.json': '{"format":' })],
  ['an invalid record', 'invalidJournal', () => zipWithLastRecord({ width: 'wide' })],
  [
    'a record without its parent',
    'invalidJournal',
    () => zipWithLastRecord({ entryId: generateUuid() }),
  ],
  ['a parent path', 'unsafePath', () => zipFiles({ ...files, 'photos/../../notes.txt': 'Notes' })],
  [
    'a parent path with backslashes',
    'unsafePath',
    () => zipFiles({ ...files, '..\\notes.txt': 'Notes' }),
  ],
  ['an absolute path', 'unsafePath', () => zipFiles({ ...files, '/notes.txt': 'Notes' })],
])('%s is refused as %s and changes nothing', async (_title, code, createFile) => {
  const device = await createDeviceWithJournal();
  const expectedJournal = await dumpJournal(device);

  await expect(runRestore(device, await createFile())).rejects.toMatchObject({ code });

  expect(await dumpJournal(device)).toEqual(expectedJournal);
  expect(device.listTemporaryFiles()).toEqual([]);
});

test.each([
  ['journalTooLarge', MAX_JOURNAL_BYTES + 1, []],
  ['photoTooLarge', 1, [{ path: `photos/${generateUuid()}.jpg`, byteCount: MAX_PHOTO_BYTES + 1 }]],
  ['archiveTooLarge', 1, [{ path: 'video.mov', byteCount: MAX_ARCHIVE_BYTES }]],
  ['tooManyFiles', 1, Array(MAX_FILE_COUNT).fill({ path: 'notes.txt', byteCount: 1 })],
])('%s is detected before anything is extracted', async (code, journalByteCount, otherEntries) => {
  const device = createDevice();
  const file = await zipFiles(files);
  const reader = {
    ...(await device.archiveService.openReader(file)),
    listEntries: async () => [
      { path: 'journal.json', byteCount: journalByteCount },
      ...otherEntries,
    ],
    readText: jest.fn(),
  };
  device.archiveService.openReader = async () => reader;

  await expect(runRestore(device, file)).rejects.toMatchObject({ code });

  expect(reader.readText).not.toHaveBeenCalled();
});

test('a photo that is larger than its declared size is refused as damaged', async () => {
  const device = createDevice();
  device.archiveService.getFileByteCount = async () => MAX_PHOTO_BYTES + 1;

  await expect(runRestore(device, await zipFiles(files))).rejects.toMatchObject({
    code: 'damaged',
  });
});

test('a restore is refused without enough free space', async () => {
  const device = createDevice();
  device.archiveService.getFreeByteCount = async () => 1000;

  await expect(runRestore(device, await zipFiles(files))).rejects.toMatchObject({
    code: 'insufficientSpace',
  });
});

test('a byte order mark that the text decoder kept is accepted', () => {
  expect(parseJournal(`\uFEFF${files['journal.json']}`).versions).toHaveLength(4);
});
