import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';

export interface SummaryControl {
  isLocked: boolean;
  accessibilityLabel: string;
  openSheet: () => void;
  sheetProps: { isOpen: boolean; onClose: () => void };
}

/** Connects a button to its SummarySheet, by way of Upgrade on the free tier. */
export function useSummaryControl(): SummaryControl {
  const { t } = useTranslation();
  const { summaryService } = useServices();
  const gate = useProGate({ type: 'generateSummary' });
  // In a build without a server, a purchase would unlock nothing.
  const isLocked = gate.isLocked && summaryService !== null;
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const label = t('summaries.title');
  return {
    isLocked,
    accessibilityLabel: isLocked ? t('common.proLabel', { label }) : label,
    openSheet: isLocked ? () => gate.runOrUpgrade(openSheet) : openSheet,
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
