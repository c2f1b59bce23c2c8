import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/hooks/playHaptic';
import { showUndoToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import type { Obstacle } from '@/models/records';
import {
  deleteObstacle,
  restoreObstacle,
  setObstacleResolution,
} from '@/services/journal/obstacles';

type ObstacleMutation = UseMutationResult<Obstacle, Error, Obstacle>;

/** Resolves an open obstacle and reopens a resolved one. Undo restores its `resolvedAt`. */
export function useToggleResolution(): ObstacleMutation {
  const { t } = useTranslation();
  const { database, settingsStore } = useServices();
  const setResolution = (obstacleId: string, resolvedAt: number | null): Promise<Obstacle> =>
    setObstacleResolution(database, settingsStore.getSettings(), obstacleId, resolvedAt);

  return useMutation({
    mutationFn: ({ id, state }) => setResolution(id, state === 'open' ? Date.now() : null),
    onSuccess: ({ id, state }, previousObstacle) => {
      playHaptic(state === 'resolved' ? 'success' : 'selection');
      showUndoToast(
        state === 'resolved' ? t('obstacles.resolve.done') : t('obstacles.reopen.done'),
        () => setResolution(id, previousObstacle.resolvedAt),
      );
    },
  });
}

export function useDeleteObstacle(onDeleted: () => void): ObstacleMutation {
  const { t } = useTranslation();
  const { database, settingsStore } = useServices();
  return useMutation({
    mutationFn: ({ id }) => deleteObstacle(database, settingsStore.getSettings(), id),
    onSuccess: ({ id }) => {
      showUndoToast(t('obstacles.delete.done'), () =>
        restoreObstacle(database, settingsStore.getSettings(), id),
      );
      onDeleted();
    },
  });
}
