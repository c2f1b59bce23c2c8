import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { DateRange } from '@/models/story';

/** `spokenDateRange` is for screen readers, which skip a dash. */
type DateRangeStyle = 'dateRange' | 'spokenDateRange';

export function useDateRangeFormatter(): (dateRange: DateRange, style: DateRangeStyle) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return function formatDateRange(dateRange, style) {
    const firstDate = formatDate(dateRange.firstDate, 'short');
    const lastDate = formatDate(dateRange.lastDate, 'short');
    return firstDate === lastDate ? firstDate : t(`stories.${style}`, { firstDate, lastDate });
  };
}
