import { type ArchiveContents, describeContents } from '@/models/archive/archiveContents';
import { ArchiveError } from '@/models/archive/archiveError';
import { type ArchivedPhoto, parseArchiveLayout } from '@/models/archive/archiveLayout';
import { type JournalSnapshot, parseJournal } from '@/models/archive/journalFile';

import type { ArchiveFile, ArchiveReader, ArchiveService } from './archiveService';
import { assertFreeSpace } from './assertFreeSpace';
import { assertNotCancelled, type TaskControl } from './taskControl';
import { throwReadError } from './throwReadError';

const ZIP_SIGNATURE = 'PK';

/** A validated archive. Its owner calls `reader.deleteFiles` when it is no longer needed. */
export interface OpenedArchive {
  file: ArchiveFile;
  reader: ArchiveReader;
  snapshot: JournalSnapshot;
  journalByteCount: number;
  photos: ArchivedPhoto[];
  contents: ArchiveContents;
}

/** Tells a file of another type from a truncated ZIP file, which both fail to list. */
async function assertZipSignature(reader: ArchiveReader): Promise<void> {
  const prefix = String.fromCharCode(...(await reader.readPrefix(ZIP_SIGNATURE.length)));
  if (!ZIP_SIGNATURE.startsWith(prefix)) {
    throw new ArchiveError('foreignFile', 'The file has no ZIP signature');
  }
}

/** Validates `file` and reads its journal. It extracts no photo and does not use the database. */
export async function openArchive(
  archiveService: ArchiveService,
  file: ArchiveFile,
  control: TaskControl,
): Promise<OpenedArchive> {
  // The reader works on a private copy.
  await assertFreeSpace(archiveService, file.byteCount);
  const reader = await archiveService.openReader(file);
  try {
    assertNotCancelled(control);
    control.reportProgress(0.6);
    await assertZipSignature(reader);
    const entries = await reader.listEntries().catch(throwReadError);
    const { journalEntry, photos } = parseArchiveLayout(entries);
    await assertFreeSpace(archiveService, journalEntry.byteCount);

    control.reportProgress(0.8);
    const journalText = await reader.readText(journalEntry).catch(throwReadError);
    assertNotCancelled(control);
    const snapshot = parseJournal(journalText);
    const contents = describeContents(snapshot, photos);
    return { file, reader, snapshot, journalByteCount: journalEntry.byteCount, photos, contents };
  } catch (error) {
    await reader.deleteFiles();
    throw error;
  }
}
