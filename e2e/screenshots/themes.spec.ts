import { getSampleId } from '@/dev/sample/sampleProject';
import { captureScreenshot, navigateTo, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { ANIMATED_THEME_IDS } from '@/models/theme';
import {
  getEntryEditorPath,
  getEntryPath,
  getProjectPath,
  getSearchPath,
  paths,
} from '@/utils/routes';

const ENTRY_ID = getSampleId(LAMP_NAME, 'Dimmer, solved');
/** The sample's dates are relative to today, so a late date fills the year's calendar. */
const SYSTEM_TIME = '2026-11-14T18:00:00';

// The animated themes run on a light device, to show that they are dark regardless.
const PALETTES = [
  { paletteId: 'classicLight', theme: 'classic', colorScheme: 'light' },
  { paletteId: 'classicDark', theme: 'classic', colorScheme: 'dark' },
  ...ANIMATED_THEME_IDS.map((theme) => ({
    paletteId: theme,
    theme,
    colorScheme: 'light' as const,
  })),
] as const;

for (const { paletteId, theme, colorScheme } of PALETTES) {
  test(`main screens in ${paletteId}`, async ({ page }) => {
    test.slow();

    async function captureScreen(name, expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      await captureScreenshot(page, `themes/${paletteId}-${name}`);
    }

    await page.clock.setSystemTime(SYSTEM_TIME);
    await page.emulateMedia({ colorScheme });
    await openApp(page, paths.projects, { scenario: 'sample', theme, power: 'low' });
    await captureScreen('projects', LAMP_NAME);
    await page.getByRole('tab', { name: 'Stories' }).click();
    await captureScreen('stories', 'Glaze tests');
    await page.locator('[aria-checked], [aria-selected]').getByText('Stoneware Mugs').click();
    await captureScreen('stories-filtered', 'Glaze tests');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await captureScreen('calendar', 'February');
    await navigateTo(page, getProjectPath(getSampleId(LAMP_NAME)));
    await captureScreen('timeline', 'First light');
    await page.getByRole('tab', { name: 'Cards' }).click();
    await captureScreen('cards', /^1 of /);
    await page.getByRole('tab', { name: 'Obstacles' }).click();
    await captureScreen('obstacles', 'Arm sags at full reach');
    await navigateTo(page, getSearchPath());
    await page.getByRole('searchbox').fill('dimmer');
    await captureScreen('search', 'Breadboard');
    await navigateTo(page, getEntryPath(ENTRY_ID));
    await captureScreen('entry', 'What changed');
    await navigateTo(page, paths.settings);
    await captureScreen('settings', 'Appearance');
    await navigateTo(page, getEntryEditorPath(ENTRY_ID));
    await page.frameLocator('iframe').getByText('What changed').waitFor();
    await captureScreen('editor', 'Save entry');
  });
}

test('Themes on the free tier', async ({ page }) => {
  await openApp(page, paths.themes, { scenario: 'free', power: 'low' });
  await captureScreenshot(page, 'themes/picker-free');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreenshot(page, 'themes/picker-free-light');
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreenshot(page, 'themes/picker-free-small');
});

test('Themes with Pro', async ({ page }) => {
  await openApp(page, paths.themes, { scenario: 'sample', power: 'low' });
  await page.getByRole('radio', { name: 'Starry Night' }).click();
  await captureScreenshot(page, 'themes/picker-pro');
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureScreenshot(page, 'themes/picker-tablet');
});
