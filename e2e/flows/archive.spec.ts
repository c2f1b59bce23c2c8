import { createHash } from 'node:crypto';
import { basename } from 'node:path';

import { sortBy } from 'es-toolkit';

import { pickArchive, readArchive, saveExport, startExport } from '@/e2e/support/archive';
import { expect, navigateTo, openApp, setDevOptions, test } from '@/e2e/support/preview';
import { paths } from '@/utils/routes';

const RESTORE_TIMEOUT_MS = 90_000;

/** Exports to `zipPath` and returns the archive's records, drafts and photo hashes. */
async function exportJournal(page, zipPath) {
  await startExport(page);
  await saveExport(page, zipPath);
  const files = await readArchive(zipPath);
  const [, journalBytes] = files.find(([path]) => path === 'journal.json');
  const { records, drafts } = JSON.parse(new TextDecoder().decode(journalBytes));
  const photoHashes = files
    .filter(([path]) => path.endsWith('.jpg'))
    .map(
      ([path, bytes]) => `${basename(path)} ${createHash('sha256').update(bytes).digest('hex')}`,
    );
  return {
    records: sortBy<{ id: string }>(records, ['id']),
    drafts,
    photoHashes: photoHashes.sort(),
  };
}

test('an export restores the same journal on an empty device', async ({ page }, testInfo) => {
  test.slow();
  const zipPath = testInfo.outputPath('sample.zip');
  await openApp(page, paths.settings, { scenario: 'sample' });
  const expectedJournal = await exportJournal(page, zipPath);

  await openApp(page, paths.projects, { scenario: 'empty' });
  await navigateTo(page, paths.settings);
  await pickArchive(page, zipPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'View projects' }).click({ timeout: RESTORE_TIMEOUT_MS });

  await expect(page.getByText('Walnut Desk Lamp').first()).toBeVisible();
  await navigateTo(page, paths.settings);
  expect(await exportJournal(page, testInfo.outputPath('restored.zip'))).toEqual(expectedJournal);
});

test('an export can be cancelled and started again', async ({ page }) => {
  await openApp(page, paths.settings, { scenario: 'sample', disk: 'slow' });
  await startExport(page);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await setDevOptions(page, { disk: 'working' });
  await startExport(page);
  await expect(page.getByRole('heading', { name: 'Your export is ready' })).toBeVisible();
});
