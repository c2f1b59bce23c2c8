import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { paths } from '@/utils/routes';

/** The Settings row that opens the widget help. */
export function WidgetsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="grid-outline"
      title={t('widgets.title')}
      subtitle={t('widgets.summary')}
      onPress={() => router.push(paths.widgets)}
    />
  );
}
