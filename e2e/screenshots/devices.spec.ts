import { captureScreenshot, test } from '@/e2e/support/preview';
import { tourScreens } from '@/e2e/support/tourScreens';

// prettier-ignore
const DEVICES = [
  { name: 'large-text', width: 390, height: 844, scenario: 'sample', fontScale: 2 },
  { name: 'small-phone-large-text', width: 320, height: 568, scenario: 'large', fontScale: 2 },
  { name: 'large-phone-german', width: 430, height: 932, scenario: 'large', locale: 'de-DE' },
  { name: 'portrait-tablet', width: 820, height: 1180, scenario: 'sample' },
];

for (const { name, width, height, locale = 'en-US', ...options } of DEVICES) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, locale, deviceScaleFactor: 1 });

    test('every screen', async ({ page }) => {
      await tourScreens(page, options, (screenName) =>
        captureScreenshot(page, `devices/${name}/${screenName}`),
      );
    });
  });
}
