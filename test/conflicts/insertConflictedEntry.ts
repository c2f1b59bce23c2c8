import { openEntryDraft } from '@/services/journal/drafts';
import { findEntry } from '@/services/journal/entryQueries';
import { saveEntry } from '@/services/journal/saveEntry';
import { changeDraft, insertEntry, insertProject, PRO_TIER } from '@/test/support/journalBuilders';

/** Saves each of `texts` from the same base. The last is the note, and the others are conflicts. */
export async function insertConflictedEntry(database, texts) {
  const { id } = await insertEntry(database, { projectId: (await insertProject(database)).id });
  const draft = await openEntryDraft(database, id);
  for (const text of texts) await saveEntry(database, PRO_TIER, changeDraft(draft, { text }));
  return findEntry(database, id);
}
