import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { playHaptic } from '@/hooks/playHaptic';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import {
  addLocalMonths,
  type CalendarSelection,
  createCalendarMonth,
  type EntryCountsByDate,
  findDefaultDate,
} from '@/models/calendar';

import { DayEntryList } from './DayEntryList';
import { MonthGrid } from './MonthGrid';

interface MonthSheetProps {
  selection: CalendarSelection;
  entryCounts: EntryCountsByDate;
  projectId: string | undefined;
  onSelect: (selection: CalendarSelection) => void;
  onClose: () => void;
}

/** The days of one month, followed by the entries of the selected day. */
export function MonthSheet({
  selection,
  entryCounts,
  projectId,
  onSelect,
  onClose,
}: MonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const firstWeekday = useDeviceState((state) => state.firstWeekday);
  const month = createCalendarMonth(selection.monthStart, { entryCounts, firstWeekday });
  const selectedDate = selection.localDate ?? findDefaultDate(month, today);

  function moveByMonths(monthCount: number): void {
    const monthStart = addLocalMonths(selection.monthStart, monthCount);
    playHaptic('selection');
    onSelect({ monthStart, localDate: null });
  }

  return (
    <Sheet isOpen onClose={onClose}>
      <SheetHeader
        title={formatDate(selection.monthStart, 'monthWithYear')}
        actions={
          <>
            <IconButton
              icon="chevron-back"
              label={t('calendar.previousMonth')}
              color="textSecondary"
              onPress={() => moveByMonths(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('calendar.nextMonth')}
              color="textSecondary"
              onPress={() => moveByMonths(1)}
            />
          </>
        }
      />
      <DayEntryList
        localDate={selectedDate}
        entryCount={entryCounts[selectedDate] ?? 0}
        projectId={projectId}
        header={
          <MonthGrid
            month={month}
            selectedDate={selectedDate}
            onSelectDate={(localDate) => onSelect({ ...selection, localDate })}
          />
        }
      />
    </Sheet>
  );
}
