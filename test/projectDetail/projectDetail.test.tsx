import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { storeDraft } from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { swipeDeck } from '@/test/cards/swipeDeck';
import { createTestServices } from '@/test/support/createTestServices';
import { buildDraft, insertEntry, insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressControl } from '@/test/support/screenActions';
import { getEntryPath, getProjectPath, paths } from '@/utils/routes';

let services;
let projectId;

beforeEach(async () => {
  services = createTestServices();
  projectId = (await insertProject(services.database, { startDate: '2026-01-01' })).id;
});

const addEntry = (fields) => insertEntry(services.database, { projectId, ...fields });

async function addTwoEntries() {
  return {
    older: await addEntry({ text: 'Drew the arm', localDate: '2026-03-01' }),
    newer: await addEntry({ text: 'Cut the base', localDate: '2026-03-22' }),
  };
}

async function renderProject(tab = 'timeline') {
  await renderApp(services, getProjectPath(projectId, tab));
  await advanceTime();
}

async function addEntryFromAnotherScreen(fields) {
  act(() => router.push(paths.privacy));
  await advanceTime();
  await act(() => addEntry(fields));
  await advanceTime();
  act(() => router.back());
  await advanceTime(500);
}

describe('Timeline', () => {
  test('invites the first entry', async () => {
    await renderProject();

    expect(await screen.findByText('Your timeline starts here')).toBeOnTheScreen();
  });

  test('is selected for an unknown tab parameter', async () => {
    await renderProject('unknown');

    expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
  });

  test('gives the entries of one date a single header', async () => {
    await addEntry({ localDate: '2026-01-10' });
    await addEntry({ localDate: '2026-01-10' });
    await renderProject();

    expect(await screen.findAllByText('Day 10')).toHaveLength(1);
  });

  test('marks a gap as earlier when the newest entry is first', async () => {
    await addTwoEntries();
    await renderProject();

    expect(await screen.findByText('3 weeks earlier')).toBeOnTheScreen();
  });

  test('marks a gap as later after the menu reverses the order', async () => {
    await addTwoEntries();
    await renderProject();

    await pressControl('button', 'Project menu');
    await pressControl('radio', /^Oldest first/);

    expect(await screen.findByText('3 weeks later')).toBeOnTheScreen();
  });

  test('lists a draft without counting it', async () => {
    await storeDraft(services.database, buildDraft({ projectId, text: 'Glued rib 4' }));
    await renderProject();

    expect(await screen.findByRole('button', { name: 'Draft: Glued rib 4' })).toBeOnTheScreen();
    expect(screen.getByLabelText('0 entries')).toBeOnTheScreen();
  });

  test('counts the photos that do not fit in the grid', async () => {
    await addEntry({ photoCount: 10 });
    await renderProject();

    expect(await screen.findByText('+7')).toBeOnTheScreen();
  });
});

describe.each(['timeline', 'cards'])('an entry on the %s tab', (tab) => {
  test('keeps the date and time of Auckland in another time zone', async () => {
    const occurredAt = Date.parse('2026-01-01T00:30+13:00');
    await addEntry({ time: { occurredAt, utcOffsetMinutes: 780, localDate: '2026-01-01' } });
    await renderProject(tab);

    expect(await screen.findByText(/^(January 1|Thu, Jan 1)\b/)).toBeOnTheScreen();
    expect(screen.getByText(/00:30$/)).toBeOnTheScreen();
  });

  test('has no day number before the project’s start', async () => {
    await addEntry({ text: 'Bought the board', localDate: '2025-12-31' });
    await renderProject(tab);

    expect(await screen.findByText('Bought the board')).toBeOnTheScreen();
    expect(screen.queryByText(/^Day /)).toBeNull();
  });

  test('has a day number in the future', async () => {
    await addEntry({ localDate: '2046-01-01' });
    await renderProject(tab);

    expect(await screen.findByText('Day 7,306')).toBeOnTheScreen();
  });

  test('opens on a press', async () => {
    const entry = await addEntry({ text: 'Cut the base' });
    await renderProject(tab);

    await pressControl('button', /^Cut the base/);

    expect(screen).toHavePathname(getEntryPath(entry.id));
  });
});

describe('Cards', () => {
  let entries;

  beforeEach(async () => {
    entries = await addTwoEntries();
    await renderProject('cards');
    await screen.findByText('Cut the base');
  });

  test('stays on the first card after a right swipe', async () => {
    await swipeDeck('right');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('exposes only the current card to a screen reader', async () => {
    await pressControl('button', 'Next card');

    expect(screen.getByRole('button', { name: /^Drew the arm/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Cut the base/ })).toBeNull();
  });

  test('seeks with a screen reader’s adjust action', async () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('keeps its position while another tab is selected', async () => {
    await swipeDeck('left');

    await pressControl('tab', 'Timeline');
    await pressControl('tab', 'Cards');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('steps back when the last card is deleted', async () => {
    await swipeDeck('left');

    await act(() => deleteEntry(services.database, entries.older.id));

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('shows a backdated new entry on return', async () => {
    await addEntryFromAnotherScreen({ text: 'Bought the board', localDate: '2026-02-01' });

    expect(await screen.findByRole('button', { name: /^Bought the board/ })).toBeOnTheScreen();
  });

  test('shows a new entry that is not the newest of its date', async () => {
    const { occurredAt, utcOffsetMinutes, localDate } = entries.older;
    const time = { occurredAt: occurredAt - 1, utcOffsetMinutes, localDate };

    await addEntryFromAnotherScreen({ text: 'Bought the board', time });

    expect(await screen.findByRole('button', { name: /^Bought the board/ })).toBeOnTheScreen();
  });
});

test('a double tap on an entry opens one screen', async () => {
  await addEntry({ text: 'Cut the base' });
  await renderProject();
  const card = await screen.findByRole('button', { name: /^Cut the base/ });

  fireEvent.press(card);
  fireEvent.press(card);
  await advanceTime();
  act(() => router.back());

  expect(screen).toHavePathname(getProjectPath(projectId));
});

describe('on a tablet', () => {
  let entries;

  beforeEach(async () => {
    const size = { width: 1180, height: 820, scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    entries = await addTwoEntries();
    await renderProject();
  });

  test('an entry opens in the second pane', async () => {
    await pressControl('button', /^Drew the arm/);

    expect(await screen.findByText(/^Sunday, March 1/)).toBeOnTheScreen();
    expect(screen).toHavePathname(getProjectPath(projectId));
  });

  test('the selection returns to the first entry when its entry is deleted', async () => {
    await pressControl('button', /^Drew the arm/);

    await act(() => deleteEntry(services.database, entries.older.id));

    expect(await screen.findByText(/^Sunday, March 22/)).toBeOnTheScreen();
  });
});
