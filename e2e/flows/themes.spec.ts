import { expect, navigateTo, openApp, test, waitForStartup } from '@/e2e/support/preview';
import { paths } from '@/utils/routes';

/** Returns the number of WebGL draw calls in the next second. */
function countDrawCalls(page) {
  return page.evaluate(async () => {
    const { prototype } = WebGL2RenderingContext;
    const { drawArrays } = prototype;
    let callCount = 0;
    prototype.drawArrays = function (...parameters) {
      callCount++;
      drawArrays.apply(this, parameters);
    };
    await new Promise((resolve) => setTimeout(resolve, 1000));
    prototype.drawArrays = drawArrays;
    return callCount;
  });
}

test('a chosen theme survives a restart and animates until motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, paths.projects, { scenario: 'sample' });
  await navigateTo(page, paths.themes);
  await page.getByRole('radio', { name: 'Sunset' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.goto(paths.projects);
  await waitForStartup(page);
  await expect(page.getByTestId('scene-sunset').locator('canvas')).toBeVisible();

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(() => countDrawCalls(page)).toBeGreaterThan(2);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => countDrawCalls(page)).toBe(0);
});

test('Classic follows the system appearance while the app runs', async ({ page }) => {
  await openApp(page, paths.projects, { scenario: 'empty' });
  await expect(page.getByTestId('background-classicDark')).toBeVisible();

  await page.emulateMedia({ colorScheme: 'light' });

  await expect(page.getByTestId('background-classicLight')).toBeVisible();
  await expect(page.getByTestId('background-classicDark')).toBeHidden();
});
