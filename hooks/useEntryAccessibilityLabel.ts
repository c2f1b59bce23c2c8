import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { EntryListItem } from '@/models/entry';

import { useFormatter } from './useFormatter';

/** Returns everything that an entry's card shows, as one phrase for a screen reader. */
export function useEntryAccessibilityLabel(entry: EntryListItem): string {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  return compact([
    entry.title,
    entry.preview,
    entry.photoIds.length > 0 && t('common.photoCount', { count: entry.photoIds.length }),
    ...entry.stories.map((story) => story.name),
    formatRelativeDate(entry.localDate, 'long'),
    formatTime(entry),
  ]).join(', ');
}
