import { RECENT_ENTRY_COUNT, type WidgetPhoto } from '@/models/widgetSnapshot';
import { getRecord } from '@/services/database/readRecords';
import { listEntries, selectEntryPhotos } from '@/services/journal/entryQueries';
import { findDefaultProjectId } from '@/services/journal/projectQueries';
import { listStories } from '@/services/journal/storyQueries';
import type { Services } from '@/services/services';

import type { WidgetJournal } from './buildWidgetSnapshot';
import { listStoryPhotos, type SizedPhoto } from './listStoryPhotos';

export async function readWidgetJournal(
  { database, photoStorage }: Pick<Services, 'database' | 'photoStorage'>,
  lastProjectId: string | null,
): Promise<WidgetJournal> {
  /** Returns null until the photo's file is on this device. */
  function findWidgetPhoto(photo: SizedPhoto | undefined): WidgetPhoto | null {
    if (!photo) return null;
    const uri = photoStorage.findPhotoUri(photo.id, 'thumbnail');
    return uri ? { id: photo.id, uri, aspectRatio: photo.width / photo.height } : null;
  }

  const entries: WidgetJournal['entries'] = [];
  for (const entry of await listEntries(database, { limit: RECENT_ENTRY_COUNT })) {
    const [firstPhoto] = await database.runQuery((session) => selectEntryPhotos(session, entry.id));
    entries.push({ ...entry, photo: findWidgetPhoto(firstPhoto) });
  }

  const stories = await listStories(database);
  const storyPhotos = await listStoryPhotos(database, stories);

  const projectId = await findDefaultProjectId(database, lastProjectId);
  const project = projectId
    ? await database.runQuery((session) => getRecord(session, 'project', projectId))
    : null;

  return {
    entries,
    stories: stories.map((story) => ({
      ...story,
      photo: findWidgetPhoto(storyPhotos.get(story.id)),
    })),
    defaultProjectName: project?.name ?? null,
  };
}
