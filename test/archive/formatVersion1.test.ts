import { createDevice, exportFiles, zipFiles } from './support/archiveDevices';
import { runRestore } from './support/archiveTasks';
import journal from './support/journalVersion1.json';

// Users keep archives of this version, so the fixture must never change.

const PHOTO_PATH = `photos/${journal.records.find(({ type }) => type === 'photo').id}.jpg`;

let exportedFiles;
beforeAll(async () => {
  const device = createDevice();
  const file = await zipFiles({ 'journal.json': JSON.stringify(journal), [PHOTO_PATH]: 'JPEG' });
  await runRestore(device, file);
  exportedFiles = await exportFiles(device);
});

test.each(['records', 'drafts'])('restores every field of the %s of version 1', (key) => {
  expect(JSON.parse(exportedFiles['journal.json'])[key]).toEqual(journal[key]);
});

test('restores the photos of version 1', () => {
  expect(String(exportedFiles[PHOTO_PATH])).toBe('JPEG');
});
