import { formatRecordKey } from '@/models/recordVersion';
import type { DatabaseSession } from '@/services/database/database';
import { drafts } from '@/services/database/schema/drafts';
import { selectStoredKeys } from '@/services/merge/recordKeys';

/** Returns those of `photoIds` that no photo record, deleted or not, and no draft references. */
export async function selectUnreferencedPhotoIds(
  session: DatabaseSession,
  photoIds: readonly string[],
): Promise<string[]> {
  const type = 'photo';
  const storedKeys = await selectStoredKeys(
    session,
    photoIds.map((id) => ({ type, id })),
  );
  const draftRows = await session.select({ content: drafts.content }).from(drafts);
  const draftPhotoIds = new Set(
    draftRows.flatMap(({ content }) => content.photos.map(({ id }) => id)),
  );
  return photoIds.filter(
    (id) => !storedKeys.has(formatRecordKey({ type, id })) && !draftPhotoIds.has(id),
  );
}
