import { readFileSync } from 'node:fs';

import { getSampleId } from '@/dev/sample/sampleProject';
import { closeSheet, getButton, openSheet } from '@/e2e/support/controls';
import { addPhotos, addSamplePhotos, getNote, pasteHtml } from '@/e2e/support/editor';
import {
  captureScreenshot,
  expect,
  navigateTo,
  openApp,
  setDevOptions,
  test,
} from '@/e2e/support/preview';
import { LAMP_NAME } from '@/e2e/support/sampleNames';
import { getEntryEditorPath, getNewEntryPath } from '@/utils/routes';

const PATH = getNewEntryPath({
  projectId: getSampleId(LAMP_NAME),
  storyId: getSampleId(LAMP_NAME, 'Finishing'),
});
const NOTE_HTML = `<h1>Last details</h1>
  <p>The arm sags at <b>full reach</b>, but only just. Before it leaves the bench:</p>
  <ul><li>Leather washer in the elbow</li><li>Swap the base screw for <code>M5×30</code></li>
  <li>Felt under the base, <i>charcoal</i></li></ul>`;
const MORE_PHOTO_NAMES = [
  'lamp-daylight',
  'lamp-sketch',
  'lamp-blueprint',
  'brass-nuts',
  'lamp-cord',
  'finish-samples',
  'lamp-shade',
];

/** Returns a JPEG with `date` in a comment segment, where the preview's picker finds it. */
function createDatedPhoto(date) {
  const jpeg = readFileSync('dev/sample/photos/lamp-lit.jpg');
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xfe, 0, date.length + 2]);
  const buffer = Buffer.concat([header, Buffer.from(date), jpeg.subarray(2)]);
  return { name: 'dated.jpg', mimeType: 'image/jpeg', buffer };
}

async function writeEntry(page) {
  await expect(getNote(page)).toBeFocused();
  await pasteHtml(page, NOTE_HTML);
  await addSamplePhotos(page, ['lamp-joint', 'lamp-base']);
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeVisible();
}

function executeSql(page, sql) {
  return page.evaluate(async (statement) => {
    await globalThis.devDatabase.runQuery((session) => session.run(statement));
  }, sql);
}

async function captureSheet(page, buttonName, screenshotName, closeButtonName = 'Close') {
  await openSheet(page, buttonName);
  await captureScreenshot(page, screenshotName);
  await closeSheet(page, closeButtonName);
}

test('editor states', async ({ page }) => {
  await openApp(page, PATH);
  await expect(getNote(page)).toBeFocused();
  await captureScreenshot(page, 'editor/empty');

  await writeEntry(page);
  await getNote(page).getByText('charcoal').click();
  await captureScreenshot(page, 'editor/typing');
  // The height that remains above a phone's keyboard, plus the inset that the keyboard covers.
  await page.setViewportSize({ width: 390, height: 542 });
  await captureScreenshot(page, 'editor/above-keyboard');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureSheet(page, 'Link', 'editor/link');
  await captureSheet(page, 'Photo 2 of 2', 'editor/photo');
  await captureSheet(page, /Change project/, 'editor/project');
  await captureSheet(page, 'Discard draft', 'editor/discard', 'Keep editing');

  await setDevOptions(page, { photoPermission: 'denied' });
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText('Allow photo access in Settings')).toBeVisible();
  await captureScreenshot(page, 'editor/permission-denied');
  await getButton(page, 'Open').click();

  await addSamplePhotos(page, MORE_PHOTO_NAMES);
  await expect(getButton(page, 'Photo 9 of 9')).toBeVisible();
  await addPhotos(page, [createDatedPhoto('2025:11:10 16:32:00')]);
  await expect(page.getByText('Use the photo’s date?')).toBeVisible();
  await expect(page.getByText('Up to 10 photos per entry')).toBeVisible();
  await captureScreenshot(page, 'editor/photo-limit');

  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreenshot(page, 'editor/light');
  await page.setViewportSize({ width: 1180, height: 820 });
  await captureScreenshot(page, 'editor/tablet');
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreenshot(page, 'editor/small');
  await getNote(page).getByText('Last details').click();
  await captureScreenshot(page, 'editor/small-typing');

  await page.setViewportSize({ width: 390, height: 844 });
  await pasteHtml(page, '<p>Sanded the arm again.</p>'.repeat(5000));
  await expect(page.getByText(/up to 100,000 characters/)).toBeVisible();
  await captureScreenshot(page, 'editor/note-too-long');
});

test('code, a full disk and an unsupported note', async ({ page }) => {
  await openApp(page, PATH);
  await expect(getNote(page)).toBeFocused();
  await pasteHtml(
    page,
    `<p>Set <code>PWM_PIN</code> before the dimmer starts:</p>
    <p><code>pinMode(9, OUTPUT);</code></p><p><code>analogWrite(9, level);</code></p>
    <p>No flicker now.</p>`,
  );
  await captureScreenshot(page, 'editor/code-listing');

  await executeSql(
    page,
    `create trigger simulate_full_disk before insert on drafts
    begin select raise(abort, 'database or disk is full'); end`,
  );
  await page.keyboard.type(' Not even at 1%.');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreenshot(page, 'editor/autosave-failed');
  await openSheet(page, 'Close');
  await captureScreenshot(page, 'editor/blocked-exit');
  await page.getByRole('dialog').getByRole('button').first().click();

  const entryId = getSampleId(LAMP_NAME, 'First light');
  await executeSql(
    page,
    `update entries set body_rich = '{"type":"doc","content":[{"type":"table"}]}'
    where id = '${entryId}'`,
  );
  await navigateTo(page, getEntryEditorPath(entryId));
  await expect(getButton(page, 'Save entry')).toBeVisible();
  await captureScreenshot(page, 'editor/unsupported-note');
});

test('editor over a scene', async ({ page }) => {
  await openApp(page, PATH, { theme: 'oceanDeep', power: 'low' });
  await writeEntry(page);
  await captureScreenshot(page, 'editor/themed');
  await getNote(page).getByText('charcoal').click();
  await captureScreenshot(page, 'editor/themed-typing');

  await getNote(page).evaluate(() =>
    window.ReactNativeWebView.postMessage('{"type":"page-loading"}'),
  );
  await expect(page.getByText('The editor didn’t start')).toBeVisible();
  await captureScreenshot(page, 'editor/readiness-timeout');
});
