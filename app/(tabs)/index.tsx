import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenList } from '@/components/ui/ScreenList';
import { useProjects } from '@/hooks/journalQueries';
import { getProjectPath } from '@/utils/routes';

export default function ProjectsRoute(): ReactNode {
  return (
    <QueryContent query={useProjects()}>
      {(projects) => (
        <ScreenList
          data={projects}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              leading={<Thumbnail photoId={item.displayedCoverPhotoId} size={40} />}
              onPress={() => router.push(getProjectPath(item.id))}
            />
          )}
        />
      )}
    </QueryContent>
  );
}
