import { ArchiveError } from '@/models/archive/archiveError';
import { getErrorCode } from '@/models/errors';

/** ZIP libraries have no common code for damage, so every failure but a full disk counts as such. */
export function throwReadError(error: unknown): never {
  if (getErrorCode(error) === 'storageFull') throw error;
  throw new ArchiveError('damaged', `The archive is unreadable: ${String(error)}`);
}
