import { expect, openApp, test } from '@/e2e/support/preview';

const DRAG_STEP_COUNT = 80;
const DRAG_STEP_SECONDS = 0.004;

/** The gallery picks its axis from the initial velocity, which needs dense, evenly timed events. */
async function dragPointer(page, [startX, startY], [endX, endY]) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() / 1000;
  const dispatchEvent = (type, step) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: startX + ((endX - startX) * step) / DRAG_STEP_COUNT,
      y: startY + ((endY - startY) * step) / DRAG_STEP_COUNT,
      timestamp: startTime + step * DRAG_STEP_SECONDS,
    });

  await dispatchEvent('mousePressed', 0);
  for (let step = 1; step < DRAG_STEP_COUNT; step += 1) await dispatchEvent('mouseMoved', step);
  await dispatchEvent('mouseReleased', DRAG_STEP_COUNT);
}

test('finds an entry and browses its photos with gestures', async ({ page }) => {
  await openApp(page, '/search', { scenario: 'sample' });
  await page.getByRole('searchbox').fill('GLOWS 2%');
  await page.getByRole('button', { name: /^First light/ }).click();

  await page.getByRole('button', { name: 'Photo 2 of 5' }).click();
  await expect(page.getByRole('heading', { name: '2 of 5' })).toBeVisible();
  await page.getByRole('button', { name: 'Photo 3 of 5' }).click();
  await expect(page.getByRole('heading', { name: '3 of 5' })).toBeVisible();

  await dragPointer(page, [360, 420], [30, 420]);
  await expect(page.getByRole('heading', { name: '4 of 5' })).toBeVisible();

  await dragPointer(page, [195, 300], [195, 620]);
  await page.getByRole('button', { name: 'Previous entry' }).click();
  await expect(page.getByRole('heading', { name: 'Leave it alone' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('GLOWS 2%');
});
