import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';

export function startExport(page) {
  return page.getByRole('button', { name: /^Export all data/ }).click();
}

/** Shares the finished export, which the preview does as a download, and saves it to `zipPath`. */
export async function saveExport(page, zipPath) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save or share' }).click();
  await (await download).saveAs(zipPath);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

export async function pickArchive(page, file, buttonName = /^Restore from a file/) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Returns the `[path, bytes]` of each file in the archive. */
export async function readArchive(zipPath) {
  const entries = await new ZipReader(new Uint8ArrayReader(await readFile(zipPath))).getEntries();
  const files = [];
  for (const entry of entries) {
    if ('getData' in entry)
      files.push([entry.filename, await entry.getData(new Uint8ArrayWriter())]);
  }
  return files;
}

/** Extracts the archive into `outputDirectory` and opens its index page. */
export async function openIndexPage(page, zipPath, outputDirectory) {
  for (const [path, bytes] of await readArchive(zipPath)) {
    await mkdir(dirname(join(outputDirectory, path)), { recursive: true });
    await writeFile(join(outputDirectory, path), bytes);
  }
  await page.goto(pathToFileURL(join(outputDirectory, 'index.html')).href);
}
