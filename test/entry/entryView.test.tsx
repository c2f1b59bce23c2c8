import { range } from 'es-toolkit';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { fonts } from '@/constants/theme';
import { openEntryDraft, storeDraft } from '@/services/journal/drafts';
import { findEntry } from '@/services/journal/entryQueries';
import { insertConflictedEntry } from '@/test/conflicts/insertConflictedEntry';
import { createTestServices } from '@/test/support/createTestServices';
import {
  changeDraft,
  editEntry,
  insertEntry,
  insertProject,
  insertStory,
} from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getEntryPath, getSearchPath, getStoryPath } from '@/utils/routes';

import { buildLink, buildParagraph, buildRichNote, buildText } from './noteBuilders';

let services;
let database;
let projectId;

beforeEach(async () => {
  services = createTestServices();
  database = services.database;
  projectId = (await insertProject(database)).id;
});

async function renderEntry(fields = {}) {
  const entry = await insertEntry(database, { projectId, ...fields });
  await renderApp(services, getEntryPath(entry.id));
  await advanceTime();
  return entry;
}

describe('note', () => {
  test('sets bold italic text in its own font file', async () => {
    await renderEntry({
      note: buildRichNote(buildParagraph('A ', buildText('tight', 'bold', 'italic'))),
    });

    expect(screen.getByText('tight')).toHaveStyle({ fontFamily: fonts.sansSemiBoldItalic });
  });

  test('opens a link', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderEntry({
      note: buildRichNote(buildParagraph(buildLink('Plans', 'https://example.com'))),
    });

    fireEvent.press(screen.getByRole('link', { name: 'Plans' }));

    expect(openUrl).toHaveBeenCalledWith('https://example.com');
  });

  test('mounts only the first of 5,000 paragraphs', async () => {
    await renderEntry({
      text: range(5000)
        .map((index) => `Rivet ${index}`)
        .join('\n'),
    });

    expect(screen.getAllByText(/^Rivet/).length).toBeLessThan(100);
  });
});

describe('Entry View', () => {
  test('shows no day number before the project’s start', async () => {
    await renderEntry({ localDate: '2025-12-31' });

    expect(screen.getByText('Sanded the base')).toBeOnTheScreen();
    expect(screen.queryByText(/^Day /)).toBeNull();
  });

  test('opens a story from its chip', async () => {
    const story = await insertStory(database, { projectId });
    await renderEntry({ storyIds: [story.id] });

    await pressButton('Open story Wiring');

    expect(screen).toHavePathname(getStoryPath(story.id));
  });

  test('steps to the next entry of the same project', async () => {
    const canoeId = (await insertProject(database, { name: 'Canoe' })).id;
    await insertEntry(database, { projectId: canoeId, localDate: '2026-01-02' });
    await insertEntry(database, { projectId, localDate: '2026-01-03' });
    await renderEntry({ localDate: '2026-01-01' });

    await pressButton('Next entry');

    expect(screen.getByText('Day 3')).toBeOnTheScreen();
  });

  test('disables Previous on the first entry', async () => {
    await renderEntry();

    expect(screen.getByRole('button', { name: 'Previous entry' })).toBeDisabled();
  });

  test('reports an unsaved draft', async () => {
    const entry = await renderEntry();
    const draft = changeDraft(await openEntryDraft(database, entry.id), { text: 'Oiled' });

    await act(() => storeDraft(database, draft));

    expect(await screen.findByText('You have unsaved changes')).toBeOnTheScreen();
  });

  test('deletes the entry after confirmation', async () => {
    const entry = await renderEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await findEntry(database, entry.id)).toBeNull();
  });

  test('restores the entry on Undo', async () => {
    const entry = await renderEntry();
    await pressButton('Delete entry');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await findEntry(database, entry.id)).toEqual(entry);
  });

  test('opens the viewer at the pressed photo', async () => {
    await renderEntry({ photoCount: 4 });

    await pressButton('Photo 3 of 4');

    expect(screen.getByRole('heading', { name: '3 of 4' })).toBeOnTheScreen();
  });
});

describe('conflict sheet', () => {
  async function openConflictSheet() {
    const entry = await insertConflictedEntry(database, ['Cut ash', 'Cut oak']);
    await renderApp(services, getEntryPath(entry.id));
    await pressButton('Review');
    return entry;
  }

  test('replaces the note on Use other', async () => {
    await openConflictSheet();

    await pressButton('Use other');

    expect(screen.getByText(/^Cut/)).toHaveTextContent('Cut ash');
  });

  test('asks again when the note changed after it opened', async () => {
    const entry = await openConflictSheet();
    await act(() => editEntry(database, entry.id, { text: 'Cut elm' }));
    await advanceTime();

    await pressButton('Use other');

    expect(screen.getByText('This note just changed')).toBeOnTheScreen();
  });
});

describe('from Search', () => {
  async function typeSearch(text) {
    fireEvent.changeText(screen.getByLabelText('Search your notes'), text);
    await advanceTime(200);
  }

  test('opens a result', async () => {
    const entry = await insertEntry(database, { projectId });
    await renderApp(services, getSearchPath());
    await typeSearch('base sand');

    await pressButton(/^Sanded the base/);

    expect(screen).toHavePathname(getEntryPath(entry.id));
  });

  test('widens an empty search of one project to all projects', async () => {
    await insertEntry(database, { projectId });
    await renderApp(services, getSearchPath((await insertProject(database, { name: 'Canoe' })).id));
    await typeSearch('sanded');

    await pressButton('Search all projects');

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });
});
