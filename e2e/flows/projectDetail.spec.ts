import { getSampleId } from '@/dev/sample/sampleProject';
import { getButton } from '@/e2e/support/controls';
import { getNote } from '@/e2e/support/editor';
import { expect, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getProjectPath } from '@/utils/routes';

const LAMP_ID = getSampleId(LAMP_NAME);

async function dragHorizontally(page, { startX, endX, y }) {
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 8 });
  await page.mouse.up();
}

async function writeEntry(page, text) {
  await getButton(page, 'New entry').click();
  await getNote(page).fill(text);
  await getButton(page, 'Save entry').click();
}

test('a maker swipes a card, then drags the chart to the first entry', async ({ page }) => {
  await openApp(page, getProjectPath(LAMP_ID, 'cards'), { scenario: 'free' });
  await expect(page.getByRole('button', { name: /^First light/ })).toBeVisible();

  await dragHorizontally(page, { startX: 280, endX: 80, y: 400 });
  await expect(page.getByRole('button', { name: /^Leave it alone/ })).toBeInViewport({ ratio: 1 });

  const chart = await page.getByRole('slider').boundingBox();
  await dragHorizontally(page, { startX: 100, endX: 385, y: chart.y + chart.height / 2 });
  await expect(page.getByText('Day 1', { exact: true })).toBeInViewport();
  await expect(getButton(page, 'Next card')).toBeDisabled();
});

test('a new entry is in view on return from the editor, in either order', async ({ page }) => {
  await openApp(page, getProjectPath(LAMP_ID), { scenario: 'free' });
  await page.getByRole('button', { name: /^First light/ }).hover();
  await page.mouse.wheel(0, 1500);

  await writeEntry(page, 'Felted the base');
  await expect(page.getByRole('button', { name: /^Felted the base/ })).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Project menu').click();
  await page.getByRole('radio', { name: 'Oldest first' }).click();
  await writeEntry(page, 'Wrapped it up');
  await expect(page.getByRole('button', { name: /^Wrapped it up/ })).toBeInViewport({ ratio: 1 });
});

test('a double tap opens one sheet, which the backdrop then closes', async ({ page }) => {
  await openApp(page, getProjectPath(LAMP_ID), { scenario: 'free' });

  await getButton(page, 'Project menu').dblclick({ delay: 40 });
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await page.mouse.click(195, 60);

  await expect(page.getByRole('dialog')).toBeHidden();
});
