import { differenceBy, isEqual, keyBy } from 'es-toolkit';

import type { EntryPhoto } from '@/models/entry';
import type { Photo } from '@/models/records';
import type { Transaction } from '@/services/database/database';
import { readRecords } from '@/services/database/readRecords';
import { applyChanges, createSyncFields, writeRecords } from '@/services/database/writeRecords';

/** Writes the additions, removals and reordering that turn `basePhotos` into `photos`. */
export async function updateEntryPhotos(
  transaction: Transaction,
  entryId: string,
  photos: EntryPhoto[],
  basePhotos: EntryPhoto[] = [],
): Promise<void> {
  if (isEqual(photos, basePhotos)) return;

  const basePhotoIds = basePhotos.map(({ id }) => id);
  const storedPhotos = await readRecords(transaction, 'photo', basePhotoIds);
  const storedPhotosById = keyBy(storedPhotos, ({ id }) => id);

  const keptPhotos = photos.map((photo, order): Photo => {
    const storedPhoto = storedPhotosById[photo.id];
    return storedPhoto
      ? applyChanges(storedPhoto, { order })
      : { ...createSyncFields(), ...photo, entryId, order };
  });
  const removedPhotos = differenceBy(storedPhotos, photos, ({ id }) => id).map((photo) =>
    applyChanges(photo, { deleted: true }),
  );

  const changedPhotos = [...keptPhotos, ...removedPhotos].filter(
    (photo) => photo !== storedPhotosById[photo.id],
  );
  await writeRecords(transaction, 'photo', changedPhotos);
}
