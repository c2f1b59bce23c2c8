import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/useFormatter';
import { findSuggestedTime } from '@/models/draft';
import type { DraftSession } from '@/services/editor/draftSession';

interface PhotoDateBannerProps {
  session: DraftSession;
  /** Unlike unmounting, hiding retains which suggestions the user has answered. */
  isHidden: boolean;
}

export function PhotoDateBanner({ session, isHidden }: PhotoDateBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const photos = useStore(session.store, ({ draft }) => draft.content.photos);
  const entryTime = useStore(session.store, ({ draft }) => draft.content.time);
  const photoIds = photos.map(({ id }) => id);
  const [ignoredPhotoIds, setIgnoredPhotoIds] = useState(photoIds);

  const newPhotos = photos.filter(({ id }) => !ignoredPhotoIds.includes(id));
  const time = findSuggestedTime(newPhotos, entryTime);
  if (!time || isHidden) return null;

  return (
    <Banner
      icon="time-outline"
      title={t('editor.photoDate.title')}
      message={t('editor.photoDate.message', {
        date: formatDate(time.localDate, 'short'),
        time: formatTime(time),
      })}
      action={{
        label: t('editor.photoDate.accept'),
        onPress: () => {
          session.updateContent({ time });
          setIgnoredPhotoIds(photoIds);
        },
      }}
      onDismiss={() => setIgnoredPhotoIds(photoIds)}
    />
  );
}
