import { readFileSync } from 'node:fs';

import { mapKeys } from 'es-toolkit';
import fc from 'fast-check';

import { PHOTOS_PER_DIRECTORY } from '@/models/archive/archiveLayout';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import { insertEntry } from '@/test/support/journalBuilders';

import {
  createDevice,
  createDeviceWithJournal,
  dumpJournal,
  exportFiles,
  storePhotoFile,
  zipFiles,
} from './support/archiveDevices';
import { runExport, runRestore } from './support/archiveTasks';
import { insertJournal, journalArbitrary } from './support/journalArbitrary';

async function restoreOnNewDevice(file) {
  const device = createDevice();
  await runRestore(device, file);
  return dumpJournal(device);
}

test('export and restore into an empty database reproduce any journal', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (journal) => {
    const source = createDevice();
    await insertJournal(source, journal);

    const { file } = await runExport(source);

    expect(await restoreOnNewDevice(file)).toEqual(await dumpJournal(source));
  });
  await fc.assert(property, { seed: 20261114, numRuns: 40 });
});

test('a photo whose bytes contain ZIP headers is restored byte for byte', async () => {
  const source = await createDeviceWithJournal();
  const innerZip = await zipFiles({ 'journal.json': '{}' });
  await storePhotoFile(source, source.photoIds[0], readFileSync(innerZip.uri));

  const { file } = await runExport(source);

  expect(await restoreOnNewDevice(file)).toEqual(await dumpJournal(source));
});

test('photos that fill more than one directory are all restored', async () => {
  const source = await createDeviceWithJournal();
  const fields = { projectId: source.projectId, photoCount: MAX_PHOTOS_PER_ENTRY };
  for (let count = 0; count < PHOTOS_PER_DIRECTORY; count += MAX_PHOTOS_PER_ENTRY) {
    const { photoIds } = await insertEntry(source.database, fields);
    for (const photoId of photoIds) await storePhotoFile(source, photoId);
  }

  const { file } = await runExport(source);

  expect(await restoreOnNewDevice(file)).toEqual(await dumpJournal(source));
});

describe('an archive that was extracted and zipped again restores', () => {
  const REZIPPERS = {
    'with a wrapping directory and the metadata of macOS': (files) => ({
      '__MACOSX/Café log/._journal.json': 'metadata',
      'Café log/.DS_Store': 'metadata',
      'Café log/photos/.DS_Store': 'metadata',
      ...mapKeys(files, (_content, path: string) => `Café log/${path}`),
    }),
    'with the backslashes and thumbnail cache of Windows': (files) => ({
      'Backup\\photos\\Thumbs.db': 'metadata',
      ...mapKeys(files, (_content, path: string) => `Backup/${path}`.replaceAll('/', '\\')),
    }),
    'with a byte order mark and CRLF in journal.json': (files) => {
      const json = JSON.stringify(JSON.parse(files['journal.json']), null, 2);
      return { ...files, 'journal.json': `\uFEFF${json.replaceAll('\n', '\r\n')}` };
    },
  };

  test.each(Object.entries(REZIPPERS))('%s', async (_title, changeFiles) => {
    const source = await createDeviceWithJournal();

    const file = await zipFiles(changeFiles(await exportFiles(source)));

    expect(await restoreOnNewDevice(file)).toEqual(await dumpJournal(source));
  });
});
