import { useState } from 'react';

import { useProject } from '@/hooks/journalQueries';
import type { ProjectOverview } from '@/models/project';

type EditedProjectQuery = Pick<ReturnType<typeof useProject>, 'data' | 'isError' | 'refetch'>;

/** Keeps the last loaded project if a deletion syncs in, so the form and its text stay mounted. */
export function useEditedProject(projectId: string): EditedProjectQuery {
  const { data, isError, refetch } = useProject(projectId);
  const [lastProject, setLastProject] = useState<ProjectOverview>();
  if (data && data !== lastProject) setLastProject(data);
  return { data: lastProject?.id === projectId ? lastProject : data, isError, refetch };
}
