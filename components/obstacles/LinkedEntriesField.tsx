import { union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useEntries } from '@/hooks/journalQueries';
import type { ObstacleInput } from '@/models/obstacle';

import { EntryChoiceRow } from './EntryChoiceRow';
import { EntryRowGroup } from './EntryRowGroup';

const RECENT_ENTRY_COUNT = 3;

interface LinkedEntriesFieldProps {
  projectId: string;
  control: Control<ObstacleInput>;
  onShowAllEntries: () => void;
}

/** Lists the linked entries together with the project's latest ones. */
export function LinkedEntriesField({
  projectId,
  control,
  onShowAllEntries,
}: LinkedEntriesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'entryIds' });
  // An entry that is unchecked stays listed, so that it can be checked again.
  const [initialIds] = useState(field.value);

  return (
    <QueryContent query={useEntries({ projectId, limit: RECENT_ENTRY_COUNT + 1 })}>
      {(latestEntries) => {
        if (latestEntries.length === 0) return null;
        const recentIds = latestEntries.slice(0, RECENT_ENTRY_COUNT).map(({ id }) => id);
        return (
          <View>
            <SectionHeading
              label={t('obstacles.linkedEntries')}
              detail={t('obstacles.editor.chosenCount', { count: field.value.length })}
            />
            <EntryRowGroup
              entryIds={union([...recentIds, ...initialIds], field.value)}
              renderRow={(entry) => (
                <EntryChoiceRow entry={entry} selectedIds={field.value} onChange={field.onChange} />
              )}
            />
            {latestEntries.length > RECENT_ENTRY_COUNT && (
              <Button
                variant="text"
                icon="search-outline"
                label={t('obstacles.editor.chooseEntries')}
                onPress={onShowAllEntries}
              />
            )}
          </View>
        );
      }}
    </QueryContent>
  );
}
