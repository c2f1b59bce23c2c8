import { getSampleId } from '@/dev/sample/sampleProject';
import { getButton, pressButton } from '@/e2e/support/controls';
import { expect, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getProjectPath } from '@/utils/routes';

test('a free user buys Pro, records an obstacle and resolves it from its entry', async ({
  page,
}) => {
  await openApp(page, getProjectPath(getSampleId(LAMP_NAME)), { scenario: 'free' });

  await page.getByRole('tab', { name: 'Obstacles, needs Pro' }).click();
  await pressButton(page, /^Buy Pro/);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Add obstacle');
  await page.getByRole('textbox', { name: 'What’s in the way?' }).pressSequentially('Base slides');
  await page.getByRole('checkbox', { name: /^Leave it alone/ }).click();
  await pressButton(page, 'Add obstacle');

  await pressButton(page, 'Base slides');
  await pressButton(page, /^Leave it alone/);
  await pressButton(page, 'Base slides, Open obstacle');
  await pressButton(page, 'Resolve Base slides');

  await expect(getButton(page, 'Base slides, Resolved obstacle')).toBeVisible();
});
