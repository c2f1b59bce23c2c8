import { getDocumentAsync } from 'expo-document-picker';

import type { ArchiveService } from '@/services/archive/archiveService';

import { createZipFunctions, type FileStore } from './createZipFunctions';

const objectUrlStore: FileStore = {
  openBlob: async (uri) => (await fetch(uri)).blob(),
  createFile: async (write) => {
    const { readable, writable } = new TransformStream();
    const [blob] = await Promise.all([new Response(readable).blob(), write(writable)]);
    return URL.createObjectURL(blob);
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

/** A download stands in for the share sheet. */
export const browserArchiveService: ArchiveService = {
  ...createZipFunctions(objectUrlStore),
  getFreeByteCount: async () => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  shareFile: async ({ uri, name }) => {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ type: 'application/zip', base64: false });
    const file = assets?.[0]?.file;
    return file ? { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size } : null;
  },
  // Object URLs do not outlive the page.
  deleteStaleFiles: async () => undefined,
};
