import { test as baseTest, expect } from '@playwright/test';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STARTUP_TIMEOUT_MS = 100_000;
const ANIMATION_DURATION_MS = 600;

export { expect };

/** Returns an array that receives every error that `page` throws or logs. */
export function collectErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    // Chromium logs each HTTP error status, including those that a test provokes.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog) errors.push(message.text());
  });
  return errors;
}

/** A test also fails when its page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = collectErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function waitForStartup(page) {
  await page.getByRole('button').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Opens `path` with a phone's safe areas. `options` are `scenario`, `theme` and the dev options. */
export async function openApp(page, path = '/', options = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(options)}`);
  await waitForStartup(page);
}

/** Pushes `path` in the running app, which is much faster than loading the page again. */
export function navigateTo(page, path) {
  return page.evaluate((href) => globalThis.pushRoute(href), path);
}

export function setDevOptions(page, options) {
  return page.evaluate((changes) => globalThis.setDevOptions(changes), options);
}

/** Writes `screenshots/<name>.png` once the images have loaded and the transitions have ended. */
export async function captureScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({
    path: `screenshots/${name}.png`,
    style: '.__expo_fast_refresh { display: none }',
  });
}
