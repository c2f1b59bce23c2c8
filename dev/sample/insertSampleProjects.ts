import { parseISO, subDays } from 'date-fns';

import { STORY_COLORS } from '@/constants/palettes';
import { createEntryTime, toLocalDate } from '@/models/localDate';
import { createNote, createPlainDocument, type Note } from '@/models/note';
import { type Entry, RECORD_TYPES, type RecordByType, type RecordType } from '@/models/records';
import type { BlockNode } from '@/models/richText';
import type { Database } from '@/services/database/database';
import { writeRecords } from '@/services/database/writeRecords';

import { getSampleId, type SampleEntry, type SampleProject } from './sampleProject';

export interface SamplePhotoFile {
  id: string;
  photoName: string;
}

type SampleRecords = { [Type in RecordType]?: RecordByType[Type][] } & { photo: SamplePhotoFile[] };

function getTimestamp(daysAgo: number): number {
  return subDays(Date.now(), daysAgo).getTime();
}

// The low updatedAt lets any edit win when two sample journals sync with each other.
function createFields(...names: string[]): Pick<Entry, 'id' | 'updatedAt' | 'deleted'> {
  return { id: getSampleId(...names), updatedAt: 1, deleted: false };
}

function buildNote(title: string, body: string | BlockNode[]): Note {
  const heading: BlockNode = {
    type: 'heading',
    attrs: { level: 1 },
    content: [{ type: 'text', text: title }],
  };
  const blocks = typeof body === 'string' ? createPlainDocument(body).content : body;
  return createNote({ type: 'doc', content: [heading, ...blocks] });
}

function buildEntry(projectName: string, [daysAgo, time, title, body]: SampleEntry): Entry {
  const fields = createFields(projectName, title);
  const plannedTime = parseISO(`${toLocalDate(getTimestamp(daysAgo))}T${time}`).getTime();
  const createdAt = Math.min(plannedTime, Date.now());
  return {
    ...fields,
    ...buildNote(title, body),
    ...createEntryTime(new Date(createdAt)),
    projectId: getSampleId(projectName),
    revisionIds: [fields.id],
    createdAt,
  };
}

function buildRecords(project: SampleProject): SampleRecords {
  const { name, description, entries, obstacles = [] } = project;
  const projectId = getSampleId(name);
  const createdAt = getTimestamp(project.startDaysAgo);
  const photos = entries.flatMap(([, , title, , , photoNames = []]) =>
    photoNames.map((photoName, order) => ({
      ...createFields(name, title, photoName),
      entryId: getSampleId(name, title),
      width: 800,
      height: 600,
      takenAt: null,
      order,
      photoName,
    })),
  );
  const coverPhotoId =
    photos.find(({ photoName }) => photoName === project.coverPhotoName)?.id ?? null;

  return {
    project: [
      {
        ...createFields(name),
        name,
        description,
        startDate: toLocalDate(createdAt),
        coverPhotoId,
        createdAt,
      },
    ],
    story: Object.entries(project.stories).map(([storyName, colorIndex], index) => ({
      ...createFields(name, storyName),
      projectId,
      name: storyName,
      color: STORY_COLORS[colorIndex] ?? STORY_COLORS[0],
      createdAt: createdAt + index,
    })),
    obstacle: obstacles.map(({ title, detail, openedDaysAgo, resolvedDaysAgo }) => ({
      ...createFields(name, title),
      projectId,
      title,
      detail,
      state: resolvedDaysAgo === null ? 'open' : 'resolved',
      openedAt: getTimestamp(openedDaysAgo),
      resolvedAt: resolvedDaysAgo === null ? null : getTimestamp(resolvedDaysAgo),
    })),
    entry: entries.map((entry) => buildEntry(name, entry)),
    entryConflict: Object.entries(project.conflicts ?? {}).map(([title, body]) => ({
      ...createFields(name, title, 'conflict'),
      ...buildNote(title, body),
      entryId: getSampleId(name, title),
    })),
    photo: photos,
    entryStory: entries.flatMap(([, , title, , storyNames = []]) =>
      storyNames.map((storyName) => ({
        ...createFields(name, title, storyName),
        entryId: getSampleId(name, title),
        storyId: getSampleId(name, storyName),
      })),
    ),
    entryObstacle: obstacles.flatMap(({ title, entryTitles }) =>
      entryTitles.map((entryTitle) => ({
        ...createFields(name, entryTitle, title),
        entryId: getSampleId(name, entryTitle),
        obstacleId: getSampleId(name, title),
      })),
    ),
  };
}

/** Writes the projects' records and returns the photo files that they refer to. */
export function insertSampleProjects(
  database: Database,
  projects: SampleProject[],
): Promise<SamplePhotoFile[]> {
  const recordsByProject = projects.map(buildRecords);
  return database.runTransaction(async (transaction) => {
    for (const records of recordsByProject) {
      for (const type of RECORD_TYPES) await writeRecords(transaction, type, records[type] ?? []);
    }
    return recordsByProject.flatMap((records): SamplePhotoFile[] => records.photo);
  });
}
