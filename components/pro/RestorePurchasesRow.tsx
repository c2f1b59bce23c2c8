import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { isFailedOutcome, useStoreRequest } from '@/hooks/pro/useStoreRequest';
import { useTheme } from '@/hooks/theme/useTheme';
import { showToast } from '@/hooks/toastStore';

export function RestorePurchasesRow(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { isBusy, submitRequest } = useStoreRequest((outcome) =>
    showToast({
      message: t(`pro.outcomes.${outcome}`),
      tone: isFailedOutcome(outcome) ? 'error' : undefined,
    }),
  );

  return (
    <ListRow
      icon="refresh-outline"
      title={t('pro.restorePurchases')}
      subtitle={isBusy ? t('pro.busy') : undefined}
      trailing={isBusy ? <ActivityIndicator color={palette.accent} /> : null}
      onPress={() => submitRequest({ type: 'restore' })}
    />
  );
}
