import { palettes } from '@/constants/palettes';
import { MAX_PROJECT_NAME_LENGTH, MAX_STORY_NAME_LENGTH } from '@/models/limits';
import { ANIMATED_THEME_IDS } from '@/models/theme';
import { WIDGET_NAMES } from '@/models/widgetSnapshot';
import { deleteEntry } from '@/services/journal/entries';
import { deleteStory } from '@/services/journal/stories';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';

import { createWidgetJournal } from './support/createWidgetJournal';
import {
  findModifier,
  publishAndRender,
  publishWidgets,
  renderWidget,
  selectWidgetStory,
  widgetDirectory,
} from './support/homeScreen';
import { getIosTimelines } from './support/iosHomeScreen';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-11-14T18:00') });
});

describe.each([
  ['free', {}],
  ['themed', { isPro: true, themeId: 'sunset' }],
])('%s', (_tier, settings) => {
  test('Recent Entries shows the latest three entries', async () => {
    const { services, addEntry } = await createWidgetJournal(settings);
    await addEntry({ text: 'Sketch', localDate: '2026-11-01' });
    await addEntry({ text: 'Base', localDate: '2026-11-11', photoCount: 1 });
    await addEntry({ text: 'Cord', localDate: '2026-11-12' });
    await addEntry({ text: 'First light', localDate: '2026-11-14', photoCount: 1 });

    const { texts } = await publishAndRender(services, 'RecentEntries');

    expect(texts).toEqual([
      ...['First light', 'Desk Lamp', 'TODAY'],
      ...['Aa', 'Cord', 'Desk Lamp', 'NOV 12'],
      ...['Base', 'Desk Lamp', 'NOV 11'],
    ]);
  });

  test('a row shows the first photo of its entry', async () => {
    const { services, addEntry } = await createWidgetJournal(settings);
    const { photoIds } = await addEntry({ photoCount: 2 });

    const { images } = await publishAndRender(services, 'RecentEntries');

    expect(images.at(-1)).toContain(photoIds[0]);
  });

  test('Recent Entries offers a new entry when there is none', async () => {
    const { services } = await createWidgetJournal(settings);

    const { texts, urls } = await publishAndRender(services, 'RecentEntries');

    expect(texts).toContain('No entries yet');
    expect(urls).toEqual(['benchlight:///entry/new']);
  });

  test.each([
    ['small', ['days', '2 entries']],
    ['medium', ['days · 2 entries', 'Oct 17', 'Nov 14']],
  ])('%s Story Progress shows the duration and the entry count', async (family, captions) => {
    const { services, story, addEntry } = await createWidgetJournal(settings);
    await addEntry({ localDate: '2026-10-17' });
    await addEntry({ localDate: '2026-11-14' });
    await selectWidgetStory(services, story.id);

    const { texts } = await publishAndRender(services, 'StoryProgress', { family });

    expect(texts).toEqual(['WIRING', 'Desk Lamp', '29', ...captions]);
  });

  test('Story Progress asks for a story until one is chosen', async () => {
    const { services } = await createWidgetJournal(settings);

    const { texts, urls } = await publishAndRender(services, 'StoryProgress');

    expect(texts).toContain('Pick a story');
    expect(urls).toEqual(['benchlight:///settings/widgets']);
  });

  test('Story Progress shows a story without entries as not started', async () => {
    const { services, story } = await createWidgetJournal(settings);
    await selectWidgetStory(services, story.id);

    const { texts } = await publishAndRender(services, 'StoryProgress');

    expect(texts).toEqual(['WIRING', 'Desk Lamp', 'Not started', 'No entries yet']);
  });

  test('Story Progress says that its story was deleted', async () => {
    const { services, database, story } = await createWidgetJournal(settings);
    await selectWidgetStory(services, story.id);
    await deleteStory(database, story.id);

    const { texts } = await publishAndRender(services, 'StoryProgress');

    expect(texts).toContain('Story deleted');
  });

  test('Quick Entry names the project', async () => {
    const { services } = await createWidgetJournal(settings);

    const { texts } = await publishAndRender(services, 'QuickEntry');

    expect(texts).toEqual(['New entry', 'Desk Lamp']);
  });

  test.each(WIDGET_NAMES)('%s limits the longest names to two lines', async (name) => {
    const { services, database } = await createWidgetJournal(settings);
    const { id: projectId } = await insertProject(database, {
      name: 'W'.repeat(MAX_PROJECT_NAME_LENGTH),
    });
    const story = await insertStory(database, {
      projectId,
      name: 'W'.repeat(MAX_STORY_NAME_LENGTH),
    });
    await insertEntry(database, { projectId, storyIds: [story.id], text: 'W'.repeat(5000) });
    await services.settingsStore.updateSettings({ lastProjectId: projectId });
    await selectWidgetStory(services, story.id);

    const { nodes } = await publishAndRender(services, name);

    const lineLimits = nodes
      .filter(({ props }) => props.text?.startsWith('WWW'))
      .map((node) => node.props.maxLines ?? findModifier(node, 'lineLimit')?.limit);
    expect([1, 2]).toContain(Math.max(...lineLimits));
  });
});

test('Quick Entry offers a new project when there is none', async () => {
  const { texts } = await publishAndRender(createTestServices(), 'QuickEntry');

  expect(texts).toContain('New project');
});

test.each([
  ['light', palettes.classicLight],
  ['dark', palettes.classicDark],
])('without Pro, a widget is Classic %s whatever theme is stored', async (colorScheme, palette) => {
  const { services } = await createWidgetJournal({ themeId: 'sunset' });

  const { json, images } = await publishAndRender(services, 'QuickEntry', { colorScheme });

  expect(json).toContain(palette.accent.toLowerCase());
  expect(images).toEqual([]);
});

test.each(ANIMATED_THEME_IDS)(
  'with Pro, a widget has the colors and still of %s',
  async (themeId) => {
    const { services } = await createWidgetJournal({ isPro: true, themeId });

    const { json, images } = await publishAndRender(services, 'QuickEntry');

    expect(json).toContain(palettes[themeId].accent.toLowerCase());
    expect(images).toEqual([expect.stringContaining(`${themeId}-square`)]);
  },
);

test('"Today" becomes a date after midnight without the app running', async () => {
  const { services, addEntry } = await createWidgetJournal();
  await addEntry({ localDate: '2026-11-14' });
  await publishWidgets(services);

  jest.setSystemTime(new Date('2026-11-15T00:00'));

  expect((await renderWidget('RecentEntries')).texts.at(-1)).toBe('NOV 14');
});

test('a deleted entry leaves no text or photo in widget storage', async () => {
  const readStorage = () =>
    JSON.stringify([getIosTimelines(), widgetDirectory.list().map((file) => file.textSync())]);
  const { services, database, story, addEntry } = await createWidgetJournal();
  const entry = await addEntry({ text: 'Secret recipe', photoCount: 1 });
  const entryPattern = new RegExp(`Secret recipe|${entry.photoIds[0]}`);
  await selectWidgetStory(services, story.id);
  await publishWidgets(services);
  expect(readStorage()).toMatch(entryPattern);

  await deleteEntry(database, entry.id);
  await publishWidgets(services);

  expect(readStorage()).not.toMatch(entryPattern);
});
