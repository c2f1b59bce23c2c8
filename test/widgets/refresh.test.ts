import { createFormatter } from '@/models/formatter';
import { BAR_SLOT_COUNT } from '@/models/widgetSnapshot';
import { deleteEntry } from '@/services/journal/entries';
import { deleteProject } from '@/services/journal/projects';
import { REFRESH_DELAY_MS, startWidgetRefresh } from '@/services/widgets/startWidgetRefresh';
import { insertEntry } from '@/test/support/journalBuilders';
import { createSyncDevice, createSyncedPair, syncDevices } from '@/test/sync/support/syncDevices';

import { createWidgetJournal } from './support/createWidgetJournal';

const formatter = createFormatter({ locale: 'en-US', uses24HourClock: null, today: '2026-11-14' });

jest.useFakeTimers({ advanceTimers: true });

async function startDevice(settings) {
  const journal = await createWidgetJournal(settings);
  const { snapshots } = journal.services.widgetService;
  const reportError = jest.fn();
  const stopRefresh = startWidgetRefresh(journal.services, formatter, reportError);

  async function waitForSnapshot(durationMs = REFRESH_DELAY_MS) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return snapshots.at(-1);
  }

  await waitForSnapshot();
  return { ...journal, snapshots, reportError, stopRefresh, waitForSnapshot };
}

test('publishes once for a burst of saves', async () => {
  const { addEntry, snapshots, waitForSnapshot } = await startDevice();

  await addEntry();
  await addEntry();
  await waitForSnapshot();

  expect(snapshots.map(({ recentEntries }) => recentEntries.length)).toEqual([0, 2]);
});

test('publishes at once when the app goes to the background', async () => {
  const { services, addEntry, waitForSnapshot } = await startDevice();
  await addEntry();

  services.deviceStatus.setState({ isForeground: false });

  expect((await waitForSnapshot(0)).recentEntries).toHaveLength(1);
});

test('removes a deleted entry', async () => {
  const { database, addEntry, waitForSnapshot } = await startDevice();
  const entry = await addEntry();
  await waitForSnapshot();

  await deleteEntry(database, entry.id);

  expect((await waitForSnapshot()).recentEntries).toEqual([]);
});

test('removes every name of a deleted project', async () => {
  const { database, project, addEntry, waitForSnapshot } = await startDevice();
  await addEntry({ text: 'First light' });
  await waitForSnapshot();

  await deleteProject(database, project.id);

  expect(JSON.stringify(await waitForSnapshot())).not.toMatch(/Desk Lamp|Wiring|First light/);
});

test('adds an entry that a sync brings from another device', async () => {
  const { database, waitForSnapshot } = await startDevice();
  const { cloud } = await createSyncedPair();

  await syncDevices(createSyncDevice(cloud, database));

  expect((await waitForSnapshot()).recentEntries).toMatchObject([{ title: 'Bolted the arm' }]);
});

test('adds a photo when its file arrives', async () => {
  const { services, database, project, waitForSnapshot } = await startDevice();
  const { photoIds } = await insertEntry(database, { projectId: project.id, photoCount: 1 });
  expect((await waitForSnapshot()).recentEntries[0].photo).toBeUndefined();

  await services.photoStorage.copyPhoto(photoIds[0], 'file:///download.jpg');

  expect((await waitForSnapshot()).recentEntries[0].photo.id).toBe(photoIds[0]);
});

test.each([
  ['theme', { themeId: 'forest' }, 'forest'],
  ['tier', { isPro: false }, 'classic'],
])('follows a change of %s', async (_name, changes, expectedThemeId) => {
  const { services, waitForSnapshot } = await startDevice({ isPro: true, themeId: 'sunset' });

  await services.settingsStore.updateSettings(changes);

  expect((await waitForSnapshot()).themeId).toBe(expectedThemeId);
});

test('does not publish a change that no widget shows', async () => {
  const { services, snapshots, waitForSnapshot } = await startDevice();

  await services.settingsStore.updateSettings({ timelineOrder: 'oldestFirst' });
  await waitForSnapshot();

  expect(snapshots).toHaveLength(1);
});

test('reports a failure and retries on leaving the app', async () => {
  const { services, addEntry, reportError, waitForSnapshot } = await startDevice();
  jest.spyOn(services.widgetService, 'publishSnapshot').mockRejectedValueOnce(new Error('Full'));
  await addEntry();
  await waitForSnapshot();

  services.deviceStatus.setState({ isForeground: false });

  expect((await waitForSnapshot(0)).recentEntries).toHaveLength(1);
  expect(reportError).toHaveBeenCalledTimes(1);
});

test('publishes nothing after it is stopped', async () => {
  const { addEntry, snapshots, stopRefresh, waitForSnapshot } = await startDevice();

  stopRefresh();
  await addEntry();
  await waitForSnapshot();

  expect(snapshots).toHaveLength(1);
});

test('a story’s bar marks its dates in proportion', async () => {
  const { addEntry, waitForSnapshot } = await startDevice();
  for (const localDate of ['2026-11-01', '2026-11-02', '2026-11-11']) await addEntry({ localDate });

  const [{ barSlots }] = (await waitForSnapshot()).stories;

  const markedIndexes = [...barSlots.keys()].filter((index) => barSlots[index]);
  expect(markedIndexes.map((index) => index / (BAR_SLOT_COUNT - 1))).toEqual([0, 0.1, 1]);
});

test('a story shows the photo of its latest entry that has one', async () => {
  const { addEntry, waitForSnapshot } = await startDevice();
  await addEntry({ localDate: '2026-11-01', photoCount: 1 });
  const { photoIds } = await addEntry({ localDate: '2026-11-02', photoCount: 2 });
  await addEntry({ localDate: '2026-11-03' });
  await addEntry({ localDate: '2026-11-03', photoCount: 1, storyIds: [] });

  expect((await waitForSnapshot()).stories[0].photo.id).toBe(photoIds[0]);
});
