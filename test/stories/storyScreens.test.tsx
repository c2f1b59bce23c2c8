import { fireEvent, screen } from 'expo-router/testing-library';

import { STORY_COLORS } from '@/constants/palettes';
import { findStory, listStories } from '@/services/journal/storyQueries';
import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject, insertStory } from '@/test/support/journalBuilders';
import { emitKeyboardEvent } from '@/test/support/keyboard';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton, typeText } from '@/test/support/screenActions';
import { getNewEntryPath, getProjectPath, getStoryPath, paths } from '@/utils/routes';

let services;
let wiring;
let design;

beforeEach(async () => {
  services = createTestServices();
  const { database } = services;
  const { id: projectId } = await insertProject(database);
  await insertProject(database, { name: 'Canoe' });
  wiring = await insertStory(database, { projectId, name: 'Wiring' });
  design = await insertStory(database, { projectId, name: 'Design' });
  await insertEntry(database, { projectId, storyIds: [wiring.id], text: 'Soldered the switch' });
  await insertEntry(database, { projectId, text: 'Swept the floor' });
});

describe('the Stories tab', () => {
  test('shows "Not started" for a story without entries', async () => {
    await renderApp(services, paths.stories);

    expect(await screen.findByLabelText('Design, Desk Lamp, Not started')).toBeOnTheScreen();
  });

  test('filters by project', async () => {
    await renderApp(services, paths.stories);

    await pressButton('Canoe');

    expect(await screen.findByText('No stories yet')).toBeOnTheScreen();
  });

  test('creates a story in the filtered project', async () => {
    await renderApp(services, paths.stories);
    await pressButton('Canoe');

    await pressButton('New story');
    await typeText('Name', 'Hull');
    await pressButton('Create story');

    expect(await screen.findByLabelText('Hull, Canoe, Not started')).toBeOnTheScreen();
  });

  test('ignores the second press of a double tap on Create story', async () => {
    await renderApp(services, paths.stories);
    await pressButton('Canoe');
    await pressButton('New story');
    await typeText('Name', 'Hull');
    const button = screen.getByRole('button', { name: 'Create story' });
    const runTransaction = jest.spyOn(services.database, 'runTransaction');

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  test('offers New project when there is no project', async () => {
    await renderApp(createTestServices(), paths.stories);

    expect(await screen.findByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });
});

describe('the Stories tab of a project', () => {
  test('shows a message for a new story with an existing name', async () => {
    await renderApp(services, getProjectPath(wiring.projectId, 'stories'));

    await pressButton('New story');
    await typeText('Name', 'WIRING');
    await pressButton('Create story');

    expect(screen.getByText('This project already has a story with that name.')).toBeOnTheScreen();
  });
});

describe('Story Detail', () => {
  test('tags a new entry with the story', async () => {
    await renderApp(services, getStoryPath(wiring.id));

    await pressButton('New entry');

    expect(await screen.findByLabelText('Change stories, Wiring')).toBeOnTheScreen();
  });

  test('lists only the tagged entries', async () => {
    await renderApp(services, getStoryPath(wiring.id));

    expect(await screen.findByText('Soldered the switch')).toBeOnTheScreen();
    expect(screen.queryByText('Swept the floor')).toBeNull();
  });

  test('shows the not-found state for an unknown storyId', async () => {
    await renderApp(services, getStoryPath('unknown'));

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('the story editor', () => {
  beforeEach(async () => {
    await renderApp(services, paths.stories);
    await pressButton(/^Wiring/);
    await pressButton('Edit story');
  });

  test('renames the story', async () => {
    await typeText('Name', 'Electrics');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Electrics' })).toBeOnTheScreen();
  });

  test('recolors the story', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
    await pressButton('Save');

    expect((await findStory(services.database, wiring.id)).color).toBe(STORY_COLORS[4]);
  });

  test('shows a message for a name that is too long', async () => {
    await typeText('Name', 'a'.repeat(41));
    await pressButton('Save');

    expect(screen.getByText('Keep the name to 40 characters.')).toBeOnTheScreen();
  });

  test('asks before it discards a typed name', async () => {
    await typeText('Name', 'Electrics');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Electrics')).toBeOnTheScreen();
  });

  test('opens the remaining story after a merge', async () => {
    await typeText('Name', 'design');
    await pressButton('Save');
    await pressButton('Merge stories');

    expect(screen).toHavePathname(getStoryPath(design.id));
  });

  test('keeps both stories when the merge is declined', async () => {
    await typeText('Name', 'design');
    await pressButton('Save');
    await pressButton('Choose another name');

    expect(await listStories(services.database)).toHaveLength(2);
  });

  test('returns to the list after a deletion', async () => {
    await pressButton('Delete story');
    await pressButton('Delete');

    expect(screen).toHavePathname(paths.stories);
    expect(screen.queryByText('Wiring')).toBeNull();
  });

  test('restores a deleted story on Undo', async () => {
    await pressButton('Delete story');
    await pressButton('Delete');
    await pressButton('Undo');

    expect(await screen.findByText('Wiring')).toBeOnTheScreen();
  });
});

describe('the story picker', () => {
  beforeEach(async () => {
    await renderApp(services, getNewEntryPath({ projectId: wiring.projectId }));
    await pressButton('Add a story');
  });

  test('selects several stories', async () => {
    fireEvent.press(screen.getByRole('checkbox', { name: /^Wiring/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /^Design/ }));
    await advanceTime();

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('hides the colors only while the keyboard leaves little room', () => {
    emitKeyboardEvent('keyboardWillShow', 450);
    expect(screen.queryByRole('radio', { name: 'Olive' })).toBeNull();

    emitKeyboardEvent('keyboardWillHide');
    expect(screen.getByRole('radio', { name: 'Olive' })).toBeOnTheScreen();
  });

  test('selects the existing story for a typed name', async () => {
    await typeText('New story', 'design');
    await pressButton('Select');

    expect(screen.getByRole('checkbox', { name: /^design/i })).toBeChecked();
  });

  test('clears the name and suggests another color after Create', async () => {
    await typeText('New story', 'Joinery');
    await pressButton('Create');

    expect(screen.getByLabelText('New story')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Olive' })).toBeChecked();
  });

  test('creates and selects a typed story on Done', async () => {
    await typeText('New story', 'Joinery');
    await pressButton('Done');

    expect(await screen.findByLabelText('Change stories, Joinery')).toBeOnTheScreen();
  });
});
