import { getSampleId } from '@/dev/sample/sampleProject';
import { getButton } from '@/e2e/support/controls';
import { expect, openApp, test } from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getProjectPath } from '@/utils/routes';

test('a free user buys Pro from AI summary and continues to the summary', async ({ page }) => {
  await openApp(page, getProjectPath(getSampleId(LAMP_NAME)), { scenario: 'free' });

  await getButton(page, 'AI summary, needs Pro').click();
  await page.getByRole('button', { name: /^Buy Pro.+24\.99/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow and summarise').click();

  await expect(page.getByText(/^This project began with: “An arm lamp/)).toBeVisible();
});
