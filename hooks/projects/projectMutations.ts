import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { ProjectInput } from '@/models/project';
import type { Project } from '@/models/records';
import {
  createProject,
  deleteProject,
  restoreProject,
  updateProject,
} from '@/services/journal/projects';

export function useCreateProject(): UseMutationResult<Project, Error, ProjectInput> {
  const { database, settingsStore } = useServices();
  const updateSettings = useUpdateSettings();
  return useMutation({
    mutationFn: (input) => createProject(database, settingsStore.getSettings(), input),
    // "New entry" should lead to the project that was just created.
    onSuccess: (project) => updateSettings({ lastProjectId: project.id }),
  });
}

export function useUpdateProject(
  projectId: string,
): UseMutationResult<Project, Error, Partial<ProjectInput>> {
  const { database } = useServices();
  return useMutation({ mutationFn: (changes) => updateProject(database, projectId, changes) });
}

/** Deletes the project and offers Undo in a toast, which outlives the calling screen. */
export function useDeleteProject(projectId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { database, settingsStore } = useServices();
  const restoration = useMutation({
    mutationFn: () => restoreProject(database, settingsStore.getSettings(), projectId),
  });
  return useMutation({
    mutationFn: () => deleteProject(database, projectId),
    onSuccess: () =>
      showToast({
        message: t('projects.deletion.done'),
        action: { label: t('common.undo'), onPress: () => restoration.mutate() },
      }),
  });
}
