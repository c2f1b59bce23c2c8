import { useState } from 'react';

import { useProject } from '@/hooks/journalQueries';
import type { QueryState } from '@/hooks/useRecordQuery';
import type { ProjectOverview } from '@/models/project';

/** Keeps the last loaded project if a deletion syncs in, so the form and its text stay mounted. */
export function useEditedProject(projectId: string): QueryState<ProjectOverview> {
  const { data, isError, refetch } = useProject(projectId);
  const [lastProject, setLastProject] = useState<ProjectOverview>();
  if (data && data !== lastProject) setLastProject(data);
  return { data: lastProject?.id === projectId ? lastProject : data, isError, refetch };
}
