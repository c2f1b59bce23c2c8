import { expect, openApp, test } from '@/e2e/support/preview';
import { paths } from '@/utils/routes';

test.use({ locale: 'de-DE' });

test('a tap in column 7 of a month opens a Sunday on a German device', async ({ page }) => {
  await page.clock.install({ time: new Date(2026, 10, 14, 21) });
  await openApp(page, paths.calendar, { scenario: 'free' });
  const heatmap = page.getByRole('button', { name: 'März 2026' }).locator('svg');
  const { x, y, width } = await heatmap.boundingBox();
  const cellWidth = width / 7;

  await page.mouse.click(x + 6.5 * cellWidth, y + 1.5 * cellWidth);

  await expect(page.getByRole('heading', { name: 'Sonntag, 8. März' })).toBeVisible();
});
