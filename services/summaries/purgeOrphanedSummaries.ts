import { and, eq } from 'drizzle-orm';

import type { Transaction } from '@/services/database/database';
import { summaries } from '@/services/database/schema/records';
import { purgedTombstones } from '@/services/database/schema/recordState';
import { updateRecord } from '@/services/database/writeRecords';
import { purgeRecords } from '@/services/deletion/purgeRecords';

/** Purges the summaries of purged stories. A summary's parent is the project, so none cascades. */
export async function purgeOrphanedSummaries(transaction: Transaction): Promise<void> {
  const orphanedSummaries = await transaction
    .select({ id: summaries.id })
    .from(summaries)
    .innerJoin(
      purgedTombstones,
      and(eq(purgedTombstones.type, 'story'), eq(purgedTombstones.id, summaries.targetId)),
    );
  for (const { id } of orphanedSummaries) {
    // Only a deleted record leaves a tombstone, which removes it from the other devices.
    await updateRecord(transaction, 'summary', id, { deleted: true });
    await purgeRecords(transaction, [{ type: 'summary', id }]);
  }
}
