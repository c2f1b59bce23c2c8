import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/hooks/navigateBack';
import { playHaptic } from '@/hooks/playHaptic';
import { hideToast, showErrorToast, showToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { hasUnsavedWork } from '@/models/draft';
import type { DraftSession } from '@/services/editor/draftSession';

import type { NoteEditor } from './useNoteEditor';
import type { PhotoPickerControls } from './usePhotoPicker';

type ExitRequest = { type: 'save' | 'discard' } | { type: 'close'; action: NavigationAction };

export interface EditorExit {
  saveEntry: () => void;
  isSaving: boolean;
  discardDraft: () => void;
  /** Set while the user must decide whether to leave a draft that could not be stored. */
  blockedExit: { error: unknown; confirmExit: () => void; cancelExit: () => void } | null;
}

/** Save, Discard, and every navigation that removes the editor, including Android's Back. */
export function useEditorExit(
  session: DraftSession,
  noteEditor: NoteEditor,
  picker: PhotoPickerControls,
): EditorExit {
  const { t } = useTranslation();
  const { settingsStore } = useServices();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  // A ref, because the second press of a double tap can arrive before the next render.
  const phaseRef = useRef<'editing' | 'exiting' | 'ended'>('editing');

  function reportStoredWork(message: string): void {
    updateSettings({ lastProjectId: session.store.getState().draft.projectId });
    showToast({ message });
  }

  function closeScreen(): void {
    // A deep link may have covered the editor while it waited. `target` then removes only the editor.
    if (navigation.isFocused()) navigateBack();
    else navigation.dispatch({ type: 'GO_BACK', target: navigation.getState()?.key });
  }

  async function endSession({ type }: ExitRequest): Promise<void> {
    // The Undo of a removed photo has no effect once the session ends.
    hideToast();
    if (type === 'discard') return session.discardDraft();

    // Blurring commits the keyboard's pending composition and stops further input.
    noteEditor.blurNote();
    await noteEditor.channel.readNote();
    if (type === 'save') {
      await session.saveEntry(settingsStore.getSettings());
      playHaptic('success');
      reportStoredWork(t('editor.entrySaved'));
    } else {
      await session.closeDraft();
      if (hasUnsavedWork(session.store.getState().draft)) reportStoredWork(t('editor.draftKept'));
    }
  }

  const {
    mutate,
    reset,
    isPending,
    error,
    variables: latestRequest,
  } = useMutation({
    mutationFn: async (request: ExitRequest) => {
      // The editor stays open, so that the user sees which photos are missing.
      if ((await picker.waitForPick()) === 'failed') return;
      await endSession(request);
      phaseRef.current = 'ended';
      if (request.type === 'close') navigation.dispatch(request.action);
      else closeScreen();
    },
    meta: { hasInlineError: true },
    onError: (exitError, { type }) => {
      if (type !== 'close') showErrorToast(exitError);
    },
    onSettled: () => {
      if (phaseRef.current === 'exiting') phaseRef.current = 'editing';
    },
  });

  function requestExit(request: ExitRequest): void {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'exiting';
    mutate(request);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (phaseRef.current === 'ended') navigation.dispatch(action);
    else requestExit({ type: 'close', action });
  });

  return {
    saveEntry: () => requestExit({ type: 'save' }),
    isSaving: isPending && latestRequest.type === 'save',
    discardDraft: () => requestExit({ type: 'discard' }),
    blockedExit:
      error && latestRequest.type === 'close'
        ? { error, confirmExit: () => navigation.dispatch(latestRequest.action), cancelExit: reset }
        : null,
  };
}
