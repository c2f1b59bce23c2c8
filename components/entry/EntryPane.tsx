import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { QueryContent } from '@/components/ui/QueryContent';
import { spacing } from '@/constants/theme';
import { useEntryView } from '@/hooks/entry/useEntryView';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import { ScrollOffsetContext } from '@/hooks/useScreenScroll';
import { useSettings } from '@/hooks/useSettings';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EditEntryButton } from './EditEntryButton';
import { EntryContent } from './EntryContent';
import { EntryPager } from './EntryPager';

const PANE_MARGIN = 48;
const MIN_WIDTH_FOR_SIDEBAR = 720;

interface EntryPaneProps {
  entryId: string;
  onSelectEntry: (entryId: string) => void;
  /** Must select another entry or unmount the pane. */
  onDeleted: () => void;
}

/** An entry in a tablet's detail pane. It fills its parent and applies the safe area itself. */
export function EntryPane({ entryId, onSelectEntry, onDeleted }: EntryPaneProps): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isWide = usePaneWidth() >= MIN_WIDTH_FOR_SIDEBAR && !isLargeText;
  const listOrder = useSettings((settings) => settings.timelineOrder);
  const { query, deleteWithUndo } = useEntryView(entryId, onDeleted);
  // The screen's own scroll offset belongs to the list pane.
  const scrollOffset = useSharedValue(0);

  return (
    <View style={[styles.pane, { paddingTop: insets.top }]}>
      <QueryContent query={query}>
        {(entry) => (
          <ScrollOffsetContext value={scrollOffset}>
            <View style={styles.header}>
              <View style={styles.title}>
                <AppText role="heading" variant="heading">
                  {formatDate(entry.localDate, 'longWithWeekday')}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {formatTime(entry)}
                </AppText>
              </View>
              <DeleteEntryButton key={entry.id} entry={entry} onConfirm={deleteWithUndo} />
            </View>
            <EntryContent
              entry={entry}
              hasSidebar={isWide && entry.stories.length > 0}
              contentContainerStyle={styles.content}
            />
            <ActionBar layout="end">
              <View style={styles.actions}>
                <EntryPager entry={entry} listOrder={listOrder} onSelectEntry={onSelectEntry} />
                <EditEntryButton entryId={entry.id} variant="secondary" />
              </View>
            </ActionBar>
          </ScrollOffsetContext>
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PANE_MARGIN,
    paddingRight: PANE_MARGIN - spacing.md,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  content: { paddingHorizontal: PANE_MARGIN },
  actions: { flexDirection: 'row', gap: spacing.md, marginRight: PANE_MARGIN - spacing.lg },
});
