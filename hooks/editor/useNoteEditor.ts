import { type EditorBridge, useEditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';

import { parseNoteDocument } from '@/models/richText';
import type { DraftSession } from '@/services/editor/draftSession';

import { createNoteChannel, type NoteChannel } from './createNoteChannel';
import { BRIDGE_EXTENSIONS, PAGE_HTML } from './editorPage';

export interface NoteEditor {
  bridge: EditorBridge;
  channel: NoteChannel;
  /** False when the note has a node that the editor lacks. Loading it would empty the note. */
  isSupported: boolean;
  isFocused: boolean;
  blurNote: () => void;
}

export function useNoteEditor(session: DraftSession): NoteEditor {
  const [initialDocument] = useState(() =>
    parseNoteDocument(session.store.getState().draft.content.note.bodyRich),
  );
  const latestBridge = useEditorBridge({
    bridgeExtensions: BRIDGE_EXTENSIONS,
    customSource: PAGE_HTML,
    initialContent: initialDocument ?? undefined,
    disableColorHighlight: true,
  });
  // tentap returns an equivalent new object on each render, and its view repeats work for each one.
  const [bridge] = useState(latestBridge);
  const [channel] = useState(() =>
    createNoteChannel(session, (payload) =>
      bridge.webviewRef.current?.postMessage(JSON.stringify({ type: 'action', payload })),
    ),
  );
  const isFocused = useStore(channel.store, (state) => state.isFocused);

  function blurNote(): void {
    if (channel.store.getState().isFocused) bridge.blur();
  }

  // Android's Back hides the keyboard and leaves the focus in the page.
  const handleKeyboardHide = useEffectEvent(blurNote);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () => handleKeyboardHide());
    return () => subscription.remove();
  }, []);

  return { bridge, channel, isSupported: initialDocument !== null, isFocused, blurNote };
}
