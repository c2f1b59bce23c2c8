import { range } from 'es-toolkit';

import { addLocalDays } from '@/models/localDate';
import { getSearchTerms } from '@/models/searchText';
import { deleteEntry, restoreEntry } from '@/services/journal/entries';
import { deleteProject } from '@/services/journal/projects';
import { searchEntries } from '@/services/journal/searchEntries';
import { createTestDatabase } from '@/test/support/createTestDatabase';
import { editEntry, insertEntry, insertProject } from '@/test/support/journalBuilders';

let database;
let projectId;

beforeEach(async () => {
  database = createTestDatabase();
  projectId = (await insertProject(database)).id;
});

async function findNotes(text, filter = {}) {
  const { hits } = await searchEntries(database, { terms: getSearchTerms(text), ...filter });
  return hits.map((hit) => hit.bodyPlain);
}

test.each([
  ['木材', '東京で木材を買った'],
  ['🔴', 'Marked 🔴 for scrap'],
  ['AN3-5A', 'Four an3-5a bolts'],
  ['3/16"', 'A 3/16" bit'],
  ['3/16"', 'A 3/16” bit'],
  ['3/16”', 'A 3/16″ bit'],
  ['1/2', 'A ½ inch dowel'],
  ['100%', 'Dimmer at 100%'],
  ['EBENE', 'Placage d’ébène'],
  ['masse', 'Die Maße stimmen'],
  ['ΠΡΟΣ', 'προσοχή'],
  ['خشب', 'خَشَب'],
  ['%', '2% duty'],
  ['_', 'LED_PIN'],
  ['*', '2*4'],
  ['?', 'Why?'],
  ['[knob]', 'gamma[knob]'],
  ["'; --", "x'; -- y"],
  ['after', 'before\0after'],
])('finds %j only in %j', async (searchText, text) => {
  await insertEntry(database, { projectId, text });
  await insertEntry(database, { projectId, text: 'Bought 100 nails' });

  expect(await findNotes(searchText)).toEqual([text]);
});

test('requires every word, in any order', async () => {
  await insertEntry(database, { projectId, text: 'Brass on walnut' });
  await insertEntry(database, { projectId, text: 'Brass on oak' });

  expect(await findNotes(' walnut  brass ')).toEqual(['Brass on walnut']);
});

test('omits the text that an edit removed', async () => {
  const entry = await insertEntry(database, { projectId, text: 'Brass' });
  await editEntry(database, entry.id, { text: 'Steel' });

  expect(await findNotes('brass')).toEqual([]);
});

test('omits a deleted entry', async () => {
  const entry = await insertEntry(database, { projectId, text: 'Brass' });
  await deleteEntry(database, entry.id);

  expect(await findNotes('brass')).toEqual([]);
});

test('finds a restored entry', async () => {
  const entry = await insertEntry(database, { projectId, text: 'Brass' });
  await deleteEntry(database, entry.id);
  await restoreEntry(database, entry.id);

  expect(await findNotes('brass')).toEqual(['Brass']);
});

test('returns every match once across pages', async () => {
  const dates = range(60).map((index) => addLocalDays('2026-06-01', -index));
  for (const localDate of dates) await insertEntry(database, { projectId, localDate });

  const firstPage = await searchEntries(database, { terms: ['sanded'] });
  const lastPage = await searchEntries(database, { terms: ['sanded'] }, firstPage.nextOffset);

  expect([firstPage.nextOffset, lastPage.nextOffset]).toEqual([50, null]);
  expect([...firstPage.hits, ...lastPage.hits].map((hit) => hit.localDate)).toEqual(dates);
});

describe('with two projects', () => {
  let canoeId;

  beforeEach(async () => {
    canoeId = (await insertProject(database, { name: 'Canoe' })).id;
    await insertEntry(database, { projectId, text: 'Brass nut', localDate: '2026-02-01' });
    await insertEntry(database, {
      projectId: canoeId,
      text: 'Brass bolt',
      localDate: '2026-02-02',
    });
    await insertEntry(database, { projectId, text: 'Brass pin', localDate: '2026-02-03' });
  });

  test('groups hits by project, newest first', async () => {
    expect(await findNotes('brass')).toEqual(['Brass pin', 'Brass nut', 'Brass bolt']);
  });

  test('counts the matches of each project', async () => {
    const { matchCounts } = await searchEntries(database, { terms: ['brass'] });

    expect(matchCounts).toEqual({ [projectId]: 2, [canoeId]: 1 });
  });

  test('searches one project', async () => {
    expect(await findNotes('brass', { projectId: canoeId })).toEqual(['Brass bolt']);
  });

  test('omits a deleted project', async () => {
    await deleteProject(database, projectId);

    expect(await findNotes('brass')).toEqual(['Brass bolt']);
  });
});
