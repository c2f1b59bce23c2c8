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
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  // Rendered once the editor deletes the story, so that the screen does not leave as "not found".
  const [editedStory, setEditedStory] = useState<StoryOverview | null>(null);

  function openEditor(story: StoryOverview): void {
    setEditedStory(story);
    setIsEditorOpen(true);
  }

  return (
    <QueryContent
      query={{ data: data === null ? editedStory : data, isError, refetch }}
      fallbackHeader={<ScreenHeader />}
    >
      {(story) => (
        <>
          <StoryHeader story={story} onEdit={() => openEditor(story)} />
          <StoryEntries story={story} />
          <StoryActions story={story} />
          <StoryEditorSheet
            isOpen={isEditorOpen}
            projectId={story.projectId}
            story={story}
            onClose={() => setIsEditorOpen(false)}
            onDeleted={navigateBack}
            onMerged={(targetStoryId) => router.setParams({ storyId: targetStoryId })}
          />
        </>
      )}
    </QueryContent>
  );
}
