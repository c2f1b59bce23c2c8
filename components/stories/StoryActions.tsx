import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import type { StoryOverview } from '@/models/story';

export function StoryActions({ story }: { story: StoryOverview }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar layout={story.span ? 'end' : 'fill'}>
      <NewEntryButton
        projectId={story.projectId}
        storyId={story.id}
        label={story.span ? t('common.newEntry') : t('stories.detail.writeFirstEntry')}
      />
    </ActionBar>
  );
}
