import { readFileSync } from 'node:fs';

import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { createMemorySyncStore } from '@/dev/sync/createMemorySyncStore';
import { purgeDeletedItems } from '@/services/deletion/purgeDeletedItems';
import { DEFAULT_DEVICE_STATE } from '@/services/deviceStatus';
import {
  discardDraft,
  findDraft,
  listAllDrafts,
  openEntryDraft,
  storeDraft,
} from '@/services/journal/drafts';
import { deleteEntry } from '@/services/journal/entries';
import { findEntry } from '@/services/journal/entryQueries';
import { deleteProject } from '@/services/journal/projects';
import { saveEntry } from '@/services/journal/saveEntry';
import { createSyncEngine } from '@/services/sync/createSyncEngine';
import { buildDraft, changeDraft, editEntry, PRO_TIER } from '@/test/support/journalBuilders';
import {
  createSyncDevice,
  listConflictNotes,
  listVisibleNotes,
  syncDevices,
} from '@/test/sync/support/syncDevices';

import {
  createDevice,
  createDeviceWithJournal,
  dumpJournal,
  exportFiles,
  zipFiles,
} from './support/archiveDevices';
import { createControl, runExport, runRestore } from './support/archiveTasks';

let phone;
beforeEach(async () => {
  phone = await createDeviceWithJournal();
});

async function purgeProject() {
  await deleteProject(phone.database, phone.projectId);
  await purgeDeletedItems(phone, [{ type: 'project', id: phone.projectId }]);
}

describe('merging', () => {
  test('keeps an edit made after the export', async () => {
    const { file } = await runExport(phone);
    await editEntry(phone.database, phone.entryId, { text: 'Tightened the arm' });

    await runRestore(phone, file);

    expect(await listVisibleNotes(phone)).toEqual(['Tightened the arm']);
  });

  test('restores an entry deleted after the export', async () => {
    const { file } = await runExport(phone);
    await deleteEntry(phone.database, phone.entryId);

    await runRestore(phone, file);

    expect(await listVisibleNotes(phone)).toEqual(['Bolted the arm']);
  });

  test('restores the photo files of a purged project', async () => {
    const readPhoto = () =>
      readFileSync(phone.photoStorage.findPhotoUri(phone.photoIds[0], 'full'));
    const expectedBytes = readPhoto();
    const { file } = await runExport(phone);
    await purgeProject();

    await runRestore(phone, file);

    expect(readPhoto()).toEqual(expectedBytes);
  });

  test('changes nothing the second time', async () => {
    await storeDraft(phone.database, buildDraft({ projectId: phone.projectId }));
    const { file } = await runExport(phone);
    await purgeProject();
    await runRestore(phone, file);
    const expectedJournal = await dumpJournal(phone);

    expect(await runRestore(phone, file)).toMatchObject({ hasChanges: false });
    expect(await dumpJournal(phone)).toEqual(expectedJournal);
  });

  test('keeps both versions of a note that was edited on two devices', async () => {
    const tablet = createDevice();
    await runRestore(tablet, (await runExport(phone)).file);
    await editEntry(tablet.database, phone.entryId, { text: 'Tablet note' });
    await editEntry(phone.database, phone.entryId, { text: 'Phone note' });

    const { conflictCount } = await runRestore(tablet, (await runExport(phone)).file);

    const notes = [...(await listVisibleNotes(tablet)), ...(await listConflictNotes(tablet))];
    expect(notes.sort()).toEqual(['Phone note', 'Tablet note']);
    expect(conflictCount).toBe(1);
  });

  test.each([
    ['delete', () => deleteProject(phone.database, phone.projectId)],
    ['purge', purgeProject],
  ])(
    'export, %s the project, sync, restore, sync: it is on both devices',
    async (_title, removeProject) => {
      const syncStore = createMemorySyncStore();
      const deviceStatus = createStore(() => DEFAULT_DEVICE_STATE);
      phone.engine = createSyncEngine({ ...phone, deviceStatus, syncStore });
      const tablet = createSyncDevice(syncStore);
      await syncDevices(phone, tablet);
      const { file } = await runExport(phone);
      await removeProject();
      await syncDevices(phone, tablet);
      expect(await listVisibleNotes(tablet)).toEqual([]);

      await runRestore(phone, file);
      await syncDevices(phone, tablet);

      expect(await listVisibleNotes(phone)).toEqual(['Bolted the arm']);
      expect(await listVisibleNotes(tablet)).toEqual(['Bolted the arm']);
    },
  );
});

describe('drafts', () => {
  let draft;
  beforeEach(async () => {
    draft = buildDraft({ projectId: phone.projectId, text: 'First words' });
    await storeDraft(phone.database, draft);
  });

  test('a newer local draft is kept', async () => {
    const { file } = await runExport(phone);
    await storeDraft(phone.database, changeDraft(draft, { text: 'More words' }));

    await runRestore(phone, file);

    expect(await listAllDrafts(phone.database)).toMatchObject([
      { content: { note: { bodyPlain: 'More words' } } },
    ]);
  });

  test('a draft that was saved after the export does not return', async () => {
    const { file } = await runExport(phone);
    await saveEntry(phone.database, PRO_TIER, draft);

    await runRestore(phone, file);

    expect(await listAllDrafts(phone.database)).toEqual([]);
  });

  test('a draft that was continued and saved after the export does not return', async () => {
    const { file } = await runExport(phone);
    await saveEntry(phone.database, PRO_TIER, changeDraft(draft, { text: 'More words' }));

    await runRestore(phone, file);

    expect(await listAllDrafts(phone.database)).toEqual([]);
  });

  test('a draft that is saved on two devices leaves its photos with the first entry', async () => {
    const photoDraft = changeDraft(draft, { photoCount: 2 });
    await storeDraft(phone.database, photoDraft);
    const tablet = createDevice();
    await runRestore(tablet, (await runExport(phone)).file);
    const entryId = await saveEntry(phone.database, PRO_TIER, photoDraft);
    await runRestore(tablet, (await runExport(phone)).file);

    await saveEntry(tablet.database, PRO_TIER, photoDraft);

    expect((await findEntry(tablet.database, entryId)).photoIds).toHaveLength(2);
  });

  test('a draft that is saved differently on two devices keeps both notes', async () => {
    const tablet = createDevice();
    await saveEntry(phone.database, PRO_TIER, draft);
    await runRestore(tablet, (await runExport(phone)).file);

    await saveEntry(tablet.database, PRO_TIER, changeDraft(draft, { text: 'Other words' }));

    const notes = [...(await listVisibleNotes(tablet)), ...(await listConflictNotes(tablet))];
    expect(notes.sort()).toEqual(['Bolted the arm', 'First words', 'Other words']);
  });

  describe.each([
    ['note', { text: 'Tightened the arm' }],
    ['photos', { photoCount: 1 }],
  ])('an edit of the %s', (_title, changes) => {
    let edit;
    let file;
    beforeEach(async () => {
      edit = changeDraft(await openEntryDraft(phone.database, phone.entryId), changes);
      await storeDraft(phone.database, edit);
      file = (await runExport(phone)).file;
    });

    test('does not return after it was saved', async () => {
      await saveEntry(phone.database, PRO_TIER, edit);

      await runRestore(phone, file);

      expect(await findDraft(phone.database, edit.id)).toBeNull();
    });

    test('returns after it was discarded', async () => {
      await discardDraft(phone.database, edit.id);

      await runRestore(phone, file);

      expect(await findDraft(phone.database, edit.id)).toMatchObject({ content: edit.content });
    });
  });

  test('the draft of a project that stays purged does not return', async () => {
    await deleteProject(phone.database, phone.projectId);
    const { file } = await runExport(phone);
    await purgeProject();

    await runRestore(phone, file);

    expect(await listAllDrafts(phone.database)).toEqual([]);
  });
});

describe('missing photos', () => {
  test('an absent photo is counted and its note arrives', async () => {
    const file = await zipFiles(
      omit(await exportFiles(phone), [`photos/${phone.photoIds[0]}.jpg`]),
    );
    const tablet = createDevice();

    expect(await runRestore(tablet, file)).toMatchObject({ missingPhotoCount: 1 });
    expect(await listVisibleNotes(tablet)).toEqual(['Bolted the arm']);
  });

  test('an undecodable photo is counted', async () => {
    const { file } = await runExport(phone);
    const tablet = createDevice();
    jest.spyOn(tablet.photoStorage, 'copyPhoto').mockRejectedValueOnce(new Error('Cannot decode'));

    expect(await runRestore(tablet, file)).toMatchObject({ missingPhotoCount: 1 });
  });

  test('a lost photo file is restored to an unchanged entry', async () => {
    const { file } = await runExport(phone);
    await phone.photoStorage.deletePhoto(phone.photoIds[0]);

    expect(await runRestore(phone, file)).toMatchObject({ hasChanges: true, missingPhotoCount: 0 });
  });
});

describe('an interrupted restore leaves no records and no files', () => {
  async function expectNoTrace(device) {
    expect(await dumpJournal(device)).toEqual(await dumpJournal(createDevice()));
    expect(device.listTemporaryFiles()).toEqual([]);
  }

  test.each([
    ['between photos', 0.4],
    ['at the merge', 0.9],
  ])('when cancelled %s', async (_title, abortProgress) => {
    const { file } = await runExport(phone);
    const tablet = createDevice();

    await expect(runRestore(tablet, file, createControl(abortProgress))).rejects.toThrow(
      'cancelled',
    );

    await expectNoTrace(tablet);
  });

  test('when the disk fills up', async () => {
    const { file } = await runExport(phone);
    const tablet = createDevice();
    const { copyPhoto } = tablet.photoStorage;
    jest
      .spyOn(tablet.photoStorage, 'copyPhoto')
      .mockImplementationOnce(copyPhoto)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(runRestore(tablet, file)).rejects.toThrow('ENOSPC');

    await expectNoTrace(tablet);
  });
});
