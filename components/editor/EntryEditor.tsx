import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackgroundAutosave } from '@/hooks/editor/useBackgroundAutosave';
import { useEditorExit } from '@/hooks/editor/useEditorExit';
import { useNoteEditor } from '@/hooks/editor/useNoteEditor';
import { usePhotoPicker } from '@/hooks/editor/usePhotoPicker';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useServices } from '@/hooks/useServices';
import { type Draft, isContentEmpty } from '@/models/draft';
import { createDraftSession } from '@/services/editor/draftSession';

import { AttributeChips } from './AttributeChips';
import { DraftWarning } from './DraftWarning';
import { EditorActionBar } from './EditorActionBar';
import { EditorBody } from './EditorBody';
import { EditorHeader } from './EditorHeader';
import { type EditorSheetName, EditorSheets } from './EditorSheets';
import { EditorToolbar } from './EditorToolbar';
import { PhotoStrip } from './PhotoStrip';

/** With less height than this above the keyboard, the note takes the space of the other rows. */
const MIN_FULL_LAYOUT_HEIGHT = 400;

interface EntryEditorProps {
  initialDraft: Draft;
  shouldOpenCamera: boolean;
}

/** Each child subscribes to its own part of the draft, so typing does not render the screen. */
export function EntryEditor({ initialDraft, shouldOpenCamera }: EntryEditorProps): ReactNode {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const [session] = useState(() => createDraftSession(services, initialDraft));
  const [openSheetName, setOpenSheetName] = useState<EditorSheetName | null>(null);
  const noteEditor = useNoteEditor(session);
  const picker = usePhotoPicker(session, noteEditor.blurNote);
  const exit = useEditorExit(session, noteEditor, picker);
  useBackgroundAutosave(session);

  const openCamera = useEffectEvent(() => picker.addPhotos('camera'));
  useEffect(() => {
    if (shouldOpenCamera) openCamera();
  }, [shouldOpenCamera]);

  function openSheet(sheetName: EditorSheetName): void {
    noteEditor.blurNote();
    setOpenSheetName(sheetName);
  }

  const isTyping = noteEditor.isFocused;
  const isCompact = isTyping && window.height - keyboardHeight < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <EditorHeader
        session={session}
        isTyping={isTyping}
        onHideKeyboard={noteEditor.blurNote}
        onChangeProject={() => openSheet('project')}
        onDiscard={() => openSheet('discard')}
      />
      {!isCompact && (
        <AttributeChips
          session={session}
          onChangeDate={() => openSheet('date')}
          onChangeStories={() => openSheet('stories')}
        />
      )}
      <DraftWarning session={session} />
      <EditorBody
        session={session}
        noteEditor={noteEditor}
        picker={picker}
        shouldAutoFocus={isContentEmpty(initialDraft.content) && !shouldOpenCamera}
        onLinkObstacles={() => openSheet('obstacles')}
      />
      {isTyping && !isCompact && (
        <PhotoStrip
          session={session}
          picker={picker}
          onShowPhotos={noteEditor.blurNote}
          onLinkObstacles={() => openSheet('obstacles')}
        />
      )}
      {isTyping ? (
        <EditorToolbar
          bridge={noteEditor.bridge}
          picker={picker}
          exit={exit}
          onEditLink={() => openSheet('link')}
        />
      ) : (
        <EditorActionBar picker={picker} exit={exit} />
      )}
      <EditorSheets
        session={session}
        bridge={noteEditor.bridge}
        exit={exit}
        openSheetName={openSheetName}
        onClose={() => setOpenSheetName(null)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
