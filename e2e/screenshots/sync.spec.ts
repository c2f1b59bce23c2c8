import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import { captureVariants } from '@/e2e/support/captureVariants';
import { closeSheet, getButton, getVisibleText } from '@/e2e/support/controls';
import { addSamplePhotos, getNote } from '@/e2e/support/editor';
import {
  captureScreenshot,
  expect,
  navigateTo,
  openApp,
  setDevOptions,
} from '@/e2e/support/preview';
import { openSyncedApp, test } from '@/e2e/support/sync';
import { getNewEntryPath, paths } from '@/utils/routes';

async function captureRowAndSheet(page, name, rowPattern, captureSheet = captureScreenshot) {
  await getButton(page, rowPattern).waitFor();
  await captureScreenshot(page, `sync/row-${name}`);
  await getButton(page, rowPattern).click();
  await captureSheet(page, `sync/sheet-${name}`);
  await closeSheet(page);
}

async function createEntryWithPhotos(page) {
  await navigateTo(page, paths.newProject);
  await page.getByRole('textbox', { name: 'Name' }).fill('Walnut Desk Lamp');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await navigateTo(page, getNewEntryPath());
  await expect(getNote(page)).toBeFocused();
  await page.keyboard.type('Turned the knob and it just worked.');
  await addSamplePhotos(page, ['lamp-lit', 'lamp-base', 'lamp-joint']);
  await getButton(page, 'Photo 3 of 3').waitFor();
  await getButton(page, 'Save entry').click();
  await page.getByText('Entry saved').waitFor();
  await page.getByText('Entry saved').waitFor({ state: 'hidden' });
}

test('sync states', async ({ page }) => {
  const account = randomUUID();
  await openApp(page, paths.settings, { scenario: 'free', account });
  await captureRowAndSheet(page, 'consent', /^Turn on sync,/, captureVariants);
  await setDevOptions(page, { cloud: 'full' });
  await getButton(page, /^Turn on sync,/).click();
  await getButton(page, 'Turn on sync').click();
  await closeSheet(page);
  await captureRowAndSheet(page, 'storage-full', /storage is full/);

  for (const [name, options, rowPattern, captureSheet] of [
    ['failed', { cloud: 'refusingPhotos' }, /^Sync didn’t finish/],
    ['syncing', { cloud: 'slow' }, /Syncing photos, [1-9]/],
    ['synced', { cloud: 'available' }, /Last synced/, captureVariants],
    ['unreachable', { cloud: 'unreachable' }, /isn’t answering/],
    ['signed-out', { cloud: 'signedOut' }, /Sign in to Google/],
    ['different-account', { cloud: 'otherAccount' }, /has changed/, captureVariants],
  ]) {
    await setDevOptions(page, options);
    await captureRowAndSheet(page, name, rowPattern, captureSheet);
  }

  await getButton(page, /has changed/).click();
  await getButton(page, 'Keep sync off').click();
  await captureRowAndSheet(page, 'account-declined', /You chose not to sync/);
});

test('offline over a scene', async ({ page }) => {
  const account = randomUUID();
  await openSyncedApp(page, { scenario: 'sample', theme: 'sunset', power: 'low', account });
  await setDevOptions(page, { network: 'offline' });
  await createEntryWithPhotos(page);
  await captureRowAndSheet(page, 'offline', /^Offline, 5 changes/);
});

test('photo placeholders', async ({ page, otherPage }) => {
  const account = randomUUID();
  await openSyncedApp(otherPage, { scenario: 'empty', cloud: 'refusingPhotos', account });
  await createEntryWithPhotos(otherPage);
  await getButton(otherPage, /^Sync didn’t finish/).waitFor();

  await openSyncedApp(page, { scenario: 'empty', account });
  await captureRowAndSheet(page, 'awaited-photos', /Waiting for 3 photos/);
  await navigateTo(page, paths.projects);
  await captureScreenshot(page, 'sync/photo-projects');
  await getButton(page, /^Walnut Desk Lamp.*3 photos/).click();
  await captureScreenshot(page, 'sync/photo-timeline');
  await getVisibleText(page, 'Turned the knob').click();
  await captureVariants(page, 'sync/photo-waiting');

  // Each step advances the clock past the backoff of an absent file.
  await page.clock.setSystemTime(addDays(Date.now(), 1));
  await setDevOptions(page, { cloud: 'refusingPhotos' });
  await getVisibleText(page, 'Didn’t download').waitFor();
  await captureScreenshot(page, 'sync/photo-failed');

  await page.clock.setSystemTime(addDays(Date.now(), 8));
  await setDevOptions(page, { cloud: 'slow' });
  await getVisibleText(page, 'Downloading…').waitFor();
  await captureScreenshot(page, 'sync/photo-downloading');
  await getVisibleText(page, 'Photo unavailable').waitFor();
  await captureScreenshot(page, 'sync/photo-missing');
  await getButton(page, 'Photo 1 of 3').click();
  await captureScreenshot(page, 'sync/photo-viewer');
});
