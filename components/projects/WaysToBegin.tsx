import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StoryEditorSheet } from '@/components/stories/StoryEditorSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useStories } from '@/hooks/journalQueries';
import { getNewEntryPath } from '@/utils/routes';

/** First steps for a project without entries. */
export function WaysToBegin({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const [isStoryEditorOpen, setIsStoryEditorOpen] = useState(false);
  const { data: stories = [] } = useStories(projectId);
  const storySubtitle =
    stories.length > 0
      ? t('projects.waysToBegin.story.existing', {
          names: stories.map((story) => story.name).join(', '),
        })
      : t('projects.waysToBegin.story.subtitle');

  return (
    <View>
      <SectionHeading label={t('projects.waysToBegin.title')} />
      <RowGroup>
        <ListRow
          icon="camera-outline"
          title={t('projects.waysToBegin.photo.title')}
          subtitle={t('projects.waysToBegin.photo.subtitle')}
          onPress={() => router.push(getNewEntryPath({ projectId, source: 'camera' }))}
        />
        <ListRow
          icon="create-outline"
          title={t('projects.waysToBegin.note.title')}
          subtitle={t('projects.waysToBegin.note.subtitle')}
          onPress={() => router.push(getNewEntryPath({ projectId }))}
        />
        <ListRow
          icon="git-commit-outline"
          title={t('projects.waysToBegin.story.title')}
          subtitle={storySubtitle}
          onPress={() => setIsStoryEditorOpen(true)}
        />
      </RowGroup>
      <StoryEditorSheet
        isOpen={isStoryEditorOpen}
        projectId={projectId}
        onClose={() => setIsStoryEditorOpen(false)}
      />
    </View>
  );
}
