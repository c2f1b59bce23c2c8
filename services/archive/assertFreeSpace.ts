import { ArchiveError } from '@/models/archive/archiveError';

import type { ArchiveService } from './archiveService';

/** Stays free, so that the database can still commit. */
const RESERVED_BYTES = 20e6;

export async function assertFreeSpace(
  archiveService: ArchiveService,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await archiveService.getFreeByteCount();
  const byteCount = requiredByteCount + RESERVED_BYTES - freeByteCount;
  if (byteCount <= 0) return;
  throw new ArchiveError(
    'insufficientSpace',
    `freeByteCount ${freeByteCount} is too low for requiredByteCount ${requiredByteCount}`,
    { byteCount },
  );
}
