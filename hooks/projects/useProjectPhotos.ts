import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { EntryCursor } from '@/models/entry';
import { listProjectPhotos, type ProjectPhoto } from '@/services/journal/projectPhotoQueries';

const ENTRIES_PER_PAGE = 40;

function flattenPages({ pages }: { pages: ProjectPhoto[][] }): ProjectPhoto[] {
  return pages.flat();
}

/** Returns the pages of the project's photos that have loaded, newest first. */
export function useProjectPhotos(projectId: string): UseInfiniteQueryResult<ProjectPhoto[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['records', 'projectPhotos', projectId],
    queryFn: ({ pageParam }) =>
      listProjectPhotos(database, { projectId, after: pageParam, entryLimit: ENTRIES_PER_PAGE }),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: (page) => page.at(-1)?.entry,
    select: flattenPages,
    // A cached query would reload all of its pages when the editor next opens.
    gcTime: 0,
  });
}
