import { captureScreenshot, openApp, test } from '@/e2e/support/preview';

test('Search', async ({ page }) => {
  await openApp(page, '/search', { scenario: 'sample' });
  await captureScreenshot(page, 'search/initial');

  await page.getByRole('searchbox').fill('marquetry');
  await page.getByText('Nothing for “marquetry”').waitFor();
  await captureScreenshot(page, 'search/no-results');

  await page.getByRole('searchbox').fill('brass');
  await page.getByText('Cloth cord').waitFor();
  await captureScreenshot(page, 'search/results');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreenshot(page, 'search/small-phone-light');
});
