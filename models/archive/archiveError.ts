/** Each code has a title and a message under `errors` in `locales/en/archive.json`. */
export type ArchiveErrorCode =
  | 'damaged'
  | 'encrypted'
  | 'foreignFile'
  | 'multipleJournals'
  | 'invalidJournal'
  | 'newerFormat'
  | 'unsafePath'
  | 'tooManyFiles'
  | 'archiveTooLarge'
  | 'journalTooLarge'
  | 'photoTooLarge'
  | 'insufficientSpace';

/** The values that the message for users quotes. */
interface ArchiveErrorDetails {
  /** A path in the archive, or a field of `journal.json`. */
  path?: string;
  /** The exceeded limit, or the space to free. */
  byteCount?: number;
}

/** An export or a restore that is refused for a known cause. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;
  readonly details: ArchiveErrorDetails;

  constructor(code: ArchiveErrorCode, message: string, details: ArchiveErrorDetails = {}) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
    this.details = details;
  }
}
