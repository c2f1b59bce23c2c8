import { delay } from 'es-toolkit';
import { Platform } from 'react-native';

import { devOptions } from '@/dev/devOptions';
import { archiveService } from '@/platform/archive/archiveService';
import type { ArchiveService, ArchiveWriter } from '@/services/archive/archiveService';

const SLOW_FILE_DELAY_MS = 100;

function addFileDelay(writer: ArchiveWriter): ArchiveWriter {
  return {
    ...writer,
    addFile: async (path, sourceUri) => {
      if (devOptions.getState().disk === 'slow') await delay(SLOW_FILE_DELAY_MS);
      await writer.addFile(path, sourceUri);
    },
  };
}

/** Returns the ArchiveService with the `disk` dev option applied. */
export async function createDevArchiveService(): Promise<ArchiveService> {
  // The stand-in uses zip.js, which Hermes cannot parse, so a phone must not load it.
  const service =
    Platform.OS === 'web'
      ? (await import('./browserArchiveService')).browserArchiveService
      : archiveService;
  return {
    ...service,
    getFreeByteCount: async () =>
      devOptions.getState().disk === 'full' ? 0 : service.getFreeByteCount(),
    createWriter: async () => addFileDelay(await service.createWriter()),
  };
}
