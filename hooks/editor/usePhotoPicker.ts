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

/** `failed` means that a picked photo was not attached, which the user has been told. */
type PickOutcome = 'completed' | 'denied' | 'failed';

export interface PhotoPickerControls {
  canAddPhotos: boolean;
  isPicking: boolean;
  isPermissionDenied: boolean;
  addPhotos: (source: PhotoSource) => void;
  /** iOS closes its picker before it has loaded the photos. Returns null with no pick pending. */
  waitForPick: () => Promise<PickOutcome | null>;
  openPermissionSettings: () => void;
}

export function usePhotoPicker(session: DraftSession, onOpen: () => void): PhotoPickerControls {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const photoCount = useStore(session.store, ({ draft }) => draft.content.photos.length);
  const remainingCount = MAX_PHOTOS_PER_ENTRY - photoCount;
  const pendingPickRef = useRef<Promise<PickOutcome> | null>(null);

  const pick = useMutation({
    mutationFn: async (source: PhotoSource): Promise<PickOutcome> => {
      // Android may terminate the app behind the picker. `recoverDrafts` then needs this row.
      await session.storeDraft();
      const pickResult = await photoPicker.pickPhotos(source, remainingCount);
      if (pickResult.status === 'denied') return 'denied';

      const result = await session.addPhotos(pickResult.photos);
      reportImportResult(result);
      await session.flushChanges();
      return result.errors.length > 0 || result.isLimitExceeded ? 'failed' : 'completed';
    },
    meta: { hasInlineError: true },
    onError: (_error, source) =>
      showToast({ message: t(`editor.photos.${source}Failed`), tone: 'error' }),
    onSettled: () => {
      pendingPickRef.current = null;
    },
  });
  const openSettings = useMutation({ mutationFn: photoPicker.openPermissionSettings });

  return {
    canAddPhotos: remainingCount > 0 && !pick.isPending,
    isPicking: pick.isPending,
    isPermissionDenied: pick.data === 'denied',
    addPhotos: (source) => {
      // The system picker reads a limit of 0 as no limit.
      if (remainingCount <= 0 || pendingPickRef.current) return;
      onOpen();
      pendingPickRef.current = pick.mutateAsync(source).catch(() => 'failed');
    },
    waitForPick: async () => pendingPickRef.current,
    openPermissionSettings: () => openSettings.mutate(undefined, { onSuccess: pick.reset }),
  };
}
