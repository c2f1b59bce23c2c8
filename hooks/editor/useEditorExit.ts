import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/hooks/navigateBack';
import { playHaptic } from '@/hooks/playHaptic';
import { showToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { hasUnsavedWork } from '@/models/draft';
import type { DraftSession } from '@/services/editor/draftSession';

import type { NoteEditor } from './useNoteEditor';

export interface EditorExit {
  saveEntry: () => void;
  isSaving: boolean;
  discardDraft: () => void;
  /** Set while the user must decide whether to leave a draft that could not be stored. */
  blockedExit: { error: unknown; confirmExit: () => void; cancelExit: () => void } | null;
}

/** Save, Discard, and every navigation that removes the editor, including Android's Back. */
export function useEditorExit(session: DraftSession, noteEditor: NoteEditor): EditorExit {
  const { t } = useTranslation();
  const { settingsStore } = useServices();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const isDraftDeletedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function readFinalNote(): Promise<void> {
    // Blurring commits the keyboard's pending composition and stops further input.
    noteEditor.blurNote();
    return noteEditor.channel.readNote();
  }

  function updateLastProject(): void {
    updateSettings({ lastProjectId: session.store.getState().draft.projectId });
  }

  function exitWithoutDraft(): void {
    isDraftDeletedRef.current = true;
    navigateBack();
  }

  const save = useMutation({
    mutationFn: async () => {
      await readFinalNote();
      await session.saveEntry(settingsStore.getSettings());
    },
  });
  const discard = useMutation({ mutationFn: session.discardDraft });
  const close = useMutation({
    mutationFn: async () => {
      await readFinalNote();
      await session.closeDraft();
    },
    meta: { hasInlineError: true },
  });

  // The callbacks of `mutate` run only for its latest call, so a double tap navigates once.
  usePreventRemove(true, ({ data: { action } }) => {
    if (isDraftDeletedRef.current) {
      navigation.dispatch(action);
      return;
    }
    close.mutate(undefined, {
      onError: () => setBlockedAction(action),
      onSuccess: () => {
        if (hasUnsavedWork(session.store.getState().draft)) {
          updateLastProject();
          showToast({ message: t('editor.draftKept') });
        }
        navigation.dispatch(action);
      },
    });
  });

  return {
    saveEntry: () =>
      save.mutate(undefined, {
        onSuccess: () => {
          playHaptic('success');
          showToast({ message: t('editor.entrySaved') });
          updateLastProject();
          exitWithoutDraft();
        },
      }),
    isSaving: save.isPending || save.isSuccess,
    discardDraft: () => discard.mutate(undefined, { onSuccess: exitWithoutDraft }),
    blockedExit: blockedAction && {
      error: close.error,
      confirmExit: () => navigation.dispatch(blockedAction),
      cancelExit: () => setBlockedAction(null),
    },
  };
}
