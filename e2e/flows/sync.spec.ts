import { randomUUID } from 'node:crypto';

import { getSampleId } from '@/dev/sample/sampleProject';
import { getButton, getVisibleText } from '@/e2e/support/controls';
import { addSamplePhotos, getNote } from '@/e2e/support/editor';
import { expect, navigateTo, setDevOptions } from '@/e2e/support/preview';
import { openSyncedApp, reconnectDevice, test } from '@/e2e/support/sync';
import {
  getEntryPath,
  getNewEntryPath,
  getProjectEditorPath,
  getProjectPath,
  paths,
} from '@/utils/routes';

const PROJECT_NAME = 'Walnut Desk Lamp';
const PROJECT_ID = getSampleId(PROJECT_NAME);

/** Reconnects an offline device in Settings, and waits until it has sent its queue. */
async function sendQueuedChanges(page) {
  await navigateTo(page, paths.settings);
  await expect(getButton(page, /^Offline, \d+ changes? will sync/)).toBeVisible();
  await setDevOptions(page, { network: 'online' });
  await expect(getButton(page, /Last synced just now/)).toBeVisible();
}

async function appendToNote(page, text) {
  await getButton(page, 'Edit').click();
  await getNote(page).click();
  await page.keyboard.press('Control+End');
  await page.keyboard.type(text);
  await getButton(page, /^Save/).click();
  await expect(getVisibleText(page, text)).toBeVisible();
}

// Two devices start up in each test.
test.slow();

test.beforeEach(async ({ page, otherPage }) => {
  const account = randomUUID();
  await openSyncedApp(page, { scenario: 'free', account });
  await openSyncedApp(otherPage, { scenario: 'free', account });
});

test('a maker keeps one journal on two devices', async ({ page, otherPage }) => {
  await test.step('check 9: an offline entry reaches the other device with its photos', async () => {
    await navigateTo(otherPage, getProjectPath(PROJECT_ID));
    await setDevOptions(page, { network: 'offline' });
    await navigateTo(page, getNewEntryPath({ projectId: PROJECT_ID }));
    await expect(getNote(page)).toBeFocused();
    await page.keyboard.type('Written in the shed');
    await addSamplePhotos(page, ['canoe', 'mug-set']);
    await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
    await getButton(page, 'Save entry').click();
    await expect(page.getByText('Entry saved')).toBeVisible();

    await sendQueuedChanges(page);
    await reconnectDevice(otherPage);

    await getVisibleText(otherPage, 'Written in the shed').click();
    const photos = getButton(otherPage, /^Photo \d of 2/).locator('img');
    await expect(photos).toHaveCount(2);
    await expect(photos.first()).toHaveJSProperty('naturalWidth', 800);
  });

  await test.step('concurrent edits of one note lead to the conflict sheet', async () => {
    const entryPath = getEntryPath(getSampleId(PROJECT_NAME, 'Cloth cord'));
    for (const device of [page, otherPage]) {
      await setDevOptions(device, { network: 'offline' });
      await navigateTo(device, entryPath);
    }
    await appendToNote(page, ' 25 Nm');
    await appendToNote(otherPage, ' Use washers');

    await sendQueuedChanges(page);
    await reconnectDevice(otherPage);

    await getButton(otherPage, 'Review').click();
    await expect(otherPage.getByRole('dialog')).toContainText('25 Nm');
    await expect(otherPage.getByRole('dialog')).toContainText('Use washers');
    await getButton(otherPage, 'Keep both').click();
  });

  await test.step('check 12: a deleted project is removed on the other device', async () => {
    await navigateTo(otherPage, paths.projects);
    await expect(getVisibleText(otherPage, PROJECT_NAME)).toBeVisible();
    await setDevOptions(page, { network: 'offline' });
    await navigateTo(page, getProjectEditorPath(PROJECT_ID));
    await getButton(page, 'Delete project').click();
    await getButton(page.getByRole('dialog'), 'Delete project').click();
    await expect(getVisibleText(page, 'Start your first project')).toBeVisible();

    await sendQueuedChanges(page);
    await reconnectDevice(otherPage);

    await expect(getVisibleText(otherPage, 'Start your first project')).toBeVisible();
  });
});
