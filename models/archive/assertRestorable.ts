import { uniq } from 'es-toolkit';

import { getFileName, parseArchiveLayout } from './archiveLayout';
import { parseJournal } from './journalFile';

export interface PlannedFile {
  path: string;
  byteCount: number;
}

/** Throws the ArchiveError with which a restore would refuse an archive of `files`. */
export function assertRestorable(files: readonly PlannedFile[], journalText: string): void {
  // A ZIP writer may add an entry for each directory.
  const directoryPaths = uniq(files.map(({ path }) => path.slice(0, -getFileName(path).length)));
  const directories = directoryPaths.map((path) => ({ path, byteCount: 0 }));
  parseArchiveLayout([...files, ...directories].map((file) => ({ ...file, isEncrypted: false })));
  parseJournal(journalText);
}
