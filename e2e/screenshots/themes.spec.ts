import { getSampleId } from '@/dev/sample/sampleProject';
import { captureScreenshot, navigateTo, openApp, test } from '@/e2e/support/preview';
import { ANIMATED_THEME_IDS } from '@/models/theme';
import { getEntryEditorPath, getEntryPath, getProjectPath, paths } from '@/utils/routes';

const LAMP = 'Walnut Desk Lamp';
const ENTRY_ID = getSampleId(LAMP, 'Dimmer, solved');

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

    async function captureScreen(name) {
      await page
        .getByLabel('Loading')
        .filter({ visible: true })
        .first()
        .waitFor({ state: 'hidden' });
      await captureScreenshot(page, `themes/${paletteId}-${name}`);
    }

    async function captureTab(tabName) {
      await page.getByRole('tab', { name: tabName }).click();
      await captureScreen(tabName.toLowerCase());
    }

    async function captureRoute(path, name) {
      await navigateTo(page, path);
      await captureScreen(name);
    }

    await page.emulateMedia({ colorScheme });
    await openApp(page, paths.projects, { scenario: 'sample', theme, power: 'low' });
    await page.getByText(LAMP).first().waitFor();
    await captureScreen('projects');
    await captureTab('Stories');
    await captureTab('Calendar');
    await captureRoute(getProjectPath(getSampleId(LAMP)), 'timeline');
    await captureTab('Cards');
    await captureRoute(getEntryPath(ENTRY_ID), 'entry');
    await captureRoute(paths.settings, 'settings');
    await navigateTo(page, getEntryEditorPath(ENTRY_ID));
    await page.frameLocator('iframe').getByText('What changed').waitFor();
    await captureScreen('editor');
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
