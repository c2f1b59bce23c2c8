import { millisecondsInWeek } from 'date-fns/constants';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { PhotoPlaceholder } from '@/components/photos/PhotoPlaceholder';
import { SyncError } from '@/services/sync/syncStore';
import { insertEntry } from '@/test/support/journalBuilders';
import { advanceTime } from '@/test/support/renderApp';
import { doubleTapButton, pressButton } from '@/test/support/screenActions';
import { getEntryPath, paths } from '@/utils/routes';

import { renderSyncedApp } from './support/renderSyncedApp';
import {
  createSyncDevice,
  createSyncedPair,
  listVisibleNotes,
  syncDevices,
} from './support/syncDevices';
import { buildFileUri } from './support/testCloud';

/** The engine requests an awaited photo again within this time. */
const FIRST_RETRY_MS = 10_000;

let cloud, phone, tablet, projectId;

beforeEach(async () => {
  ({ cloud, phone, tablet, projectId } = await createSyncedPair());
});

describe('Settings', () => {
  const cloudName = Platform.OS === 'ios' ? 'iCloud' : 'Google Drive';

  async function listCloudNotes() {
    const device = createSyncDevice(cloud);
    await syncDevices(device);
    return listVisibleNotes(device);
  }

  test('says that sync is off when the user is signed out', async () => {
    cloud.setAccountStatus({ state: 'signedOut' });

    await renderSyncedApp(phone, paths.settings);

    expect(screen.getByText('Sync off — data stays on this device')).toBeOnTheScreen();
  });

  test('pulls changes on Sync now', async () => {
    await renderSyncedApp(phone, paths.settings);
    await insertEntry(tablet.database, { projectId, text: 'Wired the switch' });
    await syncDevices(tablet);

    await pressButton(`${cloudName} sync, Last synced just now`);
    await pressButton('Sync now');

    expect(await listVisibleNotes(phone)).toContain('Wired the switch');
  });

  test('requests consent once when Turn on sync is tapped twice', async () => {
    cloud.setAccountStatus({ state: 'consentRequired' });
    const requestConsent = jest.spyOn(phone.syncStore, 'requestConsent');
    await renderSyncedApp(phone, paths.settings);
    await pressButton(/^Turn on sync/);

    await doubleTapButton('Turn on sync');

    expect(requestConsent).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test.each([
    ['Sync with this account', ['Bolted the arm']],
    ['Keep sync off', []],
  ])('after "%s", a different account holds %j', async (answer, expectedNotes) => {
    cloud.setAccountStatus({ state: 'available', accountId: 'other' });
    await renderSyncedApp(phone, paths.settings);

    await pressButton(/^Sync with this account\?/);
    await pressButton(answer);

    expect(await listCloudNotes()).toEqual(expectedNotes);
  });
});

describe('a photo that the other device has not uploaded', () => {
  let photoId;

  function queryPlaceholder() {
    return within(screen.getByLabelText('Photo 1 of 1')).UNSAFE_queryByType(PhotoPlaceholder);
  }

  function layOutPlaceholder(size) {
    const [frame] = queryPlaceholder().children;
    fireEvent(frame, 'layout', { nativeEvent: { layout: { width: size, height: size } } });
  }

  beforeEach(async () => {
    const entry = await insertEntry(phone.database, { projectId, photoCount: 1 });
    [photoId] = entry.photoIds;
    await syncDevices(phone, tablet);
    await renderSyncedApp(tablet, getEntryPath(entry.id));
    layOutPlaceholder(300);
  });

  test('is waiting until it arrives', async () => {
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    await phone.photoStorage.copyPhoto(photoId, buildFileUri(photoId));
    await syncDevices(phone);

    await advanceTime(FIRST_RETRY_MS);

    expect(queryPlaceholder()).toBeNull();
  });

  test('reports a refused download', async () => {
    const error = new SyncError('refused', 'The download was refused');
    jest.spyOn(tablet.syncStore, 'downloadAsset').mockRejectedValue(error);

    await advanceTime(FIRST_RETRY_MS);

    expect(await screen.findByText('Didn’t download')).toBeOnTheScreen();
  });

  test('says that no device has it after a week', async () => {
    jest.setSystemTime(Date.now() + millisecondsInWeek);

    await advanceTime(FIRST_RETRY_MS);

    expect(await screen.findByText('No synced device has this photo any more.')).toBeOnTheScreen();
  });

  test('has no text at thumbnail size', () => {
    layOutPlaceholder(56);

    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });
});
