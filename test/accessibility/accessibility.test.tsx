import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createTestServices } from '@/test/support/createTestServices';
import { insertEntry, insertProject } from '@/test/support/journalBuilders';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/screenActions';
import { getEntryPath, getProjectPath, getSearchPath, paths } from '@/utils/routes';

const HEBREW_TEXT = 'שכבה ראשונה של שמן';

let services;
let entry;

beforeEach(async () => {
  services = createTestServices();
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

describe('Undo, 30 seconds after a deletion', () => {
  async function deleteEntryAndWait() {
    await renderApp(services, getEntryPath(entry.id));
    await pressButton('Delete entry');
    await pressButton('Delete');
    await advanceTime(30_000);
  }

  test('is still offered with a screen reader', async () => {
    services.deviceStatus.setState({ isScreenReaderEnabled: true });

    await deleteEntryAndWait();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('has expired without one', async () => {
    await deleteEntryAndWait();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('the calendar legend formats its counts for the device’s locale', async () => {
  const { format } = new Intl.NumberFormat('ar-EG');
  const formatSpy = jest
    .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
    .mockReturnValue(format);
  await renderApp(services, paths.calendar);

  const legend = await screen.findByRole('img', { name: /^Days are shaded/ });
  formatSpy.mockRestore();

  expect(legend).toHaveTextContent(['Entries per day', '٠', '١', '٢–٣', '٤+'].join(''));
});
