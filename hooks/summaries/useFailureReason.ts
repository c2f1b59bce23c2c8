import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/hooks/toastStore';
import { useDeviceState } from '@/hooks/useDeviceState';
import { getErrorCode } from '@/models/errors';
import { SummaryRateLimitError } from '@/services/summaries/summaryService';

/** Explains a failed summary request, when its cause is one that the user can act on. */
export function useFailureReason(error: Error): string | undefined {
  const { t } = useTranslation();
  const isOnline = useDeviceState((state) => state.isOnline);
  if (error instanceof SummaryRateLimitError) return t('summaries.error.rateLimit');
  if (getErrorCode(error) !== 'unknown') return getErrorMessage(error);
  return isOnline ? undefined : t('summaries.error.offline');
}
