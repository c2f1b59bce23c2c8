import { sumBy } from 'es-toolkit';

import { ArchiveError, type ArchiveErrorCode } from './archiveError';

export const JOURNAL_FILE_NAME = 'journal.json';

// Sizes are those after extraction.
export const MAX_FILE_COUNT = 250_000;
export const MAX_ARCHIVE_BYTES = 100e9;
export const MAX_JOURNAL_BYTES = 128e6;
export const MAX_PHOTO_BYTES = 32e6;

/** Android reports progress and accepts a cancellation only between top-level directories. */
export const PHOTOS_PER_DIRECTORY = 200;

const PHOTO_PATH_PATTERN = /^(photos(?:-\d+)?)\/([0-9a-f-]{36})\.jpg$/;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ArchiveEntry {
  path: string;
  /** The size after extraction. */
  byteCount: number;
  isEncrypted: boolean;
}

export interface ArchivedPhoto {
  photoId: string;
  directoryPath: string;
  fileName: string;
  byteCount: number;
}

interface ArchiveLayout {
  journalEntry: ArchiveEntry;
  photos: ArchivedPhoto[];
}

export function getPhotoPath(photoId: string, photoIndex: number): string {
  const directoryNumber = Math.floor(photoIndex / PHOTOS_PER_DIRECTORY) + 1;
  const directoryName = directoryNumber === 1 ? 'photos' : `photos-${directoryNumber}`;
  return `${directoryName}/${photoId}.jpg`;
}

/** Some Windows tools write backslashes as separators. */
export function normalizePath(path: string): string {
  return path.replace(/\\/g, '/');
}

export function getFileName(path: string): string {
  return path.slice(normalizePath(path).lastIndexOf('/') + 1);
}

function assertSize(code: ArchiveErrorCode, byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  throw new ArchiveError(code, `byteCount ${byteCount} exceeds ${maxByteCount}`, {
    byteCount: maxByteCount,
  });
}

/** The limits apply to declared sizes, which the native library does not enforce. */
export function assertDeclaredSize(byteCount: number, declaredByteCount: number): void {
  if (byteCount === declaredByteCount) return;
  throw new ArchiveError(
    'damaged',
    `byteCount ${byteCount} differs from declaredByteCount ${declaredByteCount}`,
  );
}

function assertExtractable(entries: readonly ArchiveEntry[]): void {
  if (entries.length > MAX_FILE_COUNT) {
    throw new ArchiveError('tooManyFiles', `${entries.length} entries exceed ${MAX_FILE_COUNT}`);
  }
  for (const { path, isEncrypted } of entries) {
    if (UNSAFE_PATH_PATTERN.test(path)) {
      throw new ArchiveError('unsafePath', `path ${path} is outside the archive`, { path });
    }
    if (isEncrypted) throw new ArchiveError('encrypted', `path ${path} is encrypted`);
  }
  const totalByteCount = sumBy(entries, ({ byteCount }) => byteCount);
  assertSize('archiveTooLarge', totalByteCount, MAX_ARCHIVE_BYTES);
}

/** Zipping an extracted archive again usually wraps it in a directory. */
function getJournalEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const [entry, otherEntry] = entries.filter(({ path }) => getFileName(path) === JOURNAL_FILE_NAME);
  if (!entry) throw new ArchiveError('foreignFile', `No entry is named ${JOURNAL_FILE_NAME}`);
  if (otherEntry) {
    throw new ArchiveError('multipleJournals', `Both ${entry.path} and ${otherEntry.path} exist`);
  }
  return entry;
}

/** Validates an archive's listing and locates its journal and photos. Other files are ignored. */
export function parseArchiveLayout(listedEntries: readonly ArchiveEntry[]): ArchiveLayout {
  const entries = listedEntries.map((entry) => ({ ...entry, path: normalizePath(entry.path) }));
  assertExtractable(entries);
  const journalEntry = getJournalEntry(entries);
  assertSize('journalTooLarge', journalEntry.byteCount, MAX_JOURNAL_BYTES);

  const rootPath = journalEntry.path.slice(0, -JOURNAL_FILE_NAME.length);
  const photos = entries
    .filter(({ path }) => path.startsWith(rootPath))
    .flatMap(({ path, byteCount }) => {
      const [, directoryName, photoId] = PHOTO_PATH_PATTERN.exec(path.slice(rootPath.length)) ?? [];
      if (!directoryName || !photoId) return [];
      assertSize('photoTooLarge', byteCount, MAX_PHOTO_BYTES);
      const directoryPath = rootPath + directoryName;
      return [{ photoId, directoryPath, fileName: getFileName(path), byteCount }];
    });
  return { journalEntry, photos };
}
