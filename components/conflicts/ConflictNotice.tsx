import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import type { EntryDetail } from '@/models/entry';
import { listConflicts } from '@/services/journal/conflicts';

import { ConflictChoices } from './ConflictChoices';

/** The sheet closes after each choice, so that a double tap cannot resolve an unread conflict. */
export function ConflictNotice({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const [openConflictId, setOpenConflictId] = useState<string | null>(null);
  const { data: conflicts = [] } = useRecordQuery(['conflicts', entry.id], (database) =>
    listConflicts(database, entry.id),
  );
  const [firstConflict] = conflicts;
  if (!firstConflict) return null;

  const openConflict = conflicts.find(({ id }) => id === openConflictId);
  const closeSheet = (): void => setOpenConflictId(null);

  return (
    <>
      <Banner
        icon="git-compare-outline"
        title={t('conflicts.notice.title', { count: conflicts.length })}
        message={t('conflicts.notice.message')}
        action={{
          label: t('conflicts.notice.review'),
          onPress: () => setOpenConflictId(firstConflict.id),
        }}
      />
      {openConflict && (
        <Sheet isOpen onClose={closeSheet}>
          <ConflictChoices
            note={entry}
            conflict={openConflict}
            remainingCount={conflicts.length - 1}
            onResolved={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
