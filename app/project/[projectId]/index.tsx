import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProjectDetail } from '@/components/projectDetail/ProjectDetail';
import { parseProjectTab } from '@/components/projectDetail/projectTabs';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProject } from '@/hooks/journalQueries';

export default function ProjectRoute(): ReactNode {
  const { projectId, tab } = useLocalSearchParams<{ projectId: string; tab?: string }>();
  return (
    <Screen>
      <QueryContent query={useProject(projectId)} fallbackHeader={<ScreenHeader />}>
        {(project) => (
          <ProjectDetail
            key={project.id}
            project={project}
            tab={parseProjectTab(tab)}
            onSelectTab={(selectedTab) => router.setParams({ tab: selectedTab })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
