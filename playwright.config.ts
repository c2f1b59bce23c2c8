import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = process.env.PREVIEW_PORT ?? '8081';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './e2e/support/compilePreview.ts',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: './e2e/flows' },
    { name: 'screenshots', testDir: './e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
