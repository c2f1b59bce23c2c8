import { drafts } from '@/services/database/schema/drafts';
import { entries } from '@/services/database/schema/records';
import { readTable } from '@/test/support/journalBuilders';

export function readEntries({ database }) {
  return readTable(database, entries);
}

export function readDrafts({ database }) {
  return readTable(database, drafts);
}

export async function readDraftTexts(services) {
  return (await readDrafts(services)).map(({ content }) => content.note.bodyPlain);
}
