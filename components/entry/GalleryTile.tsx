import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { fixedColors } from '@/constants/palettes';
import { usePlaceholderHint } from '@/hooks/sync/usePlaceholderHint';
import type { EntryDetail } from '@/models/entry';
import { MAX_PHOTOS_PER_ENTRY } from '@/models/limits';
import { getPhotoViewerPath } from '@/utils/routes';

interface GalleryTileProps {
  entry: EntryDetail;
  photoId: string;
  style: StyleProp<ViewStyle>;
}

export function GalleryTile({ entry, photoId, style }: GalleryTileProps): ReactNode {
  const { t } = useTranslation();
  const placeholderHint = usePlaceholderHint(photoId);
  const position = entry.photoIds.indexOf(photoId) + 1;
  const total = entry.photoIds.length;

  return (
    <AppPressable
      aria-label={t('entry.photoLabel', { position, total })}
      accessibilityHint={placeholderHint}
      onPress={() => router.push(getPhotoViewerPath(entry.id, photoId))}
      style={style}
    >
      <PhotoImage
        photoId={photoId}
        variant={position === 1 ? 'full' : 'thumbnail'}
        style={StyleSheet.absoluteFill}
      />
      {position === MAX_PHOTOS_PER_ENTRY && total > position && (
        <View style={styles.overlay}>
          <AppText variant="button" style={styles.count}>
            {t('entry.hiddenPhotoCount', { count: total - position })}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.photoControl,
  },
  count: { color: fixedColors.onPhoto },
});
