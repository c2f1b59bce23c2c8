import { type ReactNode, useState } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { useStories } from '@/hooks/journalQueries';
import { useFormatter } from '@/hooks/useFormatter';
import type { ProjectOverview } from '@/models/project';
import { groupStoriesByActivity } from '@/models/storyList';

import { NewStorySheet } from './NewStorySheet';
import { NoStoriesState } from './NoStoriesState';
import { ProjectChips } from './ProjectChips';
import { StoryList } from './StoryList';

/** The stories of all `projects`, with a filter for one of them. */
export function AllStories({ projects }: { projects: ProjectOverview[] }): ReactNode {
  const { today } = useFormatter();
  const [selectedProjectId, setSelectedProjectId] = useState<string>();
  const [isCreatingStory, setIsCreatingStory] = useState(false);
  // The filter falls back to all projects when the selected one is deleted.
  const projectId = projects.find(({ id }) => id === selectedProjectId)?.id;
  const onlyProjectId = projects.length === 1 ? projects[0]?.id : undefined;
  const storiesQuery = useStories(projectId);
  const hasNothingToFilter = !projectId && storiesQuery.data?.length === 0;

  return (
    <>
      {!hasNothingToFilter && (
        <ProjectChips
          projects={projects}
          selectedProjectId={projectId}
          onChange={setSelectedProjectId}
        />
      )}
      <QueryContent key={projectId} query={storiesQuery}>
        {(stories) =>
          stories.length === 0 ? (
            <NoStoriesState onCreateStory={() => setIsCreatingStory(true)} />
          ) : (
            <>
              <StoryList sections={groupStoriesByActivity(stories, today)} showsProject />
              <ActionBar layout="end">
                <NewEntryButton projectId={projectId} />
              </ActionBar>
            </>
          )
        }
      </QueryContent>
      {isCreatingStory && (
        <NewStorySheet
          initialProjectId={projectId ?? onlyProjectId}
          onClose={() => setIsCreatingStory(false)}
        />
      )}
    </>
  );
}
