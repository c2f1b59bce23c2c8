import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';
import { createProject } from '@/services/journal/projects';

import { type ProjectForm, useProjectForm } from './useProjectForm';

export function useNewProjectForm(): ProjectForm {
  const { database, settingsStore } = useServices();
  const { today } = useFormatter();
  const updateSettings = useUpdateSettings();
  const defaultValues = { name: '', description: '', startDate: today, coverPhotoId: null };

  return useProjectForm(defaultValues, async (input) => {
    const project = await createProject(database, settingsStore.getSettings(), input);
    // "New entry" should lead to the project that was just created.
    updateSettings({ lastProjectId: project.id });
  });
}
