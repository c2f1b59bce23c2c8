import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from '@/components/ui/EntryRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useEntries } from '@/hooks/journalQueries';
import { openEntry } from '@/hooks/openEntry';
import { useFormatter } from '@/hooks/useFormatter';
import type { EntryListItem } from '@/models/entry';

const ENTRY_COUNT = 3;

export function LatestEntries({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const entriesQuery = useEntries({ projectId, limit: ENTRY_COUNT });

  function formatCaption({ stories, localDate }: EntryListItem): string {
    const storyNames = stories.map((story) => story.name).join(', ');
    return [formatRelativeDate(localDate, 'short'), storyNames].filter(Boolean).join(' · ');
  }

  return (
    <View>
      <SectionHeading label={t('projects.latestEntries')} />
      <QueryContent query={entriesQuery}>
        {(entries) => (
          <RowGroup>
            {entries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                caption={formatCaption(entry)}
                onPress={() => openEntry(entry.id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </View>
  );
}
