import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ConflictNotice } from '@/components/conflicts/ConflictNotice';
import { NoteRowView } from '@/components/note/NoteRowView';
import { ScreenList } from '@/components/ui/ScreenList';
import { spacing } from '@/constants/theme';
import type { EntryDetail } from '@/models/entry';
import { getNoteRows, type NoteRow } from '@/models/noteRows';

import { DraftNotice } from './DraftNotice';
import { EntryGallery } from './EntryGallery';
import { EntryTags } from './EntryTags';
import { NoteSurface } from './NoteSurface';

function renderNoteRow({ item }: { item: NoteRow }): ReactElement {
  return (
    <NoteSurface>
      <NoteRowView row={item} />
    </NoteSurface>
  );
}

interface EntryContentProps {
  entry: EntryDetail;
  contentContainerStyle?: ViewStyle;
}

/** The scrolling part of an entry. Only the paragraphs near the viewport are mounted. */
export function EntryContent({ entry, contentContainerStyle }: EntryContentProps): ReactNode {
  const { bodyRich, bodyPlain } = entry;
  const rows = useMemo(() => getNoteRows({ bodyRich, bodyPlain }), [bodyRich, bodyPlain]);

  return (
    <ScreenList
      key={entry.id}
      data={rows}
      renderItem={renderNoteRow}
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
          <NoteSurface edge="top">
            <EntryTags entry={entry} />
          </NoteSurface>
        </>
      }
      ListFooterComponent={<NoteSurface edge="bottom" />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingTop: spacing.sm } });
