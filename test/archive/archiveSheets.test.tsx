import { screen } from '@testing-library/react-native';

import { serializeJournal } from '@/models/archive/journalFile';
import { listProjects } from '@/services/journal/projectQueries';
import { buildProjectVersion } from '@/test/merge/versionBuilders';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { paths } from '@/utils/routes';

const FILE = { uri: 'file:///Benchlight.zip', name: 'Benchlight.zip', byteCount: 1000 };

let writer;
let reader;
let services;

beforeEach(async () => {
  const versions = [buildProjectVersion({ name: 'Cedar Canoe' })];
  writer = {
    addText: async () => undefined,
    writeArchive: async () => FILE,
    deleteFiles: jest.fn(async () => undefined),
  };
  reader = {
    readPrefix: async () => Buffer.from('PK'),
    listEntries: async () => [{ path: 'journal.json', byteCount: 1000 }],
    readText: async () => serializeJournal({ exportedAt: 0, versions, drafts: [] }),
    deleteFiles: jest.fn(async () => undefined),
  };
  const archiveService = {
    getFreeByteCount: async () => 1e9,
    createWriter: async () => writer,
    shareFile: jest.fn(async () => undefined),
    pickFile: async () => FILE,
    openReader: async () => reader,
    deleteStaleFiles: async () => undefined,
  };
  services = createTestServices({ archiveService });
  await renderApp(services, paths.settings);
});

describe('Export all data', () => {
  test('keeps a shared file after the sheet closes', async () => {
    await pressButton(/^Export all data/);

    await pressButton('Save or share');
    await pressButton('Close');

    expect(services.archiveService.shareFile.mock.calls[0][0]).toEqual(FILE);
    expect(writer.deleteFiles).not.toHaveBeenCalled();
  });

  test('deletes a file that was never shared', async () => {
    await pressButton(/^Export all data/);

    await pressButton('Close');

    expect(writer.deleteFiles).toHaveBeenCalled();
  });

  test('reports photos that are not on this device', async () => {
    const project = await insertProject(services.database);
    await insertEntry(services.database, { projectId: project.id, photoCount: 2 });

    await pressButton(/^Export all data/);

    expect(screen.getByText('2 photos aren’t in this file')).toBeOnTheScreen();
  });

  test('closes without an error after Cancel', async () => {
    writer.writeArchive = (_fileName, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    await pressButton(/^Export all data/);

    await pressButton('Cancel');

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('says how much space to free', async () => {
    services.archiveService.getFreeByteCount = async () => 0;

    await pressButton(/^Export all data/);

    expect(screen.getByText('Free up 21 MB on this device, then try again.')).toBeOnTheScreen();
  });
});

describe('Restore from a file', () => {
  test('shows what the file holds before it changes the journal', async () => {
    await pressButton(/^Restore from a file/);

    expect(screen.getByText('Cedar Canoe')).toBeOnTheScreen();
    expect(await listProjects(services.database)).toEqual([]);
  });

  test('adds a second project on the free tier', async () => {
    await insertProject(services.database);
    await pressButton(/^Restore from a file/);

    await pressButton('Restore');

    expect(screen.getByText('Your journal is restored')).toBeOnTheScreen();
    expect(await listProjects(services.database)).toHaveLength(2);
  });

  test('deletes its temporary files after Cancel', async () => {
    await pressButton(/^Restore from a file/);

    await pressButton('Cancel');

    expect(reader.deleteFiles).toHaveBeenCalledTimes(1);
  });

  test('names the path that points outside the archive', async () => {
    reader.listEntries = async () => [{ path: '../notes.txt', byteCount: 1 }];

    await pressButton(/^Restore from a file/);

    expect(
      screen.getByText('It contains “../notes.txt”, which points outside the archive.'),
    ).toBeOnTheScreen();
  });
});
