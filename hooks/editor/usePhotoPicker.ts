import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import type { DraftSession } from '@/services/editor/draftSession';
import type { PhotoSource } from '@/services/photos/photoPicker';

import { reportImportResult } from './reportImportResult';

export interface PhotoPickerControls {
  canAddPhotos: boolean;
  isPermissionDenied: boolean;
  addPhotos: (source: PhotoSource) => void;
  openPermissionSettings: () => void;
}

export function usePhotoPicker(session: DraftSession, onOpen: () => void): PhotoPickerControls {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const photoCount = useStore(session.store, ({ draft }) => draft.content.photos.length);
  const remainingCount = MAX_PHOTOS_PER_ENTRY - photoCount;
  // The second press of a double tap can arrive before the buttons render as disabled.
  const isPickingRef = useRef(false);

  const pick = useMutation({
    mutationFn: async (source: PhotoSource) => {
      // Android may terminate the app behind the picker. `recoverDrafts` then needs this row.
      await session.storeDraft();
      const result = await photoPicker.pickPhotos(source, remainingCount);
      if (result.status === 'picked') {
        reportImportResult(await session.addPhotos(result.photos));
        await session.flushChanges();
      }
      return result.status;
    },
    meta: { hasInlineError: true },
    onError: (_error, source) =>
      showToast({ message: t(`editor.photos.${source}Failed`), tone: 'error' }),
    onSettled: () => {
      isPickingRef.current = false;
    },
  });
  const openSettings = useMutation({ mutationFn: photoPicker.openPermissionSettings });

  return {
    canAddPhotos: remainingCount > 0 && !pick.isPending,
    isPermissionDenied: pick.data === 'denied',
    addPhotos: (source) => {
      // The system picker reads a limit of 0 as no limit.
      if (remainingCount <= 0 || isPickingRef.current) return;
      isPickingRef.current = true;
      onOpen();
      pick.mutate(source);
    },
    openPermissionSettings: () => openSettings.mutate(undefined, { onSuccess: pick.reset }),
  };
}
