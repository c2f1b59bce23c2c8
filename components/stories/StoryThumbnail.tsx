import type { ReactNode } from 'react';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { StoryTag } from '@/models/story';
import { findLatestStoryPhotoId } from '@/services/journal/storyPhotoQueries';
import { getInitial } from '@/utils/text';

/** The story's latest photo, or its initial. Only mounted rows run the query. */
export function StoryThumbnail({ story }: { story: StoryTag }): ReactNode {
  const { data: photoId } = useRecordQuery(['storyPhoto', story.id], (database) =>
    findLatestStoryPhotoId(database, story.id),
  );
  return <Thumbnail photoId={photoId} monogram={getInitial(story.name)} size={56} />;
}
