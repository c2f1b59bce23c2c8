import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/hooks/playHaptic';
import { showToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import type { ConflictResolution } from '@/models/conflict';
import type { Note } from '@/models/note';
import { resolveConflict } from '@/services/journal/conflicts';

interface ConflictResolutionState {
  /** The note to display. It changes only together with a notice, never silently. */
  reviewedNote: Note;
  isNoteChanged: boolean;
  error: Error | null;
  applyResolution: (resolution: ConflictResolution) => void;
}

export function useConflictResolution(
  conflictId: string,
  initialNote: Note,
  onResolved: () => void,
): ConflictResolutionState {
  const { t } = useTranslation();
  const { database } = useServices();
  const [reviewedNote, setReviewedNote] = useState(initialNote);

  const { data, error, mutate } = useMutation({
    meta: { hasInlineError: true },
    mutationFn: (resolution: ConflictResolution) =>
      resolveConflict(database, { conflictId, resolution, reviewedNote }),
    onSuccess: (outcome, resolution) => {
      if (outcome.status === 'noteChanged') {
        playHaptic('warning');
        setReviewedNote(outcome.currentNote);
        return;
      }
      playHaptic('success');
      const result = outcome.status === 'resolved' ? resolution : outcome.status;
      showToast({ message: t(`conflicts.results.${result}`) });
      onResolved();
    },
  });

  return {
    reviewedNote,
    isNoteChanged: data?.status === 'noteChanged',
    error,
    applyResolution: mutate,
  };
}
