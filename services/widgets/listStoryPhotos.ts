import { sql } from 'drizzle-orm';

import type { Photo } from '@/models/records';
import type { StoryOverview } from '@/models/story';
import type { Database } from '@/services/database/database';

/** Limiting the search to a story's last dates keeps its cost independent of the story's length. */
const SEARCHED_DATE_COUNT = 10;

export type SizedPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

/** Returns the latest photo of each story that has a recent one, keyed by story id. */
export async function listStoryPhotos(
  database: Database,
  stories: StoryOverview[],
): Promise<Map<string, SizedPhoto>> {
  const searches = stories.map(({ id, projectId, entryDates }) => ({
    storyId: id,
    projectId,
    dates: entryDates.slice(-SEARCHED_DATE_COUNT),
  }));
  const rows = await database.runQuery((session) =>
    session.values<[string, string, number, number]>(sql`
      select search.value ->> 'storyId', photo.id, photo.width, photo.height
      from json_each(${JSON.stringify(searches)}) as search
      cross join photos as photo on photo.id = (
        select photos.id from entries
        cross join entry_stories on entry_stories.entry_id = entries.id
        cross join photos on photos.entry_id = entries.id
        where entries.project_id = search.value ->> 'projectId'
          and entries.local_date in (select value from json_each(search.value, '$.dates'))
          and entry_stories.story_id = search.value ->> 'storyId'
          and entries.deleted = 0 and entry_stories.deleted = 0 and photos.deleted = 0
        order by entries.local_date desc, entries.occurred_at desc, photos.sort_order, photos.id
        limit 1)`),
  );
  return new Map(rows.map(([storyId, id, width, height]) => [storyId, { id, width, height }]));
}
