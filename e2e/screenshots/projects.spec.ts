import { getSampleId } from '@/dev/sample/sampleProject';
import { captureVariants } from '@/e2e/support/captureVariants';
import { captureScreenshot, expect, navigateTo, openApp, test } from '@/e2e/support/preview';
import { getProjectEditorPath } from '@/utils/routes';

const EDITOR_PATH = getProjectEditorPath(getSampleId('Walnut Desk Lamp'));

function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('first project', async ({ page }) => {
  await openApp(page, '/', { scenario: 'empty' });
  await expect(page.getByText('Start your first project')).toBeVisible();
  await captureVariants(page, 'projects/empty');

  await clickButton(page, 'Create project');
  await clickButton(page, 'Save');
  await expect(page.getByText('Give your project a name.')).toBeVisible();
  await captureScreenshot(page, 'projects/editor-error');

  await page.getByRole('textbox', { name: 'Name' }).fill('Desk Lamp');
  await captureScreenshot(page, 'projects/editor-new');
  await clickButton(page, 'Start date');
  await captureScreenshot(page, 'projects/editor-date');
  await clickButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  await clickButton(page, 'Close');
  await captureScreenshot(page, 'projects/editor-discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save');
  await expect(page.getByText('Ways to begin')).toBeVisible();
  await captureScreenshot(page, 'projects/ways-to-begin');
});

test('featured project', async ({ page }) => {
  await openApp(page, '/', { scenario: 'free' });
  await expect(page.getByText('Latest entries')).toBeVisible();
  await captureVariants(page, 'projects/featured');
});

test('project grid and editor', async ({ page }) => {
  await openApp(page, '/', { scenario: 'sample' });
  await expect(page.getByText('Cedar Canoe')).toBeVisible();
  await captureVariants(page, 'projects/grid');
  await page.setViewportSize({ width: 360, height: 800 });
  await captureScreenshot(page, 'projects/grid-narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await navigateTo(page, EDITOR_PATH);
  await clickButton(page, 'Change cover');
  await page.getByRole('radio', { name: 'Photo 2,' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureVariants(page, 'projects/editor');
  await clickButton(page, 'Change cover');
  await captureScreenshot(page, 'projects/editor-cover');
  await page.getByRole('radio', { name: 'Latest photo' }).click();

  await clickButton(page, 'Delete project');
  await expect(page.getByText('Delete Walnut Desk Lamp?')).toBeVisible();
  await captureScreenshot(page, 'projects/editor-delete');
  await clickButton(page, 'Delete project');
  await expect(page.getByText('Project deleted')).toBeVisible();
  await captureScreenshot(page, 'projects/deleted');
});

test('projects in an animated theme', async ({ page }) => {
  await openApp(page, '/', { scenario: 'sample', theme: 'sunset', power: 'low' });
  await expect(page.getByText('Cedar Canoe')).toBeVisible();
  await captureScreenshot(page, 'projects/grid-sunset');
  await navigateTo(page, EDITOR_PATH);
  await expect(page.getByText('Change cover')).toBeVisible();
  await captureScreenshot(page, 'projects/editor-sunset');
});
