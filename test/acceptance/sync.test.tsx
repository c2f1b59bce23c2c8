import { screen } from 'expo-router/testing-library';

import { deleteProject } from '@/services/journal/projects';
import { QUEUE_DEBOUNCE_MS } from '@/services/sync/subscribeToSyncTriggers';
import { typeNote } from '@/test/support/editorActions';
import { editEntry } from '@/test/support/journalBuilders';
import { advanceTime } from '@/test/support/renderApp';
import { pressButton, setDeviceState } from '@/test/support/screenActions';
import { renderSyncedApp, returnToForeground } from '@/test/sync/support/renderSyncedApp';
import { createSyncedPair, listVisibleNotes, syncDevices } from '@/test/sync/support/syncDevices';
import {
  getEntryPath,
  getNewEntryPath,
  getProjectEditorPath,
  getProjectPath,
  paths,
} from '@/utils/routes';

test('check 9: an entry saves at once offline, and reaches a second device on reconnection', async () => {
  const { phone, tablet, projectId } = await createSyncedPair();
  phone.deviceStatus.setState({ isOnline: false });
  await renderSyncedApp(phone, getNewEntryPath({ projectId }));

  typeNote('Written in the shed');
  await advanceTime(1000);
  await pressButton('Save entry');
  expect(await listVisibleNotes(phone)).toContain('Written in the shed');
  await advanceTime(QUEUE_DEBOUNCE_MS);
  await setDeviceState(phone, { isOnline: true });
  screen.unmount();

  await renderSyncedApp(tablet, getProjectPath(projectId));
  expect(await screen.findByText('Written in the shed')).toBeOnTheScreen();
});

test('check 12: a project deleted on one device is removed on the other', async () => {
  const { phone, tablet, projectId } = await createSyncedPair();
  await renderSyncedApp(phone, getProjectEditorPath(projectId));

  await pressButton('Delete project');
  await pressButton('Delete project');
  await advanceTime(QUEUE_DEBOUNCE_MS);
  screen.unmount();

  await renderSyncedApp(tablet, paths.projects);
  expect(await screen.findByText('Start your first project')).toBeOnTheScreen();
});

test('an open project gives way to Nothing here when its deletion arrives', async () => {
  const { phone, tablet, projectId } = await createSyncedPair();
  await renderSyncedApp(tablet, getProjectPath(projectId));
  await deleteProject(phone.database, projectId);
  await syncDevices(phone);

  await returnToForeground(tablet);

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('an open entry offers the conflict sheet when a concurrent edit arrives', async () => {
  const { phone, tablet, entryId } = await createSyncedPair();
  await editEntry(tablet.database, entryId, { text: 'Use washers' });
  await editEntry(phone.database, entryId, { text: '25 Nm' });
  await renderSyncedApp(tablet, getEntryPath(entryId));
  await syncDevices(phone);

  await returnToForeground(tablet);
  await pressButton('Review');

  expect(screen.getByRole('heading', { name: 'Choose a version' })).toBeOnTheScreen();
  expect(screen.getByText('Use washers')).toBeOnTheScreen();
  expect(screen.getByText('25 Nm')).toBeOnTheScreen();
});
