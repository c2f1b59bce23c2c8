import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '@/hooks/useProGate';

interface SummaryControl {
  isLocked: boolean;
  accessibilityLabel: string;
  openSheet: () => void;
  sheetProps: { isOpen: boolean; onClose: () => void };
}

/** Connects a button to its SummarySheet, by way of Upgrade on the free tier. */
export function useSummaryControl(): SummaryControl {
  const { t } = useTranslation();
  const { isLocked, runOrUpgrade } = useProGate({ type: 'generateSummary' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('summaries.title');
  return {
    isLocked,
    accessibilityLabel: isLocked ? t('common.proLabel', { label }) : label,
    openSheet: () => runOrUpgrade(() => setIsOpen(true)),
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
