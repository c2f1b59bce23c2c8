import { union } from 'es-toolkit';

import type { DriveClient } from './createDriveClient';
import { createStoreId, listStoreFiles } from './storeFiles';

/**
 * Changes the store ids around a removal, so that every device resyncs: before it, in case this
 * device never finishes, and after it, for a device that resynced in between. `removeFiles` calls
 * `announceRemoval` before each deletion.
 */
export async function runRemoval(
  client: DriveClient,
  removeFiles: (announceRemoval: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const addedStoreIds: string[] = [];
  let isAnnounced = false;

  await removeFiles(async () => {
    if (isAnnounced) return;
    isAnnounced = true;
    const storeId = await createStoreId(client);
    if (storeId) addedStoreIds.push(storeId);
    // Deleting the ids also changes the set, and needs no storage.
    else await client.deleteFiles((await listStoreFiles(client)).storeIds);
  });

  // A second id remains from a removal that was interrupted after its last deletion.
  const storeIds = union((await listStoreFiles(client)).storeIds, addedStoreIds);
  if (isAnnounced || storeIds.length > 1) {
    await createStoreId(client);
    await client.deleteFiles(storeIds);
  }
}
