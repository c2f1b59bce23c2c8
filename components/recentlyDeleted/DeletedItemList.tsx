import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import { spacing } from '@/constants/theme';
import { useDeletedItemText, usePurgeItem, useRestoreItem } from '@/hooks/recentlyDeleted';
import { MAX_PROJECT_NAME_LENGTH } from '@/models/limits';
import type { DeletedItem } from '@/models/recentlyDeleted';
import { isWithinLength } from '@/utils/text';

import { DeletedItemCard } from './DeletedItemCard';
import { DeletedItemThumbnail } from './DeletedItemThumbnail';

function PurgeSheet({ item, onClose }: { item: DeletedItem; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const purge = usePurgeItem();
  // An entry without a title is named by its preview, which can be several lines long.
  const { name } = useDeletedItemText(item);
  const title = isWithinLength(name, MAX_PROJECT_NAME_LENGTH)
    ? t('recentlyDeleted.confirm.title', { name })
    : t('recentlyDeleted.confirm.titleWithoutName');
  return (
    <ConfirmSheet
      isOpen
      illustration={<DeletedItemThumbnail item={item} />}
      title={title}
      message={t(`recentlyDeleted.confirm.message.${item.type}`)}
      confirmLabel={t('recentlyDeleted.deleteNow')}
      confirmIcon="trash-outline"
      cancelLabel={t('recentlyDeleted.confirm.cancel')}
      isPending={purge.isPending}
      onConfirm={() => purge.mutate(item, { onSettled: onClose })}
      onClose={onClose}
    />
  );
}

export function DeletedItemList({ items }: { items: DeletedItem[] }): ReactNode {
  const { t } = useTranslation();
  const restore = useRestoreItem();
  const [itemToPurge, setItemToPurge] = useState<DeletedItem | null>(null);

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon="trash-outline"
          title={t('recentlyDeleted.empty.title')}
          message={t('recentlyDeleted.empty.message')}
        />
      ) : (
        <ScreenList
          data={items}
          keyExtractor={(item) => item.id}
          contentContainerStyle={{ paddingTop: spacing.sm }}
          ListHeaderComponent={
            <SectionHeading
              label={t('recentlyDeleted.retention')}
              detail={t('recentlyDeleted.itemCount', { count: items.length })}
            />
          }
          renderItem={({ item }) => (
            <DeletedItemCard
              item={item}
              onRestore={() => restore.mutate(item)}
              onDelete={() => setItemToPurge(item)}
            />
          )}
        />
      )}
      {itemToPurge && <PurgeSheet item={itemToPurge} onClose={() => setItemToPurge(null)} />}
    </>
  );
}
