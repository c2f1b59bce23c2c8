import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { xor } from 'es-toolkit';

import { createEmptyDraft } from '@/models/draft';
import { createEntryTime } from '@/models/localDate';
import { createSyncFields, updateRecord, writeRecords } from '@/services/database/writeRecords';
import { listRecentlyDeleted } from '@/services/deletion/listRecentlyDeleted';
import { purgeDeletedItems } from '@/services/deletion/purgeDeletedItems';
import { runMaintenance } from '@/services/deletion/runMaintenance';
import { openEntryDraft, storeDraft } from '@/services/journal/drafts';
import { restoreEntry } from '@/services/journal/entries';
import { restoreProject } from '@/services/journal/projects';
import { saveEntry } from '@/services/journal/saveEntry';
import {
  changeDraft,
  insertProject,
  insertStory,
  PRO_TIER,
  readRecord,
} from '@/test/support/journalBuilders';
import { storePhotos } from '@/test/sync/support/syncDevices';

import { selectVisibleRows } from './journalViews';

// Each action takes `{ world, device, choice }`. The random number `choice` selects its target.

const pickItem = (items, choice) => items[choice % items.length];
const createText = (world) => `text ${++world.textCount}`;

function withVisibleRow(tableName, act) {
  return async (step) => {
    const row = pickItem(selectVisibleRows(step.device, tableName), step.choice);
    if (row) await act(step, row);
  };
}

function withDeletedItem(act) {
  return async ({ device, choice }) => {
    const item = pickItem(await listRecentlyDeleted(device.database), choice);
    if (item) await act(device, item);
  };
}

function createUpdateAction(tableName, type, getChanges) {
  return withVisibleRow(tableName, ({ world, device }, row) =>
    device.database.runTransaction((transaction) =>
      updateRecord(transaction, type, row.id, getChanges(world, row)),
    ),
  );
}

function createDeleteAction(tableName, type) {
  return createUpdateAction(tableName, type, (world, row) => {
    world.deletedIds.add(row.id);
    if (type === 'entryConflict') world.replacedNotes.add(row.body_plain);
    return { deleted: true };
  });
}

async function saveDraft({ world, device }, draft) {
  const { projectId, content, base } = draft;
  const entryId = await saveEntry(device.database, PRO_TIER, draft);
  world.savedEntries.push({ entryId, projectId, photoIds: content.photos.map(({ id }) => id) });
  if (content.note.bodyPlain === base?.content.note.bodyPlain) return;
  device.heldNotes.push({ text: content.note.bodyPlain, entryId, projectId });
  if (base) world.replacedNotes.add(base.content.note.bodyPlain);
}

function createEditAction(getChanges) {
  return withVisibleRow('entries', async (step, entry) => {
    if (step.device.openDraft?.entryId === entry.id) step.device.openDraft = null;
    const draft = await openEntryDraft(step.device.database, entry.id);
    await saveDraft(step, changeDraft(draft, await getChanges(step, draft)));
  });
}

function createLinkAction(tableName, field) {
  return createEditAction(({ device, choice }, { projectId, content }) => {
    const targets = selectVisibleRows(device, tableName).filter(
      (row) => row.project_id === projectId,
    );
    const target = pickItem(targets, choice);
    return target ? { [field]: xor(content[field], [target.id]) } : {};
  });
}

export const USER_ACTIONS = {
  addProject: ({ world, device }) => insertProject(device.database, { name: createText(world) }),
  addEntry: withVisibleRow('projects', async (step, project) => {
    const photos = await storePhotos(step.device, step.choice % 3);
    const changes = { text: createText(step.world), localDate: '2026-01-01', photos };
    await saveDraft(step, changeDraft(createEmptyDraft(project.id), changes));
  }),
  addStory: withVisibleRow('projects', ({ world, device }, project) =>
    insertStory(device.database, { projectId: project.id, name: createText(world) }),
  ),
  addObstacle: withVisibleRow('projects', ({ world, device }, project) => {
    const fields = {
      title: createText(world),
      detail: null,
      state: 'open',
      openedAt: 0,
      resolvedAt: null,
    };
    const obstacle = { ...createSyncFields(), ...fields, projectId: project.id };
    return device.database.runTransaction((transaction) =>
      writeRecords(transaction, 'obstacle', [obstacle]),
    );
  }),

  editNote: createEditAction(({ world }) => ({ text: createText(world) })),
  editDate: createEditAction(({ choice }) => ({ time: createEntryTime(new Date(choice)) })),
  addPhoto: createEditAction(async ({ device }, { content }) => ({
    photos: [...content.photos, ...(await storePhotos(device, content.photos.length < 10 ? 1 : 0))],
  })),
  reorderPhotos: createEditAction((_, { content }) => ({ photos: [...content.photos].reverse() })),
  toggleTag: createLinkAction('stories', 'storyIds'),
  toggleObstacleLink: createLinkAction('obstacles', 'obstacleIds'),
  renameProject: createUpdateAction('projects', 'project', (world) => ({
    name: createText(world),
  })),
  renameStory: createUpdateAction('stories', 'story', (world) => ({ name: createText(world) })),
  renameObstacle: createUpdateAction('obstacles', 'obstacle', (world) => ({
    title: createText(world),
  })),

  openDraft: withVisibleRow('entries', async ({ world, device }, entry) => {
    const draft = await openEntryDraft(device.database, entry.id);
    device.openDraft = changeDraft(draft, { text: createText(world) });
    await storeDraft(device.database, device.openDraft);
  }),
  saveOpenDraft: async (step) => {
    const { database, openDraft } = step.device;
    step.device.openDraft = null;
    // Save refuses a draft whose project was purged.
    if (openDraft && (await readRecord(database, 'project', openDraft.projectId))) {
      await saveDraft(step, openDraft);
    }
  },

  deleteProject: createDeleteAction('projects', 'project'),
  deleteEntry: createDeleteAction('entries', 'entry'),
  deletePhoto: createDeleteAction('photos', 'photo'),
  deleteStory: createDeleteAction('stories', 'story'),
  deleteObstacle: createDeleteAction('obstacles', 'obstacle'),
  dismissConflict: createDeleteAction('entry_conflicts', 'entryConflict'),
  restoreItem: withDeletedItem(({ database }, { type, id }) =>
    type === 'project' ? restoreProject(database, PRO_TIER, id) : restoreEntry(database, id),
  ),
  purgeItem: withDeletedItem((device, item) => purgeDeletedItems(device, [item])),
  runMaintenance: ({ device }) => runMaintenance(device),

  advanceClock: ({ world, choice }) => {
    world.now += pickItem([1, 16, 31], choice) * millisecondsInDay;
  },
  skewClock: ({ device, choice }) => {
    device.clockSkewMs = pickItem([0, 1, -1, 1000, -1000], choice) * millisecondsInHour;
  },
  setConnectivity: ({ device, choice }) =>
    device.deviceStatus.setState({ isOnline: choice % 2 === 0 }),
  setCloudStorage: ({ world, choice }) => world.cloud.setStorageFull(choice % 3 === 0),
  eraseCloud: ({ world }) => world.cloud.eraseData(),
};
