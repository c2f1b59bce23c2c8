import { Directory, File } from 'expo-file-system';
import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';

import type { ArchiveWriter } from '@/services/archive/archiveService';

import { runCancellable, toNativePath } from './nativeZip';
import { createWorkspace, deleteDirectory } from './workspace';

/** The library cannot rename an entry, so the files are first staged in the archive's layout. */
export async function createArchiveWriter(): Promise<ArchiveWriter> {
  const workspace = createWorkspace('archive-export');
  const stagingDirectory = new Directory(workspace, 'staging');

  function prepareFile(path: string): File {
    const file = new File(stagingDirectory, path);
    file.parentDirectory.create({ idempotent: true, intermediates: true });
    return file;
  }

  return {
    addText: async (path, text) => prepareFile(path).write(text),
    addFile: (path, sourceUri) => new File(sourceUri).copy(prepareFile(path)),
    writeArchive: async (fileName, { signal, reportProgress }) => {
      const file = new File(workspace, fileName);
      const subscription = subscribe(({ progress }) => reportProgress(progress));
      try {
        // iOS checks for a cancellation only when the source is an array.
        const sourcePaths = [toNativePath(stagingDirectory)];
        await runCancellable(signal, () => zip(sourcePaths, toNativePath(file), BEST_SPEED));
      } finally {
        subscription.remove();
      }
      deleteDirectory(stagingDirectory);
      return { uri: file.uri, name: fileName, byteCount: file.size };
    },
    deleteFiles: async () => deleteDirectory(workspace),
  };
}
