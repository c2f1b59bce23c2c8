import { getSampleId } from '@/dev/sample/sampleProject';
import { captureVariants } from '@/e2e/support/captureVariants';
import { pressButton } from '@/e2e/support/controls';
import {
  captureScreenshot,
  expect,
  navigateTo,
  openApp,
  setDevOptions,
  test,
} from '@/e2e/support/preview';
import { DINGHY_NAME, LAMP_NAME, LONGEST_OBSTACLE_TITLE } from '@/e2e/support/sampleNames';
import { getEntryEditorPath, getNewEntryPath, getProjectPath } from '@/utils/routes';

const LAMP_OBSTACLES_PATH = getProjectPath(getSampleId(LAMP_NAME), 'obstacles');

test('obstacle list and sheets', async ({ page }) => {
  await openApp(page, LAMP_OBSTACLES_PATH, { scenario: 'sample' });
  await expect(page.getByText('Pivots out of stock')).toBeVisible();
  await captureVariants(page, 'obstacles/list');
  await pressButton(page, /^Oil won’t cure/);
  await captureScreenshot(page, 'obstacles/detail');
  await pressButton(page, 'Edit obstacle');
  await captureScreenshot(page, 'obstacles/editor');
  await page.getByRole('textbox', { name: 'What’s in the way?' }).fill('');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'obstacles/editor-invalid');
  await pressButton(page, 'Delete obstacle');
  await captureScreenshot(page, 'obstacles/delete');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Oil won’t cure in the cold', { exact: true })).toBeHidden();
  await captureScreenshot(page, 'obstacles/deleted');
  await pressButton(page, 'Undo');
  await setDevOptions(page, { store: 'lapsed' });
  await expect(page.getByText('Obstacles are read-only')).toBeVisible();
  await captureScreenshot(page, 'obstacles/lapsed');
  await pressButton(page, /^Flicker when dimmed/);
  await captureScreenshot(page, 'obstacles/lapsed-detail');
  await pressButton(page, /^Dimmer, solved/);
  await expect(page.getByRole('button', { name: /Resolved obstacle$/ })).toBeVisible();
  await captureScreenshot(page, 'obstacles/entry');
  await setDevOptions(page, { store: 'working' });
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, /Resolved obstacle$/);
  await captureScreenshot(page, 'obstacles/entry-detail-small');
  await pressButton(page, 'All obstacles');
  await pressButton(page, 'Add obstacle');
  await captureScreenshot(page, 'obstacles/editor-small');
});

test('obstacles over a scene and in the entry editor', async ({ page }) => {
  await openApp(page, LAMP_OBSTACLES_PATH, {
    scenario: 'sample',
    theme: 'topography',
    power: 'low',
  });
  await expect(page.getByText('Pivots out of stock')).toBeVisible();
  await captureScreenshot(page, 'obstacles/list-themed');
  await navigateTo(page, getEntryEditorPath(getSampleId(LAMP_NAME, 'Leave it alone')));
  await expect(page.getByText('1 obstacle')).toBeVisible();
  await captureScreenshot(page, 'obstacles/entry-editor');
  await pressButton(page, /1 obstacle$/);
  await captureScreenshot(page, 'obstacles/picker');
  await pressButton(page, 'New obstacle');
  await captureScreenshot(page, 'obstacles/picker-new');
});

test('locked controls on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, getProjectPath(getSampleId(LAMP_NAME)), { scenario: 'free' });
  await expect(page.getByRole('tab', { name: 'Obstacles, needs Pro' })).toBeInViewport({
    ratio: 1,
  });
  await captureScreenshot(page, 'obstacles/locked-tab');
  await navigateTo(page, LAMP_OBSTACLES_PATH);
  await captureScreenshot(page, 'obstacles/locked-empty');
  await navigateTo(page, getNewEntryPath());
  await expect(
    page.getByRole('button', { name: 'Obstacle, needs Pro', exact: true }),
  ).toBeVisible();
  await captureScreenshot(page, 'obstacles/locked-chip');
});

test('the longest text in the largest project', async ({ page }) => {
  await openApp(page, getProjectPath(getSampleId(DINGHY_NAME), 'obstacles'), { scenario: 'large' });
  await expect(page.getByText('Nothing in the way')).toBeVisible();
  await captureScreenshot(page, 'obstacles/empty');
  await pressButton(page, 'Add obstacle');
  await page.getByRole('textbox', { name: 'What’s in the way?' }).fill(LONGEST_OBSTACLE_TITLE);
  await page.getByRole('textbox', { name: 'Details' }).fill('Steamed it for longer. '.repeat(86));
  await pressButton(page, 'Choose from all entries');
  await captureScreenshot(page, 'obstacles/entry-picker');
  const checkboxes = page.getByRole('dialog').last().getByRole('checkbox');
  await checkboxes.first().click();
  await page.getByRole('searchbox').fill('workshop');
  await captureScreenshot(page, 'obstacles/entry-picker-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText(/^No entries match/)).toBeVisible();
  await captureScreenshot(page, 'obstacles/entry-picker-no-matches');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add obstacle');
  await expect(page.getByText('1 linked entry')).toBeVisible();
  await captureScreenshot(page, 'obstacles/long-list');
  await pressButton(page, /^The garboard/);
  await captureScreenshot(page, 'obstacles/long-detail');
});
