import { createStore, del, entries, set } from 'idb-keyval';

import type { PhotoDirectory } from '@/services/photos/photoStorage';

/** Keeps the files in IndexedDB and serves them as object URLs. */
export async function openBrowserPhotoDirectory(directoryName: string): Promise<PhotoDirectory> {
  const store = createStore(directoryName, 'files');
  const files = await entries<string, Blob>(store);
  const urisByName = new Map(
    files.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    findFileUri: (fileName) => urisByName.get(fileName) ?? null,
    listFileNames: async () => [...urisByName.keys()],
    copyFile: async (sourceUri, fileName) => {
      const blob = await (await fetch(sourceUri)).blob();
      await set(fileName, blob, store);
      urisByName.set(fileName, URL.createObjectURL(blob));
    },
    deleteFile: async (fileName) => {
      await del(fileName, store);
      urisByName.delete(fileName);
    },
  };
}
