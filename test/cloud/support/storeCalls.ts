import { encodeWireRecord, mergeWireRecords } from '@/models/wireRecord';
import { buildEntryVersion } from '@/test/merge/versionBuilders';

export const buildEntry = (text = 'Sanded the base') =>
  encodeWireRecord(buildEntryVersion({ text }));

/** Starts a sync as the engine does. Returns the last page, with the records of all pages. */
export async function pullAllPages(store, token = null) {
  await store.getAccountStatus();
  const records = [];
  let page = { token, hasMore: true };
  while (page.hasMore) {
    page = await store.pullSinceToken(page.token);
    records.push(...page.records);
  }
  return { ...page, records };
}

/** Returns the sorted notes that a new device holds after merging everything in the cloud. */
export async function readCloudNotes(cloud) {
  const { records } = await pullAllPages(cloud.createStore());
  const { winners, conflicts } = mergeWireRecords(records);
  return [...winners, ...conflicts].flatMap(({ bodyPlain }) => bodyPlain ?? []).sort();
}
