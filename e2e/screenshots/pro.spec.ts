import { captureVariants } from '@/e2e/support/captureVariants';
import { pressButton } from '@/e2e/support/controls';
import { captureScreenshot, navigateTo, openApp, setDevOptions, test } from '@/e2e/support/preview';
import { ANIMATED_THEME_IDS } from '@/models/theme';
import { getUpgradePath, paths } from '@/utils/routes';

async function captureState(page, name, expectedText) {
  await page.getByText(expectedText).waitFor();
  await captureScreenshot(page, `pro/${name}`);
}

test('Upgrade states', async ({ page }) => {
  test.slow();
  await openApp(page, paths.projects, { scenario: 'empty', store: 'slow' });
  await navigateTo(page, getUpgradePath());
  await captureState(page, 'loading', 'Loading prices');
  await page.getByText('Billed each month').waitFor();
  await captureVariants(page, 'pro/offers');

  await pressButton(page, 'Restore');
  await captureState(page, 'busy', 'Waiting for the store');
  await captureState(page, 'nothing-to-restore', 'no Pro plan to restore');

  await setDevOptions(page, { store: 'cancelled' });
  await pressButton(page, /^Buy Pro/);
  await captureState(page, 'cancelled', 'You haven’t been charged');

  await setDevOptions(page, { store: 'failing' });
  await pressButton(page, /^Buy Pro/);
  await captureState(page, 'failed', 'didn’t go through');

  await pressButton(page, 'Close');
  await page.getByText('Billed each month').waitFor({ state: 'detached' });
  await navigateTo(page, getUpgradePath());
  await captureState(page, 'prices-failed', 'Prices didn’t load');

  await setDevOptions(page, { network: 'offline' });
  await captureState(page, 'offline', 'You’re offline');

  await setDevOptions(page, { network: 'online', store: 'freeTrial' });
  await page.getByText('Billed each month').waitFor();
  await captureVariants(page, 'pro/free-trial');

  await setDevOptions(page, { store: 'pending' });
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await pressButton(page, /^Buy Pro ·/);
  await captureState(page, 'pending', 'waiting for approval');

  await setDevOptions(page, { store: 'working' });
  await page.getByText('Welcome to').waitFor();
  await captureVariants(page, 'pro/success');
});

test('Upgrade from each locked theme', async ({ page }) => {
  test.slow();
  await openApp(page, paths.projects, { scenario: 'empty', power: 'low' });
  for (const themeId of ANIMATED_THEME_IDS) {
    await navigateTo(page, getUpgradePath(themeId));
    await captureState(page, `theme-${themeId}`, 'Billed each month');
    await pressButton(page, 'Close');
  }

  await navigateTo(page, getUpgradePath('sunset'));
  await captureVariants(page, 'pro/theme-sunset');
  await pressButton(page, /^Buy Pro ·/);
  await captureState(page, 'theme-sunset-success', 'Welcome to');
});

test('Pro status in Settings', async ({ page }) => {
  await openApp(page, paths.settings, { scenario: 'empty' });
  await captureVariants(page, 'pro/status-free');

  await pressButton(page, 'Upgrade');
  await pressButton(page, /^Buy Pro ·/);
  await pressButton(page, 'Continue');
  await captureState(page, 'status-active', 'Your yearly plan renews');

  await setDevOptions(page, { store: 'lapsed' });
  await captureState(page, 'status-lapsed', 'Your Pro plan has ended');
});
