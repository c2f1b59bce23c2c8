import { getButton } from './controls';

export function getNote(page) {
  return page.frameLocator('iframe:visible').getByLabel('Note', { exact: true });
}

export async function addPhotos(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await fileChooser).setFiles(files);
}

/** `photoNames` are files in dev/sample/photos, without their extension. */
export function addSamplePhotos(page, photoNames) {
  return addPhotos(
    page,
    photoNames.map((name) => `dev/sample/photos/${name}.jpg`),
  );
}

/** Presses a toolbar button and waits until the page has applied it. */
export async function toggleFormat(page, name) {
  const button = getButton(page, name);
  const wasSelected = (await button.getAttribute('aria-selected')) === 'true';
  await button.click();
  await button.and(page.locator(`[aria-selected="${!wasSelected}"]`)).waitFor();
}

export function pasteHtml(page, html) {
  return getNote(page).evaluate((note, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    note.dispatchEvent(
      new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
    );
  }, html);
}
