import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { playHaptic } from '@/hooks/playHaptic';
import { showToast, showUndoToast } from '@/hooks/toastStore';
import type { EntryPhoto } from '@/models/entry';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import type { DraftSession } from '@/services/editor/draftSession';

interface DraftPhotos {
  photos: EntryPhoto[];
  /** `targetIndex` is clamped to the list. */
  movePhoto: (photo: EntryPhoto, targetIndex: number) => void;
  removePhoto: (photo: EntryPhoto) => void;
}

export function useDraftPhotos(session: DraftSession): DraftPhotos {
  const { t } = useTranslation();
  const photos = useStore(session.store, ({ draft }) => draft.content.photos);

  // Reads the store, because an import may have added a photo since the last render.
  function getOtherPhotos(photo: EntryPhoto): EntryPhoto[] {
    return session.store.getState().draft.content.photos.filter(({ id }) => id !== photo.id);
  }

  function movePhoto(photo: EntryPhoto, targetIndex: number): void {
    const reorderedPhotos = getOtherPhotos(photo);
    const index = clamp(targetIndex, 0, reorderedPhotos.length);
    reorderedPhotos.splice(index, 0, photo);
    session.updateContent({ photos: reorderedPhotos });
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(
      t('editor.photos.position', { position: index + 1, total: reorderedPhotos.length }),
    );
  }

  function restorePhoto(photo: EntryPhoto, index: number): void {
    if (getOtherPhotos(photo).length < Math.max(MAX_PHOTOS_PER_ENTRY, photos.length))
      movePhoto(photo, index);
    else showToast({ message: t('errors.photoLimit'), tone: 'error' });
  }

  function removePhoto(photo: EntryPhoto): void {
    const index = photos.findIndex(({ id }) => id === photo.id);
    session.updateContent({ photos: getOtherPhotos(photo) });
    playHaptic('impact');
    // A photo from the camera has no copy in the device's library.
    showUndoToast(t('editor.photos.removed'), () => restorePhoto(photo, index));
  }

  return { photos, movePhoto, removePhoto };
}
