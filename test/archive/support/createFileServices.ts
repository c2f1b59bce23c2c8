import {
  createWriteStream,
  existsSync,
  mkdirSync,
  openAsBlob,
  openSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { copyFile, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { Writable } from 'node:stream';

import { v4 as generateUuid } from 'uuid';

import { createZipFunctions, type FileStore } from '@/dev/archive/createZipFunctions';
import type { ArchiveService } from '@/services/archive/archiveService';
import { createPhotoStorage, type PhotoStorage } from '@/services/photos/photoStorage';

// In Node, a file's path serves as its URI.

interface FileServices {
  archiveService: ArchiveService;
  photoStorage: PhotoStorage;
  listTemporaryFiles: () => string[];
}

function createFileStore(directory: string): FileStore {
  return {
    openBlob: (path) => openAsBlob(path),
    createFile: async (write) => {
      const path = join(directory, generateUuid());
      const stream = createWriteStream(path, { fd: openSync(path, 'w') });
      try {
        await write(Writable.toWeb(stream));
        return path;
      } catch (error) {
        stream.end();
        rmSync(path);
        throw error;
      }
    },
    deleteFile: (path) => rmSync(path, { force: true }),
  };
}

/** Node has no image encoder, so every thumbnail is an empty file. */
function createFilePhotoStorage(directory: string, emptyFilePath: string): PhotoStorage {
  const getPath = (fileName: string): string => join(directory, fileName);
  return createPhotoStorage(
    {
      findFileUri: (fileName) => (existsSync(getPath(fileName)) ? getPath(fileName) : null),
      listFileNames: async () => readdirSync(directory),
      copyFile: (sourcePath, fileName) => copyFile(sourcePath, getPath(fileName)),
      deleteFile: async (fileName) => rmSync(getPath(fileName), { force: true }),
    },
    {
      encodeJpeg: async (_sourceUri, maxEdge) => ({
        uri: emptyFilePath,
        width: maxEdge,
        height: maxEdge,
      }),
      deleteTemporaryFile: () => undefined,
    },
  );
}

/** Returns the file services of one device, over real files in `directory`. */
export function createFileServices(directory: string): FileServices {
  const photoDirectory = join(directory, 'photos');
  const temporaryDirectory = join(directory, 'temporary');
  const emptyFilePath = join(directory, 'empty');
  mkdirSync(photoDirectory, { recursive: true });
  mkdirSync(temporaryDirectory, { recursive: true });
  writeFileSync(emptyFilePath, '');

  return {
    archiveService: {
      ...createZipFunctions(createFileStore(temporaryDirectory)),
      getFreeByteCount: async () => {
        const { bavail, bsize } = await statfs(directory);
        return bavail * bsize;
      },
      shareFile: async () => undefined,
      pickFile: async () => null,
      deleteStaleFiles: async () => undefined,
    },
    photoStorage: createFilePhotoStorage(photoDirectory, emptyFilePath),
    listTemporaryFiles: () => readdirSync(temporaryDirectory),
  };
}
