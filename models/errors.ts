/** Each code has a message for users under the same key in `locales/en/errors.json`. */
type JournalErrorCode =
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

const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  // Only the root cause is inspected: Drizzle's wrapper quotes the user's text in its message.
  if ('cause' in error && error.cause) return isDiskFullError(error.cause);
  return 'message' in error && DISK_FULL_PATTERN.test(String(error.message));
}

export function getErrorCode(error: unknown): JournalErrorCode | 'storageFull' | 'unknown' {
  if (error instanceof JournalError) return error.code;
  return isDiskFullError(error) ? 'storageFull' : 'unknown';
}
