import { STORY_COLORS } from '@/constants/palettes';
import { suggestStoryColor } from '@/models/story';
import { findEntry } from '@/services/journal/entryQueries';
import { deleteStory, mergeStories, restoreStory, updateStory } from '@/services/journal/stories';
import { findStory } from '@/services/journal/storyQueries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';

const NAME_TAKEN = { code: 'storyNameTaken' };

let database;
let projectId;
let wiring;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
  wiring = await insertNamedStory('Wiring');
});

function insertNamedStory(name) {
  return insertStory(database, { projectId, name });
}

function insertTaggedEntry(...stories) {
  return insertEntry(database, { projectId, storyIds: stories.map(({ id }) => id) });
}

describe('createStory', () => {
  test('accepts 39 letters and a joined emoji as 40 characters', async () => {
    const name = `${'a'.repeat(39)}👩‍🔧`;

    expect(await insertNamedStory(name)).toMatchObject({ name });
  });

  test('rejects 41 characters', async () => {
    await expect(insertNamedStory('a'.repeat(41))).rejects.toThrow('storyNameTooLong');
  });

  test('rejects a blank name', async () => {
    await expect(insertNamedStory(' \n ')).rejects.toThrow('storyNameRequired');
  });

  test.each([
    ['Dry fit', ' dry   FIT '],
    ['Maße', 'MASSE'],
    ['Caf\u00e9', 'Cafe\u0301'],
  ])('treats "%s" and "%s" as the same name', async (name, equivalentName) => {
    await insertNamedStory(name);

    await expect(insertNamedStory(equivalentName)).rejects.toMatchObject(NAME_TAKEN);
  });

  test('accepts a name that another project uses', async () => {
    const canoe = await insertProject(database, { name: 'Canoe' });

    const story = await insertStory(database, { projectId: canoe.id, name: 'Wiring' });

    expect(story.name).toBe('Wiring');
  });

  test('accepts the name of a deleted story', async () => {
    await deleteStory(database, wiring.id);

    expect(await insertNamedStory('Wiring')).toMatchObject({ name: 'Wiring' });
  });
});

describe('updateStory', () => {
  test('changes the case of its own name', async () => {
    await updateStory(database, wiring.id, { name: 'WIRING', color: wiring.color });

    expect(await findStory(database, wiring.id)).toMatchObject({ name: 'WIRING' });
  });

  test('rejects the name of another story', async () => {
    await insertNamedStory('Design');

    const update = updateStory(database, wiring.id, { name: 'design', color: wiring.color });

    await expect(update).rejects.toMatchObject(NAME_TAKEN);
  });

  test('keeps updatedAt for unchanged input', async () => {
    const story = await updateStory(database, wiring.id, { name: 'Wiring', color: wiring.color });

    expect(story.updatedAt).toBe(wiring.updatedAt);
  });
});

describe('deleteStory', () => {
  test('keeps the entries, without the tag', async () => {
    const entry = await insertTaggedEntry(wiring);

    await deleteStory(database, wiring.id);

    expect(await findEntry(database, entry.id)).toMatchObject({ stories: [] });
  });
});

describe('restoreStory', () => {
  test('restores the tags', async () => {
    await insertTaggedEntry(wiring);
    await deleteStory(database, wiring.id);

    await restoreStory(database, wiring.id);

    expect(await findStory(database, wiring.id)).toMatchObject({ entryCount: 1 });
  });

  test('rejects a story whose name has been reused', async () => {
    await deleteStory(database, wiring.id);
    await insertNamedStory('Wiring');

    await expect(restoreStory(database, wiring.id)).rejects.toMatchObject(NAME_TAKEN);
  });
});

describe('mergeStories', () => {
  test('tags each entry of either story with the target once', async () => {
    const design = await insertNamedStory('Design');
    await insertTaggedEntry(wiring);
    await insertTaggedEntry(design);
    await insertTaggedEntry(wiring, design);

    await mergeStories(database, wiring.id, design.id);

    expect(await findStory(database, design.id)).toMatchObject({ entryCount: 3 });
  });

  test('deletes the source', async () => {
    const design = await insertNamedStory('Design');

    await mergeStories(database, wiring.id, design.id);

    expect(await findStory(database, wiring.id)).toBeNull();
  });

  test('rejects a deleted target', async () => {
    const design = await insertNamedStory('Design');
    await deleteStory(database, design.id);

    await expect(mergeStories(database, wiring.id, design.id)).rejects.toThrow('is deleted');
  });

  test('rejects a target in another project', async () => {
    const canoe = await insertProject(database, { name: 'Canoe' });
    const hull = await insertStory(database, { projectId: canoe.id, name: 'Hull' });

    await expect(mergeStories(database, wiring.id, hull.id)).rejects.toThrow('not another story');
  });
});

describe('suggestStoryColor', () => {
  test('returns the first unused color', () => {
    expect(suggestStoryColor([wiring])).toBe(STORY_COLORS[1]);
  });
});
