import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import { sortBy } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import { recordTables } from '@/services/database/recordTables';
import { drafts } from '@/services/database/schema/drafts';
import { purgedTombstones } from '@/services/database/schema/recordState';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { buildPhotos, insertEntry, insertProject, readTable } from '@/test/support/journalBuilders';

import { runExport } from './archiveTasks';
import { createFileServices } from './createFileServices';

const rootDirectory = mkdtempSync(join(tmpdir(), 'benchlight-archive-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDevice() {
  const directory = join(rootDirectory, generateUuid());
  return { database: createTestDatabase(), ...createFileServices(directory) };
}

export function writeFile(bytes) {
  const uri = join(rootDirectory, generateUuid());
  writeFileSync(uri, bytes);
  return { uri, name: 'Benchlight.zip', byteCount: bytes.length };
}

export function storePhotoFile({ photoStorage }, photoId, bytes: Uint8Array = randomBytes(2000)) {
  return photoStorage.copyPhoto(photoId, writeFile(bytes).uri);
}

/** Returns a device with one project, whose one entry has two photos. */
export async function createDeviceWithJournal() {
  const device = createDevice();
  const { id: projectId } = await insertProject(device.database);
  const photos = buildPhotos(2);
  for (const { id } of photos) await storePhotoFile(device, id);
  const entry = await insertEntry(device.database, { projectId, text: 'Bolted the arm', photos });
  return { ...device, projectId, entryId: entry.id, photoIds: entry.photoIds };
}

/** Returns every stored row and the hash of every photo file. */
export async function dumpJournal({ database, photoStorage }) {
  const rowsByTable = {};
  for (const [name, table] of Object.entries({ ...recordTables, drafts, purgedTombstones })) {
    rowsByTable[name] = sortBy<{ id: string }>(await readTable(database, table), ['id']);
  }
  const photoHashes = {};
  for (const photoId of await photoStorage.listPhotoIds()) {
    const bytes = readFileSync(photoStorage.findPhotoUri(photoId, 'full'));
    photoHashes[photoId] = createHash('sha256').update(bytes).digest('hex');
  }
  return { rowsByTable, photoHashes };
}

/** Exports the device's journal and returns the archive's files by path. */
export async function exportFiles(device) {
  const { file } = await runExport(device);
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(readFileSync(file.uri))));
  const files: Record<string, Buffer> = {};
  for (const entry of await reader.getEntries()) {
    if ('getData' in entry) {
      files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
    }
  }
  return files;
}

export async function zipFiles(files: Record<string, Buffer | string>, options = {}) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [path, content] of Object.entries(files)) {
    await writer.add(path, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return writeFile(await writer.close());
}
