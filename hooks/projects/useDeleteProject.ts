import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/hooks/toastStore';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import { deleteProject, restoreProject } from '@/services/journal/projects';

/** Deletes the project and offers Undo in a toast, which outlives the calling screen. */
export function useDeleteProject(projectId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { database, settingsStore } = useServices();
  return useExclusiveMutation({
    mutationFn: () => deleteProject(database, projectId),
    onSuccess: () =>
      showUndoToast(t('projects.deletion.done'), () =>
        restoreProject(database, settingsStore.getSettings(), projectId),
      ),
  });
}
