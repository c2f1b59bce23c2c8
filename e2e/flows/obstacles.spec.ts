import { getSampleId } from '@/dev/sample/sampleProject';
import { expect, openApp, test } from '@/e2e/support/preview';
import { getProjectPath } from '@/utils/routes';

test('a free user buys Pro, records an obstacle and resolves it from its entry', async ({
  page,
}) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true }).last();
  await openApp(page, getProjectPath(getSampleId('Walnut Desk Lamp')), { scenario: 'free' });

  await page.getByRole('tab', { name: 'Obstacles, needs Pro' }).click();
  await getButton(/^Buy Pro/).click();
  await getButton('Continue').click();

  await getButton('Add obstacle').click();
  await page.getByRole('textbox', { name: 'What’s in the way?' }).pressSequentially('Base slides');
  await page.getByRole('checkbox', { name: /^Leave it alone/ }).click();
  await getButton('Add obstacle').click();

  await getButton('Base slides').click();
  await getButton(/^Leave it alone/).click();
  await getButton('Base slides, Open obstacle').click();
  await getButton('Resolve Base slides').click();

  await expect(getButton('Base slides, Resolved obstacle')).toBeVisible();
});
