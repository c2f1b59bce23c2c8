import { getSampleId } from '@/dev/sample/sampleProject';
import { captureScreenshot, navigateTo, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getEntryPath } from '@/utils/routes';

function getLampEntryPath(title) {
  return getEntryPath(getSampleId(LAMP_NAME, title));
}

async function openLampEntry(page, title) {
  await navigateTo(page, getLampEntryPath(title));
  await page.getByRole('heading', { name: title }).waitFor();
}

test('Entry View', async ({ page }) => {
  await openApp(page, getLampEntryPath('Dimmer, solved'), { scenario: 'sample' });
  await page.getByText('What changed').waitFor();
  await captureScreenshot(page, 'entry/formatted');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreenshot(page, 'entry/light');
  await page.emulateMedia({ colorScheme: 'dark' });

  await openLampEntry(page, 'Leave it alone');
  await captureScreenshot(page, 'entry/text-only');
  await openLampEntry(page, 'Glue-up');
  await captureScreenshot(page, 'entry/one-photo');
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await captureScreenshot(page, 'entry/delete');
  await page.getByRole('button', { name: 'Keep entry' }).click();

  await navigateTo(page, getEntryPath('missing'));
  await page.getByText('Nothing here').waitFor();
  await captureScreenshot(page, 'entry/not-found');

  await openLampEntry(page, 'First light');
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreenshot(page, 'entry/small-phone');
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureScreenshot(page, 'entry/tablet');
  await page.setViewportSize({ width: 390, height: 844 });

  await page.getByRole('button', { name: 'Photo 1 of 5' }).click();
  await captureScreenshot(page, 'entry/viewer');
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await captureScreenshot(page, 'entry/viewer-zoomed');

  await navigateTo(page, getEntryPath(getSampleId('Dutch Tool Chest', 'What has to fit')));
  await page.getByText('This note has another version').waitFor();
  await captureScreenshot(page, 'entry/conflict-notice');
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreenshot(page, 'entry/conflict-sheet');
});

test('Entry View in an animated theme', async ({ page }) => {
  const options = { scenario: 'sample', theme: 'oceanDeep', power: 'low' };
  await openApp(page, getLampEntryPath('Dimmer, solved'), options);
  await page.getByText('What changed').waitFor();
  await captureScreenshot(page, 'entry/ocean-deep');
});
