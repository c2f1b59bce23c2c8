import { captureVariants } from '@/e2e/support/captureVariants';
import { captureScreenshot, openApp, test } from '@/e2e/support/preview';
import { WIDGET_NAMES } from '@/models/widgetSnapshot';
import { paths } from '@/utils/routes';

async function openStoryPicker(page) {
  await page.getByRole('button', { name: /^Story to show/ }).click();
}

async function selectStory(page) {
  await page.getByRole('radio', { name: /^Wiring, Walnut Desk Lamp/ }).click();
}

test('Widgets', async ({ page }) => {
  await openApp(page, paths.widgets, { scenario: 'sample' });
  await openStoryPicker(page);
  await captureScreenshot(page, 'widgets/story-picker');
  await selectStory(page);
  await captureVariants(page, 'widgets/help');
  await page.getByText('Match your theme').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'widgets/help-end');

  // The sources of scripts/generateWidgetPreviews.ts.
  await page.emulateMedia({ colorScheme: 'light' });
  for (const [index, name] of WIDGET_NAMES.entries()) {
    const preview = page.getByRole('img', { name: /^Preview of/ }).nth(index);
    await preview.screenshot({ path: `screenshots/widgets/previews/${name}.png` });
  }
});

test('Widgets in an animated theme', async ({ page }) => {
  await openApp(page, paths.widgets, { scenario: 'sample', theme: 'sunset', power: 'low' });
  await openStoryPicker(page);
  await selectStory(page);
  await captureScreenshot(page, 'widgets/help-sunset');
});

test('Widgets with an empty journal', async ({ page }) => {
  await openApp(page, paths.widgets, { scenario: 'empty' });
  await page.getByText('No stories yet').waitFor();
  await captureScreenshot(page, 'widgets/help-empty');
});
