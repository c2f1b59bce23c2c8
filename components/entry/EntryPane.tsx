import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '@/components/ui/ActionBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { spacing } from '@/constants/theme';
import { useEntryView } from '@/hooks/entry/useEntryView';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import { ScrollOffsetContext } from '@/hooks/useScreenScroll';
import { useSettings } from '@/hooks/useSettings';

import { EditEntryButton } from './EditEntryButton';
import { EntryContent } from './EntryContent';
import { EntryPager } from './EntryPager';
import { EntryPaneHeader, PANE_MARGIN } from './EntryPaneHeader';

const MIN_WIDTH_FOR_SIDEBAR = 720;

interface EntryPaneProps {
  entryId: string;
  onSelectEntry: (entryId: string) => void;
  /** Must select another entry or unmount the pane. */
  onDeleted: () => void;
}

/** An entry in a tablet's detail pane. It fills its parent and applies the safe area itself. */
export function EntryPane({ entryId, onSelectEntry, onDeleted }: EntryPaneProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isWide = usePaneWidth() >= MIN_WIDTH_FOR_SIDEBAR && !isLargeText;
  const listOrder = useSettings((settings) => settings.timelineOrder);
  const { query, deleteWithUndo } = useEntryView(entryId, onDeleted);
  const hasSidebar = isWide && Boolean(query.data?.stories.length);
  // The screen's own scroll offset belongs to the list pane.
  const scrollOffset = useSharedValue(0);

  return (
    <View style={[styles.pane, { paddingTop: insets.top }]}>
      <QueryContent query={query}>
        {(entry) => (
          <ScrollOffsetContext value={scrollOffset}>
            <EntryPaneHeader entry={entry} hasDayNumber={hasSidebar} onDelete={deleteWithUndo} />
            <EntryContent
              entry={entry}
              hasSidebar={hasSidebar}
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
  content: { paddingHorizontal: PANE_MARGIN },
  actions: { flexDirection: 'row', gap: spacing.md, marginRight: PANE_MARGIN - spacing.lg },
});
