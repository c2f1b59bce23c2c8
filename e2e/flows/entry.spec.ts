import { expect, openApp, test } from '@/e2e/support/preview';

async function dragPointer(page, [startX, startY], [endX, endY]) {
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(endX, endY, { steps: 12 });
  await page.mouse.up();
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
