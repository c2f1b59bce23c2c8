import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { getProjectChanges, type ProjectOverview, toProjectInput } from '@/models/project';
import { updateProject } from '@/services/journal/projects';

import { type ProjectForm, useProjectForm } from './useProjectForm';

export function useSavedProjectForm(project: ProjectOverview): ProjectForm {
  const { database } = useServices();
  // Fixed on mount, so that a field that syncs in during editing does not count as a change.
  const [initialInput] = useState(() => toProjectInput(project));
  return useProjectForm(initialInput, (input) =>
    updateProject(database, project.id, getProjectChanges(initialInput, input)),
  );
}
