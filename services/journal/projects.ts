import { and, eq, gt, not } from 'drizzle-orm';

import { type ProjectInput, projectInputSchema } from '@/models/project';
import type { Project } from '@/models/records';
import { assertActionAllowed, type Tier } from '@/models/tier';
import type { Database, DatabaseSession } from '@/services/database/database';
import { projects } from '@/services/database/schema/records';
import { deletions } from '@/services/database/schema/recordState';
import { createSyncFields, updateRecord, writeRecords } from '@/services/database/writeRecords';

export function createProject(
  database: Database,
  tier: Tier,
  input: ProjectInput,
): Promise<Project> {
  return database.runTransaction(async (transaction) => {
    const fields = projectInputSchema.parse(input);
    const projectCount = await transaction.$count(projects, not(projects.deleted));
    assertActionAllowed(tier, { type: 'addProject', projectCount });

    const project: Project = {
      ...createSyncFields(),
      ...fields,
      description: fields.description || null,
      createdAt: Date.now(),
    };
    await writeRecords(transaction, 'project', [project]);
    return project;
  });
}

/** Writes only the fields in `changes`, so a field that synced in during editing is kept. */
export function updateProject(
  database: Database,
  projectId: string,
  changes: Partial<ProjectInput>,
): Promise<Project> {
  return database.runTransaction(async (transaction) => {
    const { description, ...fields } = projectInputSchema.partial().parse(changes);
    return updateRecord(transaction, 'project', projectId, {
      ...fields,
      ...(description !== undefined && { description: description || null }),
    });
  });
}

/** Marks only the project. Queries hide its descendants. */
export async function deleteProject(database: Database, projectId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    updateRecord(transaction, 'project', projectId, { deleted: true }),
  );
}

async function countProjectsCreatedSinceDeletion(
  session: DatabaseSession,
  projectId: string,
): Promise<number> {
  const [deletion] = await session
    .select()
    .from(deletions)
    .where(and(eq(deletions.type, 'project'), eq(deletions.id, projectId)));
  if (!deletion) return 0;
  return session.$count(
    projects,
    and(not(projects.deleted), gt(projects.createdAt, deletion.learnedAt)),
  );
}

export function restoreProject(database: Database, tier: Tier, projectId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const newerProjectCount = await countProjectsCreatedSinceDeletion(transaction, projectId);
    assertActionAllowed(tier, { type: 'restoreProject', newerProjectCount });
    await updateRecord(transaction, 'project', projectId, { deleted: false });
  });
}
