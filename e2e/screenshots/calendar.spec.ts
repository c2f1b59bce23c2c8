import { captureVariants } from '@/e2e/support/captureVariants';
import { closeSheet } from '@/e2e/support/controls';
import { captureScreenshot, expect, openApp, test } from '@/e2e/support/preview';
import { paths } from '@/utils/routes';

test.beforeEach(async ({ page }) => {
  // The sample dates are relative to today, so a date in November fills the year.
  await page.clock.install({ time: new Date(2026, 10, 14, 21) });
});

test('calendar', async ({ page }) => {
  await openApp(page, paths.calendar, { scenario: 'sample' });
  await expect(page.getByText('Entries per day')).toBeVisible();
  await captureVariants(page, 'calendar/year');

  await page.getByText('November', { exact: true }).click();
  await page.getByRole('button', { name: 'November 7,' }).click();
  await captureVariants(page, 'calendar/month');
  await page.getByRole('button', { name: 'November 20,' }).click();
  await captureScreenshot(page, 'calendar/empty-day');
  await closeSheet(page);

  await page.getByRole('button', { name: 'All projects' }).click();
  await captureScreenshot(page, 'calendar/filter');
  await page.getByRole('radio', { name: 'Cedar Canoe' }).click();
  await page.getByRole('button', { name: 'Next year' }).click();
  await captureScreenshot(page, 'calendar/empty-year');
});

test('calendar in an animated theme', async ({ page }) => {
  await openApp(page, paths.calendar, { scenario: 'sample', theme: 'rainbow', power: 'low' });
  await expect(page.getByText('Entries per day')).toBeVisible();
  await captureScreenshot(page, 'calendar/year-rainbow');
});

test('calendar without projects', async ({ page }) => {
  await openApp(page, paths.calendar, { scenario: 'empty' });
  await expect(page.getByText('Your year at the bench')).toBeVisible();
  await captureScreenshot(page, 'calendar/empty');
});
