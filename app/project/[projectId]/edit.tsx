import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedProjectEditor } from '@/components/projects/editor/SavedProjectEditor';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEditedProject } from '@/hooks/projects/useEditedProject';

export default function EditProjectRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <Screen>
      <QueryContent
        query={useEditedProject(projectId)}
        fallbackHeader={<ScreenHeader backIcon="close" />}
      >
        {(project) => <SavedProjectEditor key={project.id} project={project} />}
      </QueryContent>
    </Screen>
  );
}
