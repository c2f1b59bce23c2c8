import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { paths } from '@/utils/routes';

export function NoProjectState(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="git-commit-outline"
        title={t('stories.empty.title')}
        message={t('stories.empty.noProjectMessage')}
      />
      <ActionBar>
        <Button
          icon="add"
          label={t('stories.empty.newProject')}
          onPress={() => router.push(paths.newProject)}
        />
      </ActionBar>
    </>
  );
}
