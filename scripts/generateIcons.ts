import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;
/** Android masks an adaptive icon to about the central two thirds of its layers. */
const ADAPTIVE_SCALE = 0.6;

const icon = readFileSync('assets/source/icon.svg', 'utf8');
const logo = readFileSync('assets/source/logo.svg', 'utf8');

const IMAGES = [
  { name: 'icon', svg: icon, scale: 1 },
  { name: 'adaptive-icon', svg: icon.replace(/<rect[^>]*>/, ''), scale: ADAPTIVE_SCALE },
  { name: 'monochrome-icon', svg: logo, scale: 0.44 },
  { name: 'splash', svg: logo, scale: 0.7 },
];

async function renderIconImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { name, svg, scale } of IMAGES) {
    const style = `body { margin: 0 } svg { display: block; width: 100vw; height: 100vh; scale: ${scale} }`;
    await page.setContent(`<style>${style}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: scale < 1 });
  }
  await browser.close();
}

void renderIconImages();
