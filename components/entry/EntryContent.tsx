import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ConflictNotice } from '@/components/conflicts/ConflictNotice';
import { NoteRowView } from '@/components/note/NoteRowView';
import { ScreenList } from '@/components/ui/ScreenList';
import { spacing } from '@/constants/theme';
import type { EntryDetail } from '@/models/entry';
import { getLeadingRows, getNoteRows } from '@/models/noteRows';

import { DraftNotice } from './DraftNotice';
import { EntryGallery } from './EntryGallery';
import { EntrySidebar, SIDEBAR_WIDTH } from './EntrySidebar';
import { EntryTags } from './EntryTags';
import { NoteSurface } from './NoteSurface';

interface EntryContentProps {
  entry: EntryDetail;
  /** Shows the entry's stories and obstacles beside the note instead of above it. */
  hasSidebar?: boolean;
  contentContainerStyle?: ViewStyle;
}

/** The scrolling part of an entry. The later paragraphs of a long note are virtualized. */
export function EntryContent({
  entry,
  hasSidebar = false,
  contentContainerStyle,
}: EntryContentProps): ReactNode {
  const { bodyRich, bodyPlain } = entry;
  const rows = useMemo(() => getNoteRows({ bodyRich, bodyPlain }), [bodyRich, bodyPlain]);
  // These stay out of the list, whose cells can be a pixel apart, which shows on a translucent card.
  const headerRows = getLeadingRows(rows);
  const listRows = rows.slice(headerRows.length);
  const columnStyle = hasSidebar && styles.besideSidebar;
  const bottomEdge = <NoteSurface edge="bottom" />;

  return (
    <ScreenList
      key={entry.id}
      data={listRows}
      renderItem={({ item }) => (
        <View style={columnStyle}>
          <NoteSurface>
            <NoteRowView row={item} />
          </NoteSurface>
        </View>
      )}
      getItemType={(row) => row.kind}
      // A notice that loads after the note must push the content down, not scroll out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={
        <>
          <View style={styles.header}>
            <ConflictNotice entry={entry} />
            <DraftNotice entry={entry} />
            <EntryGallery entry={entry} />
          </View>
          <View style={styles.columns}>
            <View style={styles.noteColumn}>
              <NoteSurface edge="top">
                {hasSidebar ? <View style={styles.spacer} /> : <EntryTags entry={entry} />}
                {headerRows.map((row, index) => (
                  <NoteRowView key={index} row={row} />
                ))}
              </NoteSurface>
              {listRows.length === 0 && bottomEdge}
            </View>
            {hasSidebar && <EntrySidebar entry={entry} />}
          </View>
        </>
      }
      ListFooterComponent={<View style={columnStyle}>{listRows.length > 0 && bottomEdge}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  spacer: { height: spacing.lg },
  noteColumn: { flex: 1 },
  besideSidebar: { paddingRight: SIDEBAR_WIDTH + spacing.xxl },
});
