import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { paths } from '@/utils/routes';

/** The main action of a journal without projects. The first project needs no Pro. */
export function CreateProjectBar(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <Button
        label={t('projects.empty.create')}
        icon="add"
        onPress={() => router.push(paths.newProject)}
      />
    </ActionBar>
  );
}
