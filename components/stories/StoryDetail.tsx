import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStory } from '@/hooks/journalQueries';
import { navigateBack } from '@/hooks/navigateBack';
import type { StoryOverview } from '@/models/story';

import { StoryActions } from './StoryActions';
import { StoryEditorSheet } from './StoryEditorSheet';
import { StoryEntries } from './StoryEntries';
import { StoryHeader } from './StoryHeader';

export function StoryDetail({ storyId }: { storyId: string }): ReactNode {
  const { data, isError, refetch } = useStory(storyId);
  const [editedStory, setEditedStory] = useState<StoryOverview>();
  const [deletedStory, setDeletedStory] = useState<StoryOverview>();
  // A story deleted here stays rendered, so that the screen does not slide out as "not found".
  const query = { data: editedStory ?? deletedStory ?? data, isError, refetch };

  return (
    <QueryContent query={query} fallbackHeader={<ScreenHeader />}>
      {(story) => (
        <>
          <StoryHeader story={story} onEdit={() => setEditedStory(story)} />
          <StoryEntries story={story} />
          <StoryActions story={story} />
          <StoryEditorSheet
            isOpen={editedStory !== undefined}
            projectId={story.projectId}
            story={story}
            onClose={() => setEditedStory(undefined)}
            onDeleted={() => {
              setDeletedStory(story);
              navigateBack();
            }}
            onMerged={(targetStoryId) => {
              setDeletedStory(story);
              router.setParams({ storyId: targetStoryId });
            }}
          />
        </>
      )}
    </QueryContent>
  );
}
