import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { listContents, unzip } from 'react-native-zip-archive';

import { assertDeclaredSize, getFileName } from '@/models/archive/archiveLayout';
import type { ArchiveFile, ArchiveReader } from '@/services/archive/archiveService';

import { runCancellable, toNativePath } from './nativeZip';
import { createWorkspace, deleteDirectory } from './workspace';

/**
 * Extracted files are found by listing, because a backslash in an entry's path starts a
 * subdirectory on Android and stays in the file's name on iOS.
 */
function listFilesRecursively(directory: Directory): File[] {
  return directory
    .list()
    .flatMap((child) => (child instanceof Directory ? listFilesRecursively(child) : [child]));
}

/** The picker of iOS returns the app's own copy. That of Android returns the user's document. */
function importPickedFile(uri: string, destination: File): Promise<void> {
  const pickedFile = new File(uri);
  return Platform.OS === 'ios' ? pickedFile.move(destination) : pickedFile.copy(destination);
}

export async function openArchiveReader({ uri }: ArchiveFile): Promise<ArchiveReader> {
  const workspace = createWorkspace('archive-restore');
  const archiveFile = new File(workspace, 'archive.zip');
  const outputDirectory = new Directory(workspace, 'extracted');
  try {
    await importPickedFile(uri, archiveFile);
  } catch (error) {
    deleteDirectory(workspace);
    throw error;
  }

  // The library compares every entry with every selected path, so one call selects one path.
  function extractPath(path: string): Promise<string> {
    deleteDirectory(outputDirectory);
    return unzip(toNativePath(archiveFile), toNativePath(outputDirectory), { entries: [path] });
  }

  return {
    readPrefix: async (byteCount) => {
      const handle = archiveFile.open();
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    listEntries: async () => {
      const entries = await listContents(toNativePath(archiveFile));
      return entries.map(({ path, size, isEncrypted }) => ({ path, byteCount: size, isEncrypted }));
    },
    readText: async ({ path, byteCount }) => {
      await extractPath(path);
      const [file] = listFilesRecursively(outputDirectory);
      if (!file) throw new Error(`path ${path} is not a regular file`);
      assertDeclaredSize(file.size, byteCount);
      return file.text();
    },
    extractDirectory: async (path, signal) => {
      await runCancellable(signal, () => extractPath(path));
      const files = listFilesRecursively(outputDirectory);
      return new Map(files.map((file) => [getFileName(toNativePath(file)), file.uri]));
    },
    deleteFiles: async () => deleteDirectory(workspace),
  };
}
