import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { WIDGET_NAMES } from '@/models/widgetSnapshot';

import { findChromium } from './findChromium';

// Gives the screenshots of the in-app previews transparent corners, for Android's widget picker.

/** In the screenshots' pixels. The inset removes the wallpaper that a fractional edge includes. */
const CLIP_PATH = 'inset(2px round 46px)';

async function generateWidgetPreviews(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const name of WIDGET_NAMES) {
    const base64 = readFileSync(`screenshots/widgets/previews/${name}.png`, 'base64');
    await page.setContent(
      `<img style="clip-path: ${CLIP_PATH}" src="data:image/png;base64,${base64}">`,
    );
    await page
      .locator('img')
      .screenshot({ path: `assets/widgets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateWidgetPreviews();
