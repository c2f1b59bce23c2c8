import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNewEntryPath } from '@/utils/routes';

import { Button, type ButtonProps } from './Button';

interface NewEntryButtonProps extends Partial<ButtonProps> {
  projectId?: string;
  storyId?: string;
}

export function NewEntryButton({
  projectId,
  storyId,
  ...buttonProps
}: NewEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.newEntry')}
      icon="create-outline"
      isFloating
      onPress={() => router.push(getNewEntryPath({ projectId, storyId }))}
      {...buttonProps}
    />
  );
}
