import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

import { palettes } from '@/constants/palettes';
import { deleteProject } from '@/services/journal/projects';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { renderApp } from '@/test/support/renderApp';
import { pressButton, pressControl } from '@/test/support/screenActions';
import { paths } from '@/utils/routes';

const NOTES = ['Step 1', 'Step 2', 'Step 3', 'Step 4'];
let database;
let canoeProjectId;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 10, 14, 12) });
  const services = createTestServices();
  database = services.database;
  const { id: projectId } = await insertProject(database);
  for (const [index, text] of NOTES.entries()) {
    await insertEntry(database, {
      projectId,
      text,
      localDate: '2026-03-07',
      clockTime: `1${index}:00`,
    });
  }
  canoeProjectId = (await insertProject(database, { name: 'Canoe' })).id;
  await insertEntry(database, {
    projectId: canoeProjectId,
    text: 'Bent the ribs',
    localDate: '2025-12-20',
  });
  await renderApp(services, paths.calendar);
});

async function filterByCanoe() {
  await pressButton('All projects');
  await pressControl('radio', /^Canoe/);
}

test('check 7: a day with 4 entries has the 4+ shade, and tapping it lists them', async () => {
  const month = await screen.findByLabelText('March 2026, 4 entries, 1 active day');
  const { heatmap } = palettes.classicLight;
  const fills = within(month)
    .UNSAFE_getAllByType(Path)
    .map((path) => path.props.fill);
  expect(fills).toEqual([heatmap[0], heatmap[3]]);

  fireEvent.press(month);
  await pressButton('Sunday, March 8, 0 entries');
  await pressButton('Saturday, March 7, 4 entries');

  const rows = await screen.findAllByText(/^Step/);
  expect(rows.map((row) => row.props.children)).toEqual(NOTES);
});

test('says when the selected day has no entries', async () => {
  await pressButton(/^April 2026/);

  expect(await screen.findByText('No entries on this day.')).toBeOnTheScreen();
});

test('shows the previous year', async () => {
  await pressButton('Previous year');

  expect(await screen.findByLabelText(/^December 2025, 1 entry/)).toBeOnTheScreen();
});

test('moves from January to the latest entry of the previous December', async () => {
  await pressButton(/^January 2026/);

  await pressButton('Previous month');

  expect(await screen.findByText('Bent the ribs')).toBeOnTheScreen();
});

test('narrows the year to the filtered project', async () => {
  await filterByCanoe();

  expect(await screen.findByText('No entries in 2026')).toBeOnTheScreen();
});

test('shows all projects once the filtered project is deleted', async () => {
  await filterByCanoe();

  await act(() => deleteProject(database, canoeProjectId));

  expect(await screen.findByLabelText(/^March 2026, 4 entries/)).toBeOnTheScreen();
});

test('closes the month sheet only while one of its entries is open', async () => {
  await pressButton(/^March 2026/);

  await pressButton(/^Step 2/);
  expect(screen.queryByLabelText('Next month')).toBeNull();

  act(() => router.back());
  expect(await screen.findByLabelText('Saturday, March 7, 4 entries')).toBeSelected();
});
