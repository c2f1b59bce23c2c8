import { getSampleId } from '@/dev/sample/sampleProject';
import { captureScreenshot, navigateTo, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getProjectEditorPath, getSearchPath } from '@/utils/routes';

const LAMP_ID = getSampleId(LAMP_NAME);
const LONGEST_NAME = 'Walnut and Brass Articulated Desk Lamp for the Upstairs Room';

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

  await navigateTo(page, getProjectEditorPath(LAMP_ID));
  const nameField = page.getByRole('textbox', { name: /name/i });
  await nameField.fill(LONGEST_NAME);
  await page.getByRole('button', { name: /^Save/ }).click();
  await nameField.waitFor({ state: 'hidden' });
  await navigateTo(page, getSearchPath(LAMP_ID));
  await page.getByRole('searchbox').fill('brass');
  await captureScreenshot(page, 'search/long-project-name');
});
