import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ConflictNotice } from '@/components/conflicts/ConflictNotice';
import { NoteRowView } from '@/components/note/NoteRowView';
import { ScreenList } from '@/components/ui/ScreenList';
import { spacing } from '@/constants/theme';
import type { EntryDetail } from '@/models/entry';
import { getNoteRows, type NoteRow } from '@/models/noteRows';

import { DraftNotice } from './DraftNotice';
import { EntryGallery } from './EntryGallery';
import { EntrySidebar, SIDEBAR_WIDTH } from './EntrySidebar';
import { EntryTags } from './EntryTags';
import { NoteSurface } from './NoteSurface';

/** The rows that share the list header with a sidebar. They are enough to outgrow it. */
const HEADER_ROW_COUNT = 30;

function NoteLine({ row }: { row: NoteRow }): ReactNode {
  return (
    <NoteSurface>
      <NoteRowView row={row} />
    </NoteSurface>
  );
}

interface EntryContentProps {
  entry: EntryDetail;
  /** Shows the entry's stories beside the note. */
  hasSidebar?: boolean;
  contentContainerStyle?: ViewStyle;
}

/** The scrolling part of an entry. Only the paragraphs near the viewport are mounted. */
export function EntryContent({
  entry,
  hasSidebar = false,
  contentContainerStyle,
}: EntryContentProps): ReactNode {
  const { bodyRich, bodyPlain } = entry;
  const rows = useMemo(() => getNoteRows({ bodyRich, bodyPlain }), [bodyRich, bodyPlain]);
  const headerRows = hasSidebar ? rows.slice(0, HEADER_ROW_COUNT) : [];
  const listRows = rows.slice(headerRows.length);
  const columnStyle = hasSidebar && styles.besideSidebar;
  const bottomEdge = <NoteSurface edge="bottom" />;

  return (
    <ScreenList
      key={entry.id}
      data={listRows}
      renderItem={({ item }) => (
        <View style={columnStyle}>
          <NoteLine row={item} />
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
                <EntryTags entry={entry} />
              </NoteSurface>
              {headerRows.map((row, index) => (
                <NoteLine key={index} row={row} />
              ))}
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
  noteColumn: { flex: 1 },
  besideSidebar: { paddingRight: SIDEBAR_WIDTH + spacing.xxl },
});
