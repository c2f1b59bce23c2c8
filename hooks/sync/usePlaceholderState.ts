import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useServices } from '@/hooks/useServices';
import type { PhotoPlaceholderState } from '@/models/sync';

/** Returns why the file of `photoId` is absent. Undefined while loading, or when it is present. */
export function usePlaceholderState(photoId: string): PhotoPlaceholderState | undefined {
  const { syncEngine } = useServices();
  const isAbsent = usePhotoUri(photoId, 'full') === null;
  const { data, refetch } = useQuery({
    queryKey: ['photoPlaceholder', photoId],
    queryFn: () => syncEngine.getPlaceholderState(photoId),
    enabled: isAbsent,
    // Only a mounted placeholder receives changes, so a cached state would become stale.
    gcTime: 0,
  });

  useEffect(() => {
    if (!isAbsent) return undefined;
    return syncEngine.subscribeToPlaceholderStates((changedPhotoId) => {
      if (changedPhotoId === photoId) void refetch();
    });
  }, [syncEngine, photoId, isAbsent, refetch]);

  return isAbsent ? data : undefined;
}
