import type { DeletedItem } from '@/models/recentlyDeleted';
import { hasContent } from '@/models/recordVersion';
import { readVersions } from '@/services/merge/readVersions';
import type { Services } from '@/services/services';

import { purgeRecords } from './purgeRecords';
import { selectUnreferencedPhotoIds } from './selectUnreferencedPhotoIds';

/** Delete now: purges `items` and their files. An item that was restored meanwhile is kept. */
export async function purgeDeletedItems(
  { database, photoStorage }: Pick<Services, 'database' | 'photoStorage'>,
  items: readonly Pick<DeletedItem, 'type' | 'id'>[],
): Promise<void> {
  const photoIds = await database.runTransaction(async (transaction) => {
    const versions = await readVersions(transaction, items);
    const deletedVersions = [...versions.values()]
      .filter(hasContent)
      .filter(({ deleted }) => deleted);
    return selectUnreferencedPhotoIds(
      transaction,
      await purgeRecords(transaction, deletedVersions),
    );
  });
  for (const photoId of photoIds) await photoStorage.deletePhoto(photoId);
}
