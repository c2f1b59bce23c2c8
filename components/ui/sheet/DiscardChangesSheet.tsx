import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before a form with unsaved input closes. */
export function DiscardChangesSheet({
  isOpen,
  onDiscard,
  onClose,
}: DiscardChangesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
