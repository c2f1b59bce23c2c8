import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoStoriesState({ onCreateStory }: { onCreateStory: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="git-commit-outline"
        title={t('stories.empty.title')}
        message={t('stories.empty.message')}
      />
      <ActionBar>
        <Button icon="add" label={t('stories.newStory')} onPress={() => onCreateStory()} />
      </ActionBar>
    </>
  );
}
