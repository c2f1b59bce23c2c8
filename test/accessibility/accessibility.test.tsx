import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getEntryPath, getProjectPath, getSearchPath } from '@/utils/routes';

const HEBREW_TEXT = 'שכבה ראשונה של שמן';

let services;
let entry;

beforeEach(async () => {
  services = await createTestServices();
  entry = await insertEntry(services.database, {
    projectId: (await insertProject(services.database)).id,
    text: HEBREW_TEXT,
  });
});

test('a timeline card aligns a right-to-left note to the right', async () => {
  await renderApp(services, getProjectPath(entry.projectId));
  await advanceTime();

  expect(screen.getByText(HEBREW_TEXT)).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});

test('a confirmation announces its question', async () => {
  await renderApp(services, getEntryPath(entry.id));

  await pressButton('Delete entry');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delete this entry?');
});

test('a search announces its number of results', async () => {
  await renderApp(services, getSearchPath());

  fireEvent.changeText(screen.getByRole('searchbox'), 'שמן');
  await advanceTime(500);
  await advanceTime();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 entry');
});
