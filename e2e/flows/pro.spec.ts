import { expect, openApp, test, waitForStartup } from '@/e2e/support/preview';
import { paths } from '@/utils/routes';

test('a free user buys Pro, adds a second project and still has Pro after a restart', async ({
  page,
}) => {
  await openApp(page, paths.projects, { scenario: 'free' });
  await page.getByRole('button', { name: 'New project, needs Pro' }).click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await page.getByRole('button', { name: /^Buy Pro ·/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Cedar Canoe');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Cedar Canoe, 0 entries/ })).toBeVisible();

  await page.goto(paths.settings);
  await waitForStartup(page);
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Your Pro plan is restored.')).toBeVisible();
  await expect(page.getByText('Your monthly plan renews')).toBeVisible();
});
