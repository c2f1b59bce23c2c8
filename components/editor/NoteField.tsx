import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { radii, spacing } from '@/constants/theme';
import { MIN_NOTE_HEIGHT } from '@/hooks/editor/editorCss';
import type { NoteEditor } from '@/hooks/editor/useNoteEditor';
import { usePageSetup } from '@/hooks/editor/usePageSetup';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { usePlatformComponents } from '@/hooks/usePlatformComponents';
import { useOpenSheetCount } from '@/hooks/useSheetPresentation';

import { KeyboardOpener } from './KeyboardOpener';

export const READINESS_TIMEOUT_MS = 8000;

interface NoteFieldProps {
  noteEditor: NoteEditor;
  shouldAutoFocus: boolean;
  /** Applies while the note has no focus. A longer note scrolls inside the page. */
  maxHeight: number;
}

export function NoteField({ noteEditor, shouldAutoFocus, maxHeight }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { EditorView } = usePlatformComponents();
  const { bridge, channel, isFocused } = noteEditor;
  const isReady = useStore(channel.store, (state) => state.isReady);
  const contentHeight = useStore(channel.store, (state) => state.contentHeight);
  const [attemptCount, setAttemptCount] = useState(1);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const keyboardOpenerRef = useRef<TextInput>(null);

  usePageSetup(noteEditor, () => {
    if (!shouldAutoFocus || useOpenSheetCount.getState() > 0) return;
    keyboardOpenerRef.current?.focus();
    bridge.focus('end');
  });

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), READINESS_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [isReady, attemptCount]);

  function reloadPage(): void {
    channel.resetPage();
    setAttemptCount((count) => count + 1);
  }

  const height = Math.max(MIN_NOTE_HEIGHT, Math.min(contentHeight, maxHeight));

  return (
    <View style={[styles.frame, isFocused && styles.expanded]}>
      <View
        collapsable={false}
        style={[isFocused ? styles.expanded : { height }, !isReady && styles.hidden]}
      >
        <EditorView
          key={attemptCount}
          editor={bridge}
          isScrollable={isFocused || contentHeight > height}
          onMessage={channel.handleMessage}
          onTerminate={reloadPage}
        />
      </View>
      <KeyboardOpener ref={keyboardOpenerRef} />
      {!isReady && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {hasTimedOut ? (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              title={t('editor.note.timeoutTitle')}
              message={t('editor.note.timeoutMessage')}
              action={{ label: t('common.retry'), onPress: reloadPage }}
            />
          ) : (
            <LoadingState />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  // Not a Card: replacing the parent on a theme change would reload the page.
  frame: isAnimated
    ? {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.surface,
      }
    : {},
  expanded: { flex: 1 },
  hidden: { opacity: 0 },
  overlay: { justifyContent: 'center', paddingHorizontal: isAnimated ? spacing.md : 0 },
}));
