import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { playHaptic } from '@/hooks/playHaptic';
import type { EntryPhoto } from '@/models/entry';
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

  return {
    photos,
    movePhoto: (photo, targetIndex) => {
      const reorderedPhotos = getOtherPhotos(photo);
      const index = clamp(targetIndex, 0, reorderedPhotos.length);
      reorderedPhotos.splice(index, 0, photo);
      session.updateContent({ photos: reorderedPhotos });
      playHaptic('selection');
      AccessibilityInfo.announceForAccessibility(
        t('editor.photos.position', { position: index + 1, total: reorderedPhotos.length }),
      );
    },
    removePhoto: (photo) => {
      session.updateContent({ photos: getOtherPhotos(photo) });
      playHaptic('impact');
    },
  };
}
