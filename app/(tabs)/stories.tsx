import type { ReactNode } from 'react';

import { AllStories } from '@/components/stories/AllStories';
import { NoProjectState } from '@/components/stories/NoProjectState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useProjects } from '@/hooks/journalQueries';

export default function StoriesRoute(): ReactNode {
  return (
    <QueryContent query={useProjects()}>
      {(projects) =>
        projects.length > 0 ? <AllStories projects={projects} /> : <NoProjectState />
      }
    </QueryContent>
  );
}
