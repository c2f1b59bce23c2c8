import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { useStories } from '@/hooks/journalQueries';
import { sortStoriesByStart } from '@/models/storyList';

import { NoStoriesState } from './NoStoriesState';
import { StoryEditorSheet } from './StoryEditorSheet';
import { StoryList } from './StoryList';

/** The Stories tab of Project Detail. It fills the space below the tab bar. */
export function ProjectStories({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const openEditor = (): void => setIsEditorOpen(true);

  return (
    <>
      <QueryContent query={useStories(projectId)}>
        {(stories) =>
          stories.length === 0 ? (
            <NoStoriesState onCreateStory={openEditor} />
          ) : (
            <>
              <StoryList sections={[{ stories: sortStoriesByStart(stories) }]} />
              <ActionBar layout="end">
                <Button icon="add" label={t('stories.newStory')} isFloating onPress={openEditor} />
              </ActionBar>
            </>
          )
        }
      </QueryContent>
      <StoryEditorSheet
        isOpen={isEditorOpen}
        projectId={projectId}
        onClose={() => setIsEditorOpen(false)}
      />
    </>
  );
}
