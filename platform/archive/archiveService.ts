import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ArchiveService } from '@/services/archive/archiveService';

import { createArchiveWriter } from './createArchiveWriter';
import { openArchiveReader } from './openArchiveReader';
import { deleteStaleWorkspaces } from './workspace';

const ZIP_MIME_TYPE = 'application/zip';

/** Android's document providers keep the type that Windows or a mail client gave the file. */
const PICKABLE_MIME_TYPES = [
  ZIP_MIME_TYPE,
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const archiveService: ArchiveService = {
  getFreeByteCount: async () => Paths.availableDiskSpace,
  getFileByteCount: async (uri) => new File(uri).size,
  createWriter: createArchiveWriter,
  shareFile: ({ uri }) => shareAsync(uri, { mimeType: ZIP_MIME_TYPE }),
  pickFile: async () => {
    // The picker's own copy would block Android's main thread and precede the free space check.
    const { assets } = await getDocumentAsync({
      type: PICKABLE_MIME_TYPES,
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? 0 } : null;
  },
  openReader: openArchiveReader,
  deleteStaleFiles: deleteStaleWorkspaces,
};
