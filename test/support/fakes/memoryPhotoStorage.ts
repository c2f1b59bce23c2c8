import { createPhotoStorage } from '@/services/photos/photoStorage';

/**
 * The real PhotoStorage over an in-memory directory. A stored file keeps its source URI, so a
 * `data:` URI stands for its bytes. A URI that contains "truncated" fails to decode.
 */
export function createMemoryPhotoStorage() {
  const urisByName = new Map<string, string>();
  return createPhotoStorage(
    {
      findFileUri: (fileName) => urisByName.get(fileName) ?? null,
      listFileNames: async () => [...urisByName.keys()],
      copyFile: async (sourceUri, fileName) => void urisByName.set(fileName, sourceUri),
      deleteFile: async (fileName) => void urisByName.delete(fileName),
    },
    {
      encodeJpeg: async (uri, maxEdge) => {
        if (uri.includes('truncated')) throw new Error(`Cannot decode sourceUri ${uri}`);
        return { uri, width: maxEdge, height: maxEdge * 0.75 };
      },
      deleteTemporaryFile: () => undefined,
    },
  );
}
