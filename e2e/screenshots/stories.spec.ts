import { getSampleId } from '@/dev/sample/sampleProject';
import { pressButton } from '@/e2e/support/controls';
import { captureScreenshot, expect, navigateTo, openApp, test } from '@/e2e/support/preview';
import { DINGHY_NAME, LAMP_NAME } from '@/e2e/support/sampleNames';
import { getNewEntryPath, getProjectPath, getStoryPath, paths } from '@/utils/routes';

async function scrollDown(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

test('story lists', async ({ page }) => {
  await openApp(page, paths.stories, { scenario: 'sample' });
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await captureScreenshot(page, 'stories/list');
  await scrollDown(page, 5000);
  await captureScreenshot(page, 'stories/list-end');
  await pressButton(page, LAMP_NAME);
  await captureScreenshot(page, 'stories/list-filtered');
  await navigateTo(page, getStoryPath(getSampleId(LAMP_NAME, 'Gift box')));
  await captureScreenshot(page, 'stories/detail-not-started');
  await navigateTo(page, getProjectPath(getSampleId(LAMP_NAME), 'stories'));
  await captureScreenshot(page, 'stories/project');
});

test('story detail and editor', async ({ page }) => {
  await openApp(page, getStoryPath(getSampleId(LAMP_NAME, 'Wiring')), { scenario: 'sample' });
  await expect(page.getByText('First light')).toBeVisible();
  await captureScreenshot(page, 'stories/detail');
  await pressButton(page, 'Edit story');
  await captureScreenshot(page, 'stories/editor');
  await pressButton(page, 'Delete story');
  await captureScreenshot(page, 'stories/editor-delete');
  await pressButton(page, 'Keep story');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'stories/editor-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill('design');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'stories/editor-merge');
  await pressButton(page, 'Merge stories');
  await expect(page.getByRole('heading', { name: 'Design', exact: true })).toBeVisible();
  await captureScreenshot(page, 'stories/detail-merged');
});

test('stories of a three-year project', async ({ page }) => {
  await openApp(page, paths.stories, { scenario: 'large' });
  await expect(page.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await scrollDown(page, 3000);
  await captureScreenshot(page, 'stories/large-list');
  await navigateTo(
    page,
    getStoryPath(getSampleId(DINGHY_NAME, 'Frame 20: lofting, steaming and riveting')),
  );
  await expect(page.getByText(/^Workshop log/).last()).toBeVisible();
  await captureScreenshot(page, 'stories/large-detail');
  await navigateTo(page, getProjectPath(getSampleId(DINGHY_NAME), 'stories'));
  await expect(page.getByRole('button', { name: /^Frame 1:/ })).toBeVisible();
  await captureScreenshot(page, 'stories/large-project');
  await scrollDown(page, 2500);
  await captureScreenshot(page, 'stories/large-project-scrolled');
});

test('empty states', async ({ page }) => {
  await openApp(page, paths.stories, { scenario: 'empty' });
  await captureScreenshot(page, 'stories/no-project');
  await pressButton(page, 'New project');
  await page.getByRole('textbox', { name: 'Name' }).fill('Desk Lamp');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'New story' })).toBeVisible();
  await captureScreenshot(page, 'stories/empty');
  await pressButton(page, 'New story');
  await captureScreenshot(page, 'stories/editor-new');
});

test('story picker', async ({ page }) => {
  await openApp(page, getNewEntryPath({ projectId: getSampleId(LAMP_NAME) }), {
    scenario: 'sample',
  });
  await pressButton(page, 'Add a story');
  await page.getByRole('checkbox', { name: 'Joinery' }).click();
  await page.getByRole('textbox', { name: 'New story' }).pressSequentially('Photo shoot');
  await captureScreenshot(page, 'stories/picker');
  await pressButton(page, 'Create');
  await expect(page.getByRole('checkbox', { name: 'Photo shoot' })).toBeChecked();
  await captureScreenshot(page, 'stories/picker-created');
});
