import type { JournalSnapshot } from '@/models/archive/journalFile';
import { hasUnsavedWork } from '@/models/draft';
import type { EntryListItem } from '@/models/entry';
import { EMPTY_NOTE, type Note } from '@/models/note';
import type { ProjectOverview } from '@/models/project';
import { RECORD_TYPES } from '@/models/records';
import { type ContentVersion, hasContent, type RecordVersion } from '@/models/recordVersion';
import type { StoryOverview } from '@/models/story';
import type { Database, DatabaseSession } from '@/services/database/database';
import { type RecordTable, recordTables } from '@/services/database/recordTables';
import { purgedTombstones } from '@/services/database/schema/recordState';
import { listAllDrafts } from '@/services/journal/drafts';
import { listEntries } from '@/services/journal/entryQueries';
import { listProjects } from '@/services/journal/projectQueries';
import { listStories } from '@/services/journal/storyQueries';

export interface BuildLogEntry extends EntryListItem {
  note: Note;
}

/** What the page of one live project shows. */
export interface BuildLog {
  project: ProjectOverview;
  stories: StoryOverview[];
  /** Oldest first. */
  entries: BuildLogEntry[];
}

async function selectAllVersions(session: DatabaseSession): Promise<RecordVersion[]> {
  const versions: RecordVersion[] = [];
  for (const type of RECORD_TYPES) {
    const table: RecordTable = recordTables[type];
    const records = await session.select().from(table);
    for (const record of records) versions.push({ type, ...record } as ContentVersion);
  }
  const tombstones = await session.select().from(purgedTombstones);
  for (const tombstone of tombstones) versions.push({ ...tombstone, purged: true });
  return versions;
}

async function listBuildLogs(database: Database, versions: RecordVersion[]): Promise<BuildLog[]> {
  const entryRecords = versions.filter(hasContent).filter((version) => version.type === 'entry');
  const notesById = new Map<string, Note>(entryRecords.map((entry) => [entry.id, entry]));

  const buildLogs: BuildLog[] = [];
  for (const project of await listProjects(database)) {
    const { id: projectId, entryCount: limit } = project;
    const entries = await listEntries(database, { projectId, order: 'oldestFirst', limit });
    buildLogs.push({
      project,
      stories: await listStories(database, { projectId }),
      entries: entries.map((entry) => ({ ...entry, note: notesById.get(entry.id) ?? EMPTY_NOTE })),
    });
  }
  return buildLogs;
}

/** Holds the database for all of its queries, so that no save or sync can commit between them. */
export function readSnapshot(
  database: Database,
): Promise<{ snapshot: JournalSnapshot; buildLogs: BuildLog[] }> {
  return database.runQuery(async (session) => {
    const lockedDatabase: Database = { ...database, runQuery: async (read) => read(session) };
    const versions = await selectAllVersions(session);
    const drafts = (await listAllDrafts(lockedDatabase)).filter(hasUnsavedWork);
    return {
      snapshot: { exportedAt: Date.now(), versions, drafts },
      buildLogs: await listBuildLogs(lockedDatabase, versions),
    };
  });
}
