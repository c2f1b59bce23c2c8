import { createFormatter } from '@/models/formatter';
import type { ArchiveDependencies } from '@/services/archive/archiveDependencies';
import type { ArchiveFile } from '@/services/archive/archiveService';
import { type ExportedArchive, exportJournal } from '@/services/archive/exportJournal';
import { openArchive } from '@/services/archive/openArchive';
import { restoreArchive, type RestoreResult } from '@/services/archive/restoreArchive';
import type { TaskControl } from '@/services/archive/taskControl';

const formatter = createFormatter({ locale: 'en-US', uses24HourClock: null, today: '2026-11-14' });

/** Returns a control that aborts once the progress reaches `abortProgress`. */
export function createControl(abortProgress = Infinity): TaskControl {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    reportProgress: (progress) => {
      if (progress >= abortProgress) controller.abort();
    },
  };
}

export function runExport(
  device: ArchiveDependencies,
  control = createControl(),
): Promise<ExportedArchive> {
  return exportJournal(device, { formatter, fontCss: '' }, control);
}

export async function runRestore(
  device: ArchiveDependencies,
  file: ArchiveFile,
  control = createControl(),
): Promise<RestoreResult> {
  const archive = await openArchive(device.archiveService, file, createControl());
  try {
    return await restoreArchive(device, archive, control);
  } finally {
    await archive.reader.deleteFiles();
  }
}
