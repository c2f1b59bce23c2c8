import type { EntryListItem } from '@/models/entry';

import { i18n } from './i18n';

/** Returns one line that identifies an entry: its title, its first words or its photo count. */
export function getEntryLabel(
  entry: Pick<EntryListItem, 'title' | 'preview' | 'photoIds'>,
): string {
  return (
    entry.title || entry.preview || i18n.t('common.photoCount', { count: entry.photoIds.length })
  );
}
