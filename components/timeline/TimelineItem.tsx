import { memo, type ReactNode } from 'react';

import type { EntryListItem } from '@/models/entry';
import type { LocalDate } from '@/models/localDate';

import { DateHeader } from './DateHeader';
import { GapMarker } from './GapMarker';
import { TimelineEntryCard } from './TimelineEntryCard';
import { TimelineRow } from './TimelineRow';

interface TimelineItemProps {
  entry: EntryListItem;
  /** The date of the entry above, if there is one. */
  previousDate: LocalDate | undefined;
  isFirst: boolean;
  isSelected: boolean;
  onPress: (entryId: string) => void;
}

/** An entry's card. The first entry of a date also has the date header and any gap marker. */
export const TimelineItem = memo(function TimelineItem({
  entry,
  previousDate,
  isFirst,
  isSelected,
  onPress,
}: TimelineItemProps): ReactNode {
  const { localDate, projectStartDate } = entry;
  return (
    <>
      {previousDate ? <GapMarker previousDate={previousDate} localDate={localDate} /> : null}
      {localDate !== previousDate && (
        <DateHeader localDate={localDate} projectStartDate={projectStartDate} isFirst={isFirst} />
      )}
      <TimelineRow>
        <TimelineEntryCard
          entry={entry}
          isSelected={isSelected}
          onPress={() => onPress(entry.id)}
        />
      </TimelineRow>
    </>
  );
});
