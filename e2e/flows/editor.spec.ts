import { range } from 'es-toolkit';

import { getButton } from '@/e2e/support/controls';
import { addPhotos, addSamplePhotos, getNote, pasteHtml, toggleFormat } from '@/e2e/support/editor';
import {
  createOrientedPhotos,
  readQuadrantColors,
  UPRIGHT_COLORS,
} from '@/e2e/support/orientedPhotos';
import { expect, openApp, test } from '@/e2e/support/preview';
import { getNewEntryPath } from '@/utils/routes';

async function writeFormattedNote(page) {
  await expect(getNote(page)).toBeFocused();
  await toggleFormat(page, 'Heading');
  await page.keyboard.type('First cuts\nThe legs are ');
  await toggleFormat(page, 'Bold');
  await page.keyboard.type('white oak');
  await toggleFormat(page, 'Bold');
  await page.keyboard.press('Enter');
  await toggleFormat(page, 'Bullet list');
  await toggleFormat(page, 'Italic');
  await page.keyboard.type('quartersawn');
  await toggleFormat(page, 'Italic');
  await page.keyboard.press('Enter');
  await getButton(page, 'Link').click();
  await page.getByRole('textbox', { name: 'Address' }).fill('example.com/stool');
  await page.getByRole('textbox', { name: 'Text to show' }).fill('The plan');
  await getButton(page, 'Save link').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.type(' needs ');
  await toggleFormat(page, 'Code');
  await page.keyboard.type('M6');
}

async function expectFormattedNote(page) {
  const note = getNote(page);
  await expect(note.locator('h1')).toHaveText('First cuts');
  await expect(note.locator('strong')).toHaveText('white oak');
  await expect(note.locator('li em')).toHaveText('quartersawn');
  await expect(note.locator('li code')).toHaveText('M6');
  await expect(note.locator('a[href="https://example.com/stool"]')).toHaveText('The plan');
}

test('a new user writes a formatted entry and finds it after a reload', async ({ page }) => {
  await openApp(page, '/', { scenario: 'empty' });
  await getButton(page, 'Create project').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Oak Stool');
  await getButton(page, 'Save').click();
  await getButton(page, 'New entry').click();

  await writeFormattedNote(page);
  await addSamplePhotos(page, ['lamp-joint', 'lamp-base']);
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await getButton(page, 'Add a story').click();
  await page.getByRole('textbox', { name: 'New story' }).fill('Joinery');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save entry').click();
  await expect(page.getByText('Entry saved')).toBeVisible();

  await openApp(page, '/');
  await getButton(page, /^Oak Stool.*1 entry.*2 photos/).click();
  await expect(getButton(page, /^First cuts/)).toBeInViewport();
  await page.getByRole('tab', { name: 'Stories' }).click();
  await expect(getButton(page, /^Joinery.*1 entry/)).toBeInViewport();
  await page.getByRole('tab', { name: 'Cards' }).click();
  await getButton(page, /^First cuts/).click();
  await getButton(page, 'Edit').click();
  await expectFormattedNote(page);
});

test('a user pastes text from other apps', async ({ page }) => {
  await openApp(page, getNewEntryPath(), { scenario: 'free' });
  const note = getNote(page);
  await expect(note).toBeFocused();

  await test.step('a web page keeps bold, links and cell text, and loses colors', async () => {
    await pasteHtml(
      page,
      `<p style="color: black; background: white"><b style="color: black">Cut list</b> from
        <a href="https://example.com/plan">the plan</a><img src="data:image/gif;base64,R0lGODlh"></p>
      <table><tr><td>Leg</td><td>450 mm</td></tr><tr><td>Seat</td><td>300 mm</td></tr></table>`,
    );
    await expect(note.locator('strong')).toHaveText('Cut list');
    await expect(note.locator('a')).toHaveAttribute('href', 'https://example.com/plan');
    await expect(note).toContainText(/Leg \| 450 mm\n+Seat \| 300 mm/, { useInnerText: true });
    await expect(note.locator('[style], table, img[src]')).toHaveCount(0);
  });

  await test.step('a tapped last line stays above the toolbar when the keyboard opens', async () => {
    await page.keyboard.press('Enter');
    await pasteHtml(
      page,
      range(1, 61)
        .map((lineNumber) => `<p>Line ${lineNumber}</p>`)
        .join(''),
    );
    await getButton(page, 'Hide keyboard').click();
    await expect(page.getByRole('toolbar')).toBeHidden();
    await note.getByText('Line 60').click();
    // The height that remains above a phone's keyboard.
    await page.setViewportSize({ width: 390, height: 508 });
    await expect(page.getByRole('toolbar')).toBeInViewport({ ratio: 1 });
    await expect(note.getByText('Line 60')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the text survives a reload of the editor’s page', async () => {
    await note.evaluate((element) => {
      // The locator then matches only the reloaded page.
      element.removeAttribute('aria-label');
      setTimeout(() => location.reload());
    });
    await expect(note).toContainText(/Cut list.*Line 60/);
  });
});

test('photos in all eight EXIF orientations are attached upright', async ({ page }) => {
  await openApp(page, getNewEntryPath(), { scenario: 'free' });
  await expect(getNote(page)).toBeFocused();

  await addPhotos(page, await createOrientedPhotos(page));

  for (const position of range(1, 9)) {
    const image = getButton(page, `Photo ${position} of 8`).locator('img');
    expect(await readQuadrantColors(image)).toEqual(UPRIGHT_COLORS);
  }
});
