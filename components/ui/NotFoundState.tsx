import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { paths } from '@/utils/routes';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="help-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <Button label={t('common.goHome')} onPress={() => router.dismissTo(paths.projects)} />
    </EmptyState>
  );
}
