import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import type { EntryDetail } from '@/models/entry';
import { DELETION_RETENTION_DAYS } from '@/models/limits';

interface DeleteEntryButtonProps {
  entry: EntryDetail;
  onConfirm: (entry: EntryDetail) => void;
}

export function DeleteEntryButton({ entry, onConfirm }: DeleteEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('entry.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        illustration={<Thumbnail photoId={entry.photoIds[0]} size={56} />}
        title={t('entry.delete.title')}
        message={t('entry.delete.message', { dayCount: DELETION_RETENTION_DAYS })}
        confirmLabel={t('entry.delete.confirm')}
        confirmIcon="trash-outline"
        cancelLabel={t('entry.delete.cancel')}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm(entry);
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
