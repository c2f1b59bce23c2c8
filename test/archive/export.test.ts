import { MAX_ARCHIVE_BYTES } from '@/models/archive/archiveLayout';
import { createNote } from '@/models/note';
import { storeDraft } from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { deleteProject } from '@/services/journal/projects';
import {
  buildDraft,
  buildPhotos,
  insertEntry,
  insertProject,
  insertStory,
} from '@/test/support/journalBuilders';

import { createDeviceWithJournal, exportFiles } from './support/archiveDevices';
import { createControl, runExport } from './support/archiveTasks';

let phone;
beforeEach(async () => {
  phone = await createDeviceWithJournal();
});

function addEntry(fields) {
  return insertEntry(phone.database, { projectId: phone.projectId, ...fields });
}

describe('the export', () => {
  test('counts drafts and deleted items apart from entries', async () => {
    await storeDraft(phone.database, buildDraft({ projectId: phone.projectId }));
    await deleteEntry(phone.database, (await addEntry({ photoCount: 1 })).id);

    expect((await runExport(phone)).contents).toMatchObject({
      projectNames: ['Desk Lamp'],
      entryCount: 1,
      photoCount: 2,
      draftCount: 1,
      deletedItemCount: 1,
    });
  });

  test('reports photos that are not on this device', async () => {
    await addEntry({ photoCount: 3 });

    expect((await runExport(phone)).contents.missingPhotoCount).toBe(3);
  });

  test('excludes from every file an entry that is saved while it runs', async () => {
    const [files] = await Promise.all([exportFiles(phone), addEntry({ text: 'Late note' })]);

    expect(Object.values(files).join()).not.toContain('Late note');
  });

  test('checks the free space before it writes', async () => {
    phone.archiveService.getFreeByteCount = async () => 1000;
    const createWriter = jest.spyOn(phone.archiveService, 'createWriter');

    await expect(runExport(phone)).rejects.toMatchObject({ code: 'insufficientSpace' });

    expect(createWriter).not.toHaveBeenCalled();
  });

  test('is refused past a size limit of the restore', async () => {
    phone.archiveService.getFreeByteCount = async () => Infinity;
    phone.archiveService.getFileByteCount = async () => MAX_ARCHIVE_BYTES / phone.photoIds.length;

    await expect(runExport(phone)).rejects.toMatchObject({ code: 'archiveTooLarge' });
  });

  test('is refused with a record that the restore would reject', async () => {
    await addEntry({ photos: buildPhotos(1).map((photo) => ({ ...photo, width: 0 })) });

    await expect(runExport(phone)).rejects.toMatchObject({ code: 'invalidJournal' });
  });

  test.each([0.05, 0.2, 0.6, 1])(
    'leaves no file when cancelled at progress %d',
    async (progress) => {
      await expect(runExport(phone, createControl(progress))).rejects.toThrow('cancelled');

      expect(phone.listTemporaryFiles()).toEqual([]);
    },
  );

  test('leaves no file when a photo becomes unreadable', async () => {
    const reportProgress = (progress) => {
      if (progress > 0.2) void phone.photoStorage.deletePhoto(phone.photoIds[1]);
    };

    await expect(runExport(phone, { ...createControl(), reportProgress })).rejects.toBeDefined();

    expect(phone.listTemporaryFiles()).toEqual([]);
  });
});

describe('the pages', () => {
  async function exportBuildLog() {
    return String((await exportFiles(phone))[`projects/${phone.projectId}.html`]);
  }

  function addMarkedParagraphs(texts, mark) {
    const content = texts.map((text) => ({
      type: 'paragraph',
      content: [{ type: 'text', text, marks: [mark] }],
    }));
    return addEntry({ note: createNote({ type: 'doc', content }) });
  }

  test('show a project name as typed', async () => {
    const { id } = await insertProject(phone.database, { name: '<b>A/B</b> & "C"' });

    const files = await exportFiles(phone);

    for (const path of ['index.html', `projects/${id}.html`]) {
      expect(String(files[path])).toContain('&lt;b&gt;A/B&lt;/b&gt; &amp; &quot;C&quot;');
      expect(String(files[path])).not.toContain('<b>A/B');
    }
  });

  test('keep markup in notes and story names as text', async () => {
    const story = await insertStory(phone.database, {
      projectId: phone.projectId,
      name: '<script>',
    });
    await addEntry({ text: '<script>blink()</script>', storyIds: [story.id] });

    expect(await exportBuildLog()).not.toContain('<script');
  });

  test('link only the schemes that the app opens', async () => {
    await addMarkedParagraphs(['Plans'], {
      type: 'link',
      attrs: { href: 'https://example.com/?a="1"' },
    });
    await addMarkedParagraphs(['Run'], { type: 'link', attrs: { href: 'javascript:blink()' } });

    const page = await exportBuildLog();

    expect(page).toContain('href="https://example.com/?a=&quot;1&quot;"');
    expect(page).not.toContain('javascript:');
  });

  test('join adjacent code paragraphs into one block', async () => {
    await addMarkedParagraphs(['G28', 'G1 X10'], { type: 'code' });

    expect(await exportBuildLog()).toContain('<code>G28</code><br><code>G1 X10</code></pre>');
  });

  test('list entries oldest first', async () => {
    await addEntry({ text: 'Second step', localDate: '2026-02-02' });
    await addEntry({ text: 'First step', localDate: '2026-02-01' });

    expect(await exportBuildLog()).toMatch(/First step.*Second step/s);
  });

  test('show the duration of a story', async () => {
    const story = await insertStory(phone.database, { projectId: phone.projectId });
    await addEntry({ localDate: '2026-03-01', storyIds: [story.id] });
    await addEntry({ localDate: '2026-03-10', storyIds: [story.id] });

    expect(await exportBuildLog()).toContain('10 days');
  });

  test('omit a deleted project', async () => {
    await deleteProject(phone.database, phone.projectId);

    const paths = Object.keys(await exportFiles(phone));

    expect(paths.filter((path) => path.endsWith('.html'))).toEqual(['index.html']);
  });

  test('reference only files of the archive', async () => {
    await addEntry({ photoCount: 1 });
    const files = await exportFiles(phone);

    for (const pagePath of ['index.html', `projects/${phone.projectId}.html`]) {
      const paths = [...String(files[pagePath]).matchAll(/(?:src|href)="(.*?)"/g)].map(([, url]) =>
        new URL(url, `file:///${pagePath}`).href.replace('file:///', ''),
      );
      expect(paths).toContain('style.css');
      expect(Object.keys(files)).toEqual(expect.arrayContaining(paths));
    }
  });
});
