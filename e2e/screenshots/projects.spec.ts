import { getSampleId } from '@/dev/sample/sampleProject';
import { captureVariants } from '@/e2e/support/captureVariants';
import { pressButton } from '@/e2e/support/controls';
import { captureScreenshot, expect, navigateTo, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getProjectEditorPath } from '@/utils/routes';

const EDITOR_PATH = getProjectEditorPath(getSampleId(LAMP_NAME));

test('first project', async ({ page }) => {
  await openApp(page, '/', { scenario: 'empty' });
  await expect(page.getByText('Start your first project')).toBeVisible();
  await captureVariants(page, 'projects/empty');

  await pressButton(page, 'Create project');
  await pressButton(page, 'Save');
  await expect(page.getByText('Give your project a name.')).toBeVisible();
  await captureScreenshot(page, 'projects/editor-error');

  await page.getByRole('textbox', { name: 'Name' }).fill('Desk Lamp');
  await captureScreenshot(page, 'projects/editor-new');
  await pressButton(page, /^Start date/);
  await captureScreenshot(page, 'projects/editor-date');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'Close');
  await captureScreenshot(page, 'projects/editor-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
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
  await pressButton(page, 'Change cover');
  await page.getByRole('radio', { name: 'Photo 2,' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureVariants(page, 'projects/editor');
  await pressButton(page, 'Change cover');
  await captureScreenshot(page, 'projects/editor-cover');
  await page.getByRole('radio', { name: 'Latest photo' }).click();

  await pressButton(page, 'Delete project');
  await expect(page.getByText('Delete Walnut Desk Lamp?')).toBeVisible();
  await captureScreenshot(page, 'projects/editor-delete');
  await pressButton(page, 'Delete project');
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
