import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedItemList } from '@/components/recentlyDeleted/DeletedItemList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecentlyDeleted } from '@/hooks/recentlyDeleted';

export default function RecentlyDeletedRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('recentlyDeleted.title')} />
      <QueryContent query={useRecentlyDeleted()}>
        {(items) => <DeletedItemList items={items} />}
      </QueryContent>
    </Screen>
  );
}
