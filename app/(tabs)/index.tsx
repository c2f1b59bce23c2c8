import type { ReactNode } from 'react';

import { ProjectsOverview } from '@/components/projects/ProjectsOverview';
import { QueryContent } from '@/components/ui/QueryContent';
import { useProjects } from '@/hooks/journalQueries';

export default function ProjectsRoute(): ReactNode {
  return (
    <QueryContent query={useProjects()}>
      {(projects) => <ProjectsOverview projects={projects} />}
    </QueryContent>
  );
}
