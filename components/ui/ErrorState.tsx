import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  kind?: 'loadError' | 'startupError' | 'crash';
  onRetry: () => unknown;
}

export function ErrorState({ kind = 'loadError', onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t(`common.${kind}.title`)}
      message={t(`common.${kind}.message`)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
