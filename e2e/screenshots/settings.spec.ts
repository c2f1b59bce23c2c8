import { addDays } from 'date-fns';

import { getSampleId } from '@/dev/sample/sampleProject';
import { captureVariants } from '@/e2e/support/captureVariants';
import { getButton } from '@/e2e/support/controls';
import { captureScreenshot, navigateTo, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getEntryPath, getProjectEditorPath, paths } from '@/utils/routes';

async function deleteLampEntry(page, title) {
  await navigateTo(page, getEntryPath(getSampleId(LAMP_NAME, title)));
  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete entry').waitFor({ state: 'hidden' });
}

async function deleteProject(page, name) {
  await navigateTo(page, getProjectEditorPath(getSampleId(name)));
  await getButton(page, 'Delete project').click();
  await getButton(page.getByRole('dialog'), 'Delete project').click();
  await page.getByText('Project deleted').waitFor();
}

async function openRecentlyDeleted(page) {
  await navigateTo(page, paths.recentlyDeleted);
  await page.getByRole('heading', { name: 'Kept for 30 days' }).waitFor();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
}

test('Settings and Privacy', async ({ page }) => {
  await openApp(page, paths.settings, { scenario: 'free' });
  await captureVariants(page, 'settings/free');
  await page.getByText(/^Benchlight \d/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings/free-end');

  await navigateTo(page, paths.privacy);
  await captureVariants(page, 'settings/privacy');
  await page.getByText(/^A widget shows/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'settings/privacy-end');

  await navigateTo(page, paths.recentlyDeleted);
  await page.getByText('Nothing deleted').waitFor();
  await captureScreenshot(page, 'settings/deleted-empty');
});

test('Recently Deleted', async ({ page }) => {
  await openApp(page, paths.settings, { scenario: 'sample' });
  await captureScreenshot(page, 'settings/pro');
  await deleteProject(page, 'Cedar Canoe');
  await page.clock.setSystemTime(addDays(new Date(), 28));
  await deleteLampEntry(page, 'Leave it alone');
  await deleteLampEntry(page, 'Glue-up');
  await openRecentlyDeleted(page);
  await captureVariants(page, 'settings/deleted');

  await getButton(page, 'Delete now: Cedar Canoe').click();
  await captureScreenshot(page, 'settings/deleted-confirm');
  await getButton(page, 'Keep for now').click();
  await getButton(page, 'Restore Glue-up').click();
  await page.getByText('Entry restored').waitFor();
  await captureScreenshot(page, 'settings/deleted-restored');
});

test('Settings in an animated theme', async ({ page }) => {
  await openApp(page, paths.settings, { scenario: 'sample', theme: 'sunset', power: 'low' });
  await captureScreenshot(page, 'settings/pro-sunset');
  await navigateTo(page, paths.privacy);
  await captureScreenshot(page, 'settings/privacy-sunset');
  await deleteProject(page, 'Cedar Canoe');
  await openRecentlyDeleted(page);
  await captureScreenshot(page, 'settings/deleted-sunset');
});
