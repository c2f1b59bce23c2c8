import {
  BlobReader,
  configure,
  type FileEntry,
  TextWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { once } from 'es-toolkit';

import { getFileName, normalizePath } from '@/models/archive/archiveLayout';
import type {
  ArchiveFile,
  ArchiveReader,
  ArchiveService,
  ArchiveWriter,
} from '@/services/archive/archiveService';
import { processItems } from '@/services/archive/taskControl';

configure({ useWebWorkers: false });

/** Where a stand-in keeps its temporary files. */
export interface FileStore {
  openBlob: (uri: string) => Promise<Blob>;
  /** `write` closes the stream. When it rejects, no file remains. */
  createFile: (write: (stream: WritableStream) => Promise<unknown>) => Promise<string>;
  deleteFile: (uri: string) => void;
}

type ZipFunctions = Pick<ArchiveService, 'getFileByteCount' | 'createWriter' | 'openReader'>;

function createWriter(store: FileStore): ArchiveWriter {
  const sources: { path: string; level: number; openBlob: () => Promise<Blob> }[] = [];
  let archiveUri: string | undefined;

  return {
    addText: async (path, text) => {
      sources.push({ path, level: 6, openBlob: async () => new Blob([text]) });
    },
    addFile: async (path, sourceUri) => {
      sources.push({ path, level: 0, openBlob: () => store.openBlob(sourceUri) });
    },
    writeArchive: async (name, control) => {
      archiveUri = await store.createFile(async (stream) => {
        const zipWriter = new ZipWriter(stream);
        await processItems(sources.splice(0), control, async ({ path, level, openBlob }) => {
          await zipWriter.add(path, new BlobReader(await openBlob()), { level });
        });
        await zipWriter.close();
      });
      return { uri: archiveUri, name, byteCount: (await store.openBlob(archiveUri)).size };
    },
    deleteFiles: async () => {
      if (archiveUri) store.deleteFile(archiveUri);
    },
  };
}

async function openReader(store: FileStore, file: ArchiveFile): Promise<ArchiveReader> {
  const blob = await store.openBlob(file.uri);
  // Like the native library, it lists an unsafe path and leaves the refusal to the app.
  const zipReader = new ZipReader(new BlobReader(blob), { filenameValidation: 'tolerant' });
  const getEntries = once(() => zipReader.getEntries());
  const urisByName = new Map<string, string>();

  async function findFiles(isMatch: (path: string) => boolean): Promise<FileEntry[]> {
    const files = (await getEntries()).filter((entry): entry is FileEntry => !entry.directory);
    return files.filter(({ filename }) => isMatch(normalizePath(filename)));
  }

  async function deleteFiles(): Promise<void> {
    urisByName.forEach((uri) => store.deleteFile(uri));
    urisByName.clear();
  }

  return {
    readPrefix: async (byteCount) => new Uint8Array(await blob.slice(0, byteCount).arrayBuffer()),
    listEntries: async () =>
      (await getEntries()).map((entry) => ({
        path: entry.filename,
        byteCount: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      })),
    readText: async ({ path }) => {
      const [entry] = await findFiles((entryPath) => entryPath === path);
      if (!entry) throw new Error(`path ${path} is not a regular file`);
      return entry.getData(new TextWriter(), { checkCrc32: true });
    },
    extractDirectory: async (path, signal) => {
      await deleteFiles();
      for (const entry of await findFiles((entryPath) => entryPath.startsWith(`${path}/`))) {
        signal.throwIfAborted();
        const uri = await store.createFile((stream) => entry.getData(stream, { checkCrc32: true }));
        urisByName.set(getFileName(entry.filename), uri);
      }
      return urisByName;
    },
    deleteFiles,
  };
}

/** Stands in for the native ZIP library, in the browser and in Node. */
export function createZipFunctions(store: FileStore): ZipFunctions {
  let writer: ArchiveWriter | undefined;
  return {
    getFileByteCount: async (uri) => (await store.openBlob(uri)).size,
    createWriter: async () => {
      await writer?.deleteFiles();
      writer = createWriter(store);
      return writer;
    },
    openReader: (file) => openReader(store, file),
  };
}
