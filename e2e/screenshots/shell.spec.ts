import { captureScreenshot, expect, openApp, test } from '@/e2e/support/preview';

test('startup error', async ({ page }) => {
  await openApp(page, '/', { database: 'failing' });
  await expect(page.getByText('Your journal didn’t open')).toBeVisible();
  await captureScreenshot(page, 'shell/startup-error');
});

test('unknown route', async ({ page }) => {
  await openApp(page, '/no/such/route', { scenario: 'empty' });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScreenshot(page, 'shell/not-found');
});
