import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DraftObstacleChip } from '@/components/obstacles/DraftObstacleControls';
import { Thumbnail } from '@/components/photos/Thumbnail';
import { AppPressable } from '@/components/ui/AppPressable';
import { spacing } from '@/constants/theme';
import type { PhotoPickerControls } from '@/hooks/editor/usePhotoPicker';
import { useContentPadding } from '@/hooks/useContentPadding';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import type { DraftSession } from '@/services/editor/draftSession';

import { AddPhotoTile } from './PlaceholderTiles';

const TILE_SIZE = 64;

interface PhotoStripProps {
  session: DraftSession;
  picker: PhotoPickerControls;
  onShowPhotos: () => void;
  onLinkObstacles: () => void;
}

/** The entry's attachments in one row, between the note and the toolbar. */
export function PhotoStrip({
  session,
  picker,
  onShowPhotos,
  onLinkObstacles,
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentPadding();
  const photos = useStore(session.store, ({ draft }) => draft.content.photos);

  return (
    <View style={[styles.row, { paddingHorizontal }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.photos}
      >
        {photos.map(({ id }, index) => (
          <AppPressable
            key={id}
            aria-label={t('editor.photos.position', { position: index + 1, total: photos.length })}
            onPress={onShowPhotos}
          >
            <Thumbnail photoId={id} size={TILE_SIZE} />
          </AppPressable>
        ))}
        <AddPhotoTile
          size={TILE_SIZE}
          caption={
            photos.length === 0
              ? t('editor.photos.title')
              : t('common.lengthCounter', {
                  length: photos.length,
                  maxLength: MAX_PHOTOS_PER_ENTRY,
                })
          }
          picker={picker}
        />
      </ScrollView>
      <DraftObstacleChip session={session} onPress={onLinkObstacles} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  photos: { gap: spacing.sm },
});
