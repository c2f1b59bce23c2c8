import { and, eq, not } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';

import { JournalError } from '@/models/errors';
import type { Story } from '@/models/records';
import { findStoryByName, type StoryInput, storyInputSchema } from '@/models/story';
import type { Database, DatabaseSession } from '@/services/database/database';
import { getRecord } from '@/services/database/readRecords';
import { entryStories, stories } from '@/services/database/schema/records';
import { createSyncFields, updateRecord, writeRecords } from '@/services/database/writeRecords';

// Uniqueness is checked on input only, because two offline devices can create the same name.
async function assertNameAvailable(session: DatabaseSession, story: Story): Promise<void> {
  const projectStories = await session
    .select()
    .from(stories)
    .where(and(eq(stories.projectId, story.projectId), not(stories.deleted)));
  const otherStories = projectStories.filter(({ id }) => id !== story.id);
  if (findStoryByName(otherStories, story.name)) {
    throw new JournalError(
      'storyNameTaken',
      `projectId ${story.projectId} already has a story with name "${story.name}"`,
    );
  }
}

export function createStory(
  database: Database,
  projectId: string,
  input: StoryInput,
): Promise<Story> {
  return database.runTransaction(async (transaction) => {
    const fields = storyInputSchema.parse(input);
    const story = { ...createSyncFields(), ...fields, projectId, createdAt: Date.now() };
    await assertNameAvailable(transaction, story);
    await writeRecords(transaction, 'story', [story]);
    return story;
  });
}

export function updateStory(
  database: Database,
  storyId: string,
  input: StoryInput,
): Promise<Story> {
  return database.runTransaction(async (transaction) => {
    const fields = storyInputSchema.parse(input);
    const story = await getRecord(transaction, 'story', storyId);
    if (fields.name !== story.name) await assertNameAvailable(transaction, { ...story, ...fields });
    return updateRecord(transaction, 'story', storyId, fields);
  });
}

/** Marks only the story. Its entries stay, and queries hide its tags. */
export async function deleteStory(database: Database, storyId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    updateRecord(transaction, 'story', storyId, { deleted: true }),
  );
}

/** Reverts `deleteStory`, unless another story has taken the name since. */
export function restoreStory(database: Database, storyId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNameAvailable(transaction, await getRecord(transaction, 'story', storyId));
    await updateRecord(transaction, 'story', storyId, { deleted: false });
  });
}

async function selectTaggedEntryIds(session: DatabaseSession, storyId: string): Promise<string[]> {
  const tags = await session
    .select({ entryId: entryStories.entryId })
    .from(entryStories)
    .where(and(eq(entryStories.storyId, storyId), eq(entryStories.deleted, false)));
  return uniq(tags.map(({ entryId }) => entryId));
}

/** Tags the entries of the source story with the target story, then deletes the source story. */
export function mergeStories(
  database: Database,
  sourceStoryId: string,
  targetStoryId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const source = await getRecord(transaction, 'story', sourceStoryId);
    const target = await getRecord(transaction, 'story', targetStoryId);
    if (target.deleted) throw new JournalError('recordMissing', `storyId ${target.id} is deleted`);
    if (source.id === target.id || source.projectId !== target.projectId) {
      throw new Error(`storyId ${target.id} is not another story of projectId ${source.projectId}`);
    }

    const untaggedEntryIds = difference(
      await selectTaggedEntryIds(transaction, source.id),
      await selectTaggedEntryIds(transaction, target.id),
    );
    const tags = untaggedEntryIds.map((entryId) => ({
      ...createSyncFields(),
      entryId,
      storyId: target.id,
    }));
    await writeRecords(transaction, 'entryStory', tags);
    await updateRecord(transaction, 'story', source.id, { deleted: true });
  });
}
