import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DraftObstacleRow } from '@/components/obstacles/DraftObstacleControls';
import { spacing } from '@/constants/theme';
import type { NoteEditor } from '@/hooks/editor/useNoteEditor';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { DraftSession } from '@/services/editor/draftSession';

import { NoteField } from './NoteField';
import { PhotoDateBanner } from './PhotoDateBanner';
import { PhotoSection } from './PhotoSection';
import { UnsupportedNote } from './UnsupportedNote';

/** The height of the photo section that stays visible under a long note. */
const VISIBLE_PHOTOS_HEIGHT = 100;

interface EditorBodyProps {
  session: DraftSession;
  noteEditor: NoteEditor;
  picker: PhotoPickerControls;
  shouldAutoFocus: boolean;
  onLinkObstacles: () => void;
}

/** During typing the note fills the body. Otherwise the sections follow it in one scroll view. */
export function EditorBody({
  session,
  noteEditor,
  picker,
  shouldAutoFocus,
  onLinkObstacles,
}: EditorBodyProps): ReactNode {
  const padding = useContentPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  const [bodyHeight, setBodyHeight] = useState(0);
  const isTyping = noteEditor.isFocused;

  useEffect(() => {
    if (isTyping) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isTyping]);

  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEnabled={!isTyping}
      keyboardShouldPersistTaps="always"
      onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      contentContainerStyle={[styles.content, padding, isTyping && styles.typingContent]}
    >
      <PhotoDateBanner session={session} isHidden={isTyping} />
      {noteEditor.isSupported ? (
        <NoteField
          noteEditor={noteEditor}
          shouldAutoFocus={shouldAutoFocus}
          maxHeight={bodyHeight - padding.paddingBottom - VISIBLE_PHOTOS_HEIGHT}
        />
      ) : (
        <UnsupportedNote session={session} />
      )}
      {!isTyping && <PhotoSection session={session} picker={picker} />}
      {!isTyping && <DraftObstacleRow session={session} onPress={onLinkObstacles} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs },
  typingContent: { flex: 1, paddingBottom: 0 },
});
