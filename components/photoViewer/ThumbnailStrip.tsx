import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { AppPressable } from '@/components/ui/AppPressable';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

const ITEM_SIZE = 60;

interface ThumbnailStripProps {
  photoIds: string[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({
  photoIds,
  activeIndex,
  onSelect,
}: ThumbnailStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  const centerActiveThumbnail = useCallback(() => {
    const centerX = spacing.md + (activeIndex + 0.5) * ITEM_SIZE;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) });
  }, [activeIndex, width]);
  useEffect(centerActiveThumbnail, [centerActiveThumbnail]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={centerActiveThumbnail}
      contentContainerStyle={styles.strip}
    >
      {photoIds.map((photoId, index) => (
        <AppPressable
          key={photoId}
          aria-label={t('entry.photoLabel', { position: index + 1, total: photoIds.length })}
          aria-selected={index === activeIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === activeIndex && styles.activeItem]}
        >
          <PhotoImage
            photoId={photoId}
            style={[styles.photo, index !== activeIndex && styles.inactivePhoto]}
          />
        </AppPressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  strip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  item: { width: ITEM_SIZE, height: ITEM_SIZE, padding: spacing.xs, borderRadius: radii.container },
  activeItem: { padding: 2, borderWidth: 2, borderColor: palette.accent },
  photo: { flex: 1, borderRadius: radii.thumbnail },
  inactivePhoto: { opacity: 0.65 },
}));
