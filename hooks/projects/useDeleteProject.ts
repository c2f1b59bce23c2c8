import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toastStore';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import { deleteProject, restoreProject } from '@/services/journal/projects';

/** Deletes the project and offers Undo in a toast, which outlives the calling screen. */
export function useDeleteProject(projectId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { database, settingsStore } = useServices();
  const restoration = useMutation({
    mutationFn: () => restoreProject(database, settingsStore.getSettings(), projectId),
  });
  return useExclusiveMutation({
    mutationFn: () => deleteProject(database, projectId),
    onSuccess: () =>
      showToast({
        message: t('projects.deletion.done'),
        action: { label: t('common.undo'), onPress: () => restoration.mutate() },
      }),
  });
}
