import { getSampleId } from '@/dev/sample/sampleProject';
import { getButton } from '@/e2e/support/controls';
import { getNote } from '@/e2e/support/editor';
import { captureScreenshot, expect, navigateTo, openApp, test } from '@/e2e/support/preview';
import { DINGHY_NAME, LAMP_NAME } from '@/e2e/support/sampleNames';
import { getProjectPath, paths } from '@/utils/routes';

const LAMP_PATH = getProjectPath(getSampleId(LAMP_NAME));
const LARGE_PATH = getProjectPath(getSampleId(DINGHY_NAME));
const TABLET = { width: 1180, height: 820 };
const SMALL_PHONE = { width: 320, height: 568 };

async function scrollTimeline(page, distance) {
  await page.mouse.move(160, 150);
  await page.mouse.wheel(0, distance);
}

async function captureTabs(page, suffix) {
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page
    .getByRole('heading', { name: /Day [\d,]+$/ })
    .first()
    .waitFor();
  await captureScreenshot(page, `projectDetail/timeline-${suffix}`);
  await scrollTimeline(page, 700);
  await captureScreenshot(page, `projectDetail/scrolled-${suffix}`);
  // Each tab keeps its position, so it is reset for the next capture.
  await scrollTimeline(page, -700);
  await page.getByRole('tab', { name: 'Cards' }).click();
  await page.getByRole('slider').waitFor();
  await captureScreenshot(page, `projectDetail/cards-${suffix}`);
  await page.getByRole('button', { name: 'Next card' }).click();
  await captureScreenshot(page, `projectDetail/second-card-${suffix}`);
  await page.getByRole('button', { name: 'Previous card' }).click();
}

test('sample project', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, LAMP_PATH, { scenario: 'sample' });
  await captureTabs(page, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await captureTabs(page, 'light');
  await page.setViewportSize(SMALL_PHONE);
  await captureTabs(page, 'small');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize(TABLET);
  await captureTabs(page, 'tablet');
  await page.setViewportSize({ width: 820, height: 1180 });
  await captureTabs(page, 'tablet-portrait');
});

test('animated theme', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, LAMP_PATH, { scenario: 'sample', theme: 'sunset' });
  await captureTabs(page, 'sunset');
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await getButton(page, 'New entry').click();
  await getNote(page).fill('Last details. The arm sags at full reach.');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('button', { name: /^Draft: Last details/ })).toBeVisible();
  await captureScreenshot(page, 'projectDetail/draft');
  await page.getByRole('button', { name: 'Project menu' }).click();
  await captureScreenshot(page, 'projectDetail/menu');
  await page.getByRole('radio', { name: 'Oldest first' }).click();
  await expect(page.getByText('Day 1', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'projectDetail/oldest-first');
  await scrollTimeline(page, 1300);
  await captureScreenshot(page, 'projectDetail/gap');
});

test('large project', async ({ page }) => {
  await openApp(page, LARGE_PATH, { scenario: 'large' });
  await captureTabs(page, 'large');
  await page.setViewportSize(SMALL_PHONE);
  await page.getByRole('slider').click();
  await captureScreenshot(page, 'projectDetail/seek-large-small');
});

test('empty project', async ({ page }) => {
  await openApp(page, paths.projects, { scenario: 'empty' });
  await navigateTo(page, paths.newProject);
  await page.getByRole('textbox', { name: 'Name' }).fill('Desk Lamp');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Desk Lamp/ }).click();
  await expect(page.getByText('Your timeline starts here')).toBeVisible();
  await captureScreenshot(page, 'projectDetail/timeline-empty');
  await page.getByRole('tab', { name: 'Cards' }).click();
  await captureScreenshot(page, 'projectDetail/cards-empty');
  await page.setViewportSize(TABLET);
  await captureScreenshot(page, 'projectDetail/empty-tablet');
});
