import { chromium } from '@playwright/test';

const COMPILE_TIMEOUT_MS = 600_000;

/** Opens the preview once, so that no test's timeout includes Metro's first compilation. */
export default async function compilePreview(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(COMPILE_TIMEOUT_MS);
    const appBundle = page.waitForResponse(/createDevApp\.bundle/);
    await page.goto(baseURL);
    const response = await appBundle;
    if (!response.ok()) throw new Error(`The preview does not compile: ${await response.text()}`);
  } finally {
    await browser.close();
  }
}
