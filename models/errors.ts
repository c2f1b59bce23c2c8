/** Each code has a message for users under the same key in `locales/en/errors.json`. */
export type JournalErrorCode =
  | 'entryEmpty'
  | 'noteTooLong'
  | 'noteUnsupported'
  | 'photoLimit'
  | 'proRequired'
  | 'recordMissing'
  | 'storyNameTaken';

/** A request that a journal rule rejects, as opposed to a failure of the device. */
export class JournalError extends Error {
  readonly code: JournalErrorCode;

  constructor(code: JournalErrorCode, message: string) {
    super(message);
    this.name = 'JournalError';
    this.code = code;
  }
}

const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

function isStorageFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  // Only the root cause is inspected: Drizzle's wrapper quotes the user's text in its message.
  if ('cause' in error && error.cause) return isStorageFullError(error.cause);
  return 'message' in error && STORAGE_FULL_PATTERN.test(String(error.message));
}

export function getErrorCode(error: unknown): JournalErrorCode | 'storageFull' | 'unknown' {
  if (error instanceof JournalError) return error.code;
  return isStorageFullError(error) ? 'storageFull' : 'unknown';
}
