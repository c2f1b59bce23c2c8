import { useQuery } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { useEffect } from 'react';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useServices } from '@/hooks/useServices';
import type { PhotoPlaceholderState } from '@/models/sync';

/** Each retry for a file that the cloud lacks is a short download, which must not flicker. */
const PLACEHOLDER_DEBOUNCE_MS = 500;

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
    const scheduleRefetch = debounce(() => void refetch(), PLACEHOLDER_DEBOUNCE_MS);
    const unsubscribe = syncEngine.subscribeToPlaceholderStates((changedPhotoId) => {
      if (changedPhotoId === photoId) scheduleRefetch();
    });
    return () => {
      scheduleRefetch.cancel();
      unsubscribe();
    };
  }, [syncEngine, photoId, isAbsent, refetch]);

  return isAbsent ? data : undefined;
}
