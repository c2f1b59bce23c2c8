import { readdirSync, writeFileSync } from 'node:fs';

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { cancel, unzip, zip } from 'react-native-zip-archive';

import { archiveService } from '@/platform/archive/archiveService';

import { createControl } from './support/archiveTasks';

jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('react-native-zip-archive', () => ({
  zip: jest.fn(),
  unzip: jest.fn(),
  cancel: jest.fn(),
  subscribe: () => ({ remove: () => undefined }),
}));

afterAll(() => Paths.cache.delete());

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.zip');
  file.write('PK');
  return { uri: file.uri, name: 'picked.zip', byteCount: file.size };
}

test('the library receives the staged files in the layout of the archive', async () => {
  jest.mocked(zip).mockImplementation(async ([sourcePath], targetPath) => {
    writeFileSync(targetPath, readdirSync(sourcePath, { recursive: true }).sort().join());
    return targetPath;
  });
  const writer = await archiveService.createWriter();
  await writer.addText('journal.json', '{}');
  await writer.addFile('photos/lamp.jpg', createPickedFile().uri);

  const { uri } = await writer.writeArchive('Benchlight.zip', createControl());

  expect(await new File(uri).text()).toBe('journal.json,photos,photos/lamp.jpg');
});

test('an abort rejects with the error of the stopped native operation', async () => {
  const controller = new AbortController();
  jest.mocked(zip).mockReturnValue(
    new Promise((_resolve, reject) => {
      jest.mocked(cancel).mockImplementation(async () => reject(new Error('Operation cancelled')));
    }),
  );
  const writer = await archiveService.createWriter();
  const writing = writer.writeArchive('Benchlight.zip', {
    ...createControl(),
    signal: controller.signal,
  });

  controller.abort();

  await expect(writing).rejects.toThrow('Operation cancelled');
});

test('an entry with backslashes is found where the platform extracts it', async () => {
  jest.mocked(unzip).mockImplementation(async (_sourcePath, targetPath) => {
    const path = Platform.OS === 'ios' ? 'Backup\\photos\\lamp.jpg' : 'Backup/photos/lamp.jpg';
    const file = new File(targetPath, path);
    file.parentDirectory.create({ intermediates: true });
    file.write('JPEG');
    return targetPath;
  });
  const reader = await archiveService.openReader(createPickedFile());

  const urisByName = await reader.extractDirectory('Backup/photos', createControl().signal);

  expect(await new File(urisByName.get('lamp.jpg')).text()).toBe('JPEG');
});

test('readText rejects an entry that is larger than its declared size', async () => {
  jest.mocked(unzip).mockImplementation(async (_sourcePath, targetPath) => {
    new Directory(targetPath).create();
    new File(targetPath, 'journal.json').write('{"records":[]}');
    return targetPath;
  });
  const reader = await archiveService.openReader(createPickedFile());

  const reading = reader.readText({ path: 'journal.json', byteCount: 2, isEncrypted: false });

  await expect(reading).rejects.toMatchObject({ code: 'damaged' });
});

test('the picked file remains only on Android, where it belongs to the user', async () => {
  const pickedFile = createPickedFile();

  await (await archiveService.openReader(pickedFile)).deleteFiles();

  expect(new File(pickedFile.uri).exists).toBe(Platform.OS === 'android');
});

test('deleteStaleFiles keeps the export of this launch', async () => {
  await archiveService.createWriter();

  await archiveService.deleteStaleFiles();

  expect(new Directory(Paths.cache, 'archive-export').exists).toBe(true);
});
