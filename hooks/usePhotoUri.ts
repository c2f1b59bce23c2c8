import { useCallback, useSyncExternalStore } from 'react';

import type { PhotoVariant } from '@/services/photos/photoStorage';

import { useServices } from './useServices';

/** Returns null until the photo's file is on this device. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): string | null {
  const { photoStorage } = useServices();
  const subscribeToPhoto = useCallback(
    (notifyChange: () => void) =>
      photoStorage.subscribe((changedPhotoId) => {
        if (changedPhotoId === photoId) notifyChange();
      }),
    [photoStorage, photoId],
  );
  return useSyncExternalStore(subscribeToPhoto, () => photoStorage.findPhotoUri(photoId, variant));
}
