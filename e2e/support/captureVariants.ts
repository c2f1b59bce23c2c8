import { captureScreenshot } from './preview';

const THEME_FADE_DURATION_MS = 600;

/** Captures the current screen in dark and light, on a small phone and on a tablet. */
export async function captureVariants(page, name) {
  const phoneSize = page.viewportSize();
  await captureScreenshot(page, name);
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreenshot(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForTimeout(THEME_FADE_DURATION_MS);
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreenshot(page, `${name}-small`);
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureScreenshot(page, `${name}-tablet`);
  await page.setViewportSize(phoneSize);
}
