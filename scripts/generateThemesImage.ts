import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palettes } from '@/constants/palettes';
import themeStrings from '@/locales/en/themes.json';
import type { PaletteId } from '@/models/theme';

import { findChromium } from './findChromium';

// Composes the README's picture of the themes from the output of e2e/screenshots/themes.spec.ts.

const OUTPUT_PATH = 'docs/images/themes.jpg';
const IMAGE_WIDTH = 1600;
const JPEG_QUALITY = 84;
const FONT_PATH =
  require.resolve('@expo-google-fonts/cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf');

interface Figure {
  paletteId: PaletteId;
  screenName: string;
  caption: string;
}

const { names } = themeStrings;
const FIGURES: Figure[] = [
  { paletteId: 'sunset', screenName: 'stories-filtered', caption: names.sunset },
  { paletteId: 'starryNight', screenName: 'search', caption: names.starryNight },
  { paletteId: 'oceanDeep', screenName: 'obstacles', caption: names.oceanDeep },
  { paletteId: 'rainbow', screenName: 'stories', caption: names.rainbow },
  { paletteId: 'forest', screenName: 'search', caption: names.forest },
  { paletteId: 'topography', screenName: 'timeline', caption: names.topography },
  { paletteId: 'classicDark', screenName: 'calendar', caption: `${names.classic}, dark` },
  { paletteId: 'classicLight', screenName: 'projects', caption: `${names.classic}, light` },
];

function readDataUrl(path: string, mediaType: string): string {
  return `data:${mediaType};base64,${readFileSync(path, 'base64')}`;
}

function renderFigure({ paletteId, screenName, caption }: Figure): string {
  const imageUrl = readDataUrl(`screenshots/themes/${paletteId}-${screenName}.png`, 'image/png');
  return `<figure><img src="${imageUrl}"><figcaption>${caption}</figcaption></figure>`;
}

function renderPage(): string {
  const { background, border, textPrimary } = palettes.classicDark;
  return `<!doctype html>
    <style>
      @font-face { font-family: Cormorant; src: url(${readDataUrl(FONT_PATH, 'font/ttf')}) }
      body {
        display: grid; grid-template-columns: repeat(4, 1fr); gap: 32px;
        margin: 0; padding: 48px 48px 32px; background: ${background};
      }
      figure { margin: 0 }
      img { display: block; width: 100%; border-radius: 36px; box-shadow: 0 0 0 3px ${border} }
      figcaption { margin-top: 16px; font: 34px Cormorant; text-align: center; color: ${textPrimary} }
    </style>
    ${FIGURES.map(renderFigure).join('')}`;
}

async function generateThemesImage(): Promise<void> {
  const html = renderPage();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_WIDTH, height: IMAGE_WIDTH / 2 } });
  await page.setContent(html);
  await page.screenshot({ path: OUTPUT_PATH, fullPage: true, quality: JPEG_QUALITY });
  await browser.close();
}

void generateThemesImage();
