import { Directory, File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

import type { PhotoDirectory } from '@/services/photos/photoStorage';

/** The path is resolved on each launch, because iOS moves the app's container on an update. */
export function createPhotoDirectory(directoryName: string): PhotoDirectory {
  const directory = new Directory(Paths.document, directoryName);

  return {
    findFileUri: (fileName) => {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    copyFile: async (sourceUri, fileName) => {
      directory.create({ idempotent: true, intermediates: true });
      const temporaryFile = new File(Paths.cache, `${generateUuid()}.partial`);
      await new File(sourceUri).copy(temporaryFile);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    deleteFile: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
