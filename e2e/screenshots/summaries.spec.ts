import { getSampleId } from '@/dev/sample/sampleProject';
import { captureVariants } from '@/e2e/support/captureVariants';
import { closeSheet, getButton, pressButton } from '@/e2e/support/controls';
import { getNote } from '@/e2e/support/editor';
import {
  captureScreenshot,
  expect,
  navigateTo,
  openApp,
  setDevOptions,
  test,
} from '@/e2e/support/preview';
import { DINGHY_NAME, LAMP_NAME } from '@/e2e/support/sampleNames';
import { getNewEntryPath, getProjectPath, getStoryPath, paths } from '@/utils/routes';

const PROJECT_ID = getSampleId(LAMP_NAME);
const STORY_PATH = getStoryPath(getSampleId(LAMP_NAME, 'Wiring'));

test('project summary', async ({ page }) => {
  await openApp(page, getProjectPath(PROJECT_ID), { scenario: 'sample', network: 'offline' });
  await pressButton(page, 'AI summary');
  await page.getByText('You seem to be offline.').waitFor();
  await captureVariants(page, 'summaries/offline');

  await setDevOptions(page, { network: 'online', summary: 'failing' });
  await pressButton(page, 'Try again');
  await captureVariants(page, 'summaries/consent');
  await pressButton(page, 'Allow and summarise');
  await getButton(page, 'Try again').waitFor();
  await captureScreenshot(page, 'summaries/failed');

  await setDevOptions(page, { summary: 'rateLimited' });
  await pressButton(page, 'Try again');
  await page.getByText('The limit on summaries').waitFor();
  await captureScreenshot(page, 'summaries/rate-limited');

  await setDevOptions(page, { summary: 'working' });
  await pressButton(page, 'Try again');
  await getButton(page, 'Regenerate').waitFor();
  await captureScreenshot(page, 'summaries/current');

  await setDevOptions(page, { summary: 'slow' });
  await pressButton(page, 'Regenerate');
  await captureVariants(page, 'summaries/loading');
  await closeSheet(page);

  await navigateTo(page, getNewEntryPath({ projectId: PROJECT_ID }));
  await getNote(page).fill('A leather washer cured the sagging arm.');
  await page.getByRole('button', { name: /^Save/ }).click();
  await pressButton(page, 'AI summary');
  await page.getByText('Out of date').waitFor();
  await expect(page.getByText('Entry saved')).toBeHidden();
  await captureVariants(page, 'summaries/stale');

  await setDevOptions(page, { summary: 'failing' });
  await pressButton(page, 'Regenerate');
  await page.getByText('Your last summary is below.').waitFor();
  await captureScreenshot(page, 'summaries/regeneration-failed');
});

test('story summary over a scene, and consent in Settings', async ({ page }) => {
  await openApp(page, STORY_PATH, { scenario: 'sample', theme: 'topography', power: 'low' });
  await getButton(page, 'AI summary').waitFor();
  await captureScreenshot(page, 'summaries/story-actions');
  await pressButton(page, 'AI summary');
  await pressButton(page, 'Allow and summarise');
  await getButton(page, 'Regenerate').waitFor();
  await captureScreenshot(page, 'summaries/story');
  await closeSheet(page);

  await navigateTo(page, paths.settings);
  await page.getByRole('button', { name: /^AI summaries/ }).click();
  await captureScreenshot(page, 'summaries/settings-allowed');
  await closeSheet(page, 'Withdraw consent');
  await captureScreenshot(page, 'summaries/settings-withdrawn');
});

test('project without notes', async ({ page }) => {
  await openApp(page, paths.projects, { scenario: 'sample' });
  await navigateTo(page, paths.newProject);
  await page.getByRole('textbox').first().fill(DINGHY_NAME);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Clinker-Built/ }).click();
  await pressButton(page, 'AI summary');
  await page.getByText('Nothing to summarise yet').waitFor();
  await captureVariants(page, 'summaries/nothing-to-summarize');
});

test('locked controls', async ({ page }) => {
  await openApp(page, STORY_PATH, { scenario: 'sample', store: 'lapsed' });
  await getButton(page, 'AI summary, needs Pro').waitFor();
  await captureVariants(page, 'summaries/story-locked');
  await navigateTo(page, getProjectPath(PROJECT_ID, 'stories'));
  await captureScreenshot(page, 'summaries/project-locked-collapsed');
  await navigateTo(page, getProjectPath(getSampleId('Cedar Canoe')));
  await captureVariants(page, 'summaries/project-locked');
});

test('a build without a server', async ({ page }) => {
  await openApp(page, STORY_PATH, { scenario: 'sample', summary: 'unconfigured' });
  await pressButton(page, 'AI summary');
  await captureScreenshot(page, 'summaries/not-configured');
});

test('partial summary', async ({ page }) => {
  await openApp(page, '/', { scenario: 'large' });
  await page
    .getByRole('button', { name: /20,000 entries/ })
    .first()
    .click();
  await pressButton(page, 'AI summary');
  await pressButton(page, 'Allow and summarise');
  await page.getByText('Covers only part of your log').waitFor();
  await captureScreenshot(page, 'summaries/partial');
});
