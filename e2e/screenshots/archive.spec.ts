import { readFile } from 'node:fs/promises';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

import {
  openIndexPage,
  pickArchive,
  readArchive,
  saveExport,
  startExport,
} from '@/e2e/support/archive';
import { captureVariants } from '@/e2e/support/captureVariants';
import { captureScreenshot, openApp, setDevOptions, test } from '@/e2e/support/preview';
import { paths } from '@/utils/routes';

function buildZipFile(bytes) {
  return { name: 'Workshop backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) };
}

/** Photos are the last files of an archive. */
async function removePhotos(zipPath, photoCount) {
  const writer = new ZipWriter(new Uint8ArrayWriter());
  for (const [path, bytes] of (await readArchive(zipPath)).slice(0, -photoCount)) {
    await writer.add(path, new Uint8ArrayReader(bytes));
  }
  return buildZipFile(await writer.close());
}

function waitForHeading(page, name) {
  return page.getByRole('heading', { name }).waitFor({ timeout: 90_000 });
}

test('export, restore and the build logs', async ({ page }, testInfo) => {
  test.slow();
  const zipPath = testInfo.outputPath('Benchlight.zip');
  await openApp(page, paths.settings, { scenario: 'sample', disk: 'full' });
  await startExport(page);
  await waitForHeading(page, 'Not enough space');
  await captureScreenshot(page, 'archive/export-no-space');
  await setDevOptions(page, { disk: 'slow' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText(/^[1-3]\d%$/).waitFor();
  await captureScreenshot(page, 'archive/export-progress');
  await setDevOptions(page, { disk: 'working' });
  await waitForHeading(page, 'Your export is ready');
  await captureVariants(page, 'archive/export-ready');
  await saveExport(page, zipPath);

  await pickArchive(page, buildZipFile((await readFile(zipPath)).subarray(0, 5000)));
  await waitForHeading(page, 'This file is incomplete');
  await captureScreenshot(page, 'archive/restore-refused');
  await pickArchive(page, zipPath, /^Choose a file/);
  await waitForHeading(page, 'Restore this file?');
  await captureScreenshot(page, 'archive/restore-preview');
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await waitForHeading(page, 'Nothing new to restore');
  await captureScreenshot(page, 'archive/restore-unchanged');

  await openApp(page, paths.settings, { scenario: 'empty' });
  await pickArchive(page, await removePhotos(zipPath, 3));
  await waitForHeading(page, 'Restore this file?');
  await captureVariants(page, 'archive/restore-missing-photos');
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await captureScreenshot(page, 'archive/restore-progress');
  await waitForHeading(page, 'Your journal is restored');
  await captureScreenshot(page, 'archive/restore-done');

  await page.setViewportSize({ width: 1180, height: 820 });
  await openIndexPage(page, zipPath, testInfo.outputPath('extracted'));
  await captureScreenshot(page, 'archive/index');
  await page.getByRole('link', { name: /Walnut Desk Lamp/ }).click();
  await page.setViewportSize({ width: 1180, height: 2400 });
  await captureScreenshot(page, 'archive/build-log');
  await page.pdf({ path: 'screenshots/archive/build-log.pdf', format: 'A4' });
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 390, height: 2400 });
  await captureScreenshot(page, 'archive/build-log-phone');
});
