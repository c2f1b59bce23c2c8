import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { fixedColors } from '@/constants/palettes';
import { spacing } from '@/constants/theme';
import { usePullToClose } from '@/hooks/entry/usePullToClose';
import { navigateBack } from '@/hooks/navigateBack';
import { playHaptic } from '@/hooks/playHaptic';
import { usePlaceholderHint } from '@/hooks/sync/usePlaceholderHint';
import type { EntryDetail, EntryPhoto } from '@/models/entry';
import { applyAlpha } from '@/utils/color';

import { ThumbnailStrip } from './ThumbnailStrip';
import { ViewerFooter } from './ViewerFooter';
import { ViewerPhoto } from './ViewerPhoto';

const MAX_SCALE = 3;
/** A decoded full-size photo takes up to 16 MB, so only the adjacent ones are mounted. */
const MOUNTED_PHOTO_COUNT = 3;

function renderPhoto(photo: EntryPhoto): ReactElement {
  return <ViewerPhoto photo={photo} />;
}

interface PhotoViewerProps {
  entry: EntryDetail;
  initialIndex: number;
}

export function PhotoViewer({ entry, initialIndex }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [hasControls, setHasControls] = useState(true);
  const toggleControls = useCallback(() => setHasControls((isVisible) => !isVisible), []);
  const { pullProgress, handleVerticalPull } = usePullToClose(navigateBack);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - pullProgress.get() }));
  const counter = { position: activeIndex + 1, total: entry.photos.length };
  const placeholderHint = usePlaceholderHint(entry.photoIds[activeIndex] ?? '');

  function selectPhoto(index: number): void {
    playHaptic('selection');
    galleryRef.current?.setIndex(index);
  }

  return (
    <View onAccessibilityEscape={navigateBack} style={styles.viewer}>
      <StatusBar style="light" hidden={!hasControls} />
      <View
        accessible
        role="img"
        aria-label={t('entry.photoLabel', counter)}
        accessibilityHint={placeholderHint}
        style={styles.gallery}
      >
        <Gallery
          ref={galleryRef}
          data={entry.photos}
          renderItem={renderPhoto}
          keyExtractor={(photo) => photo.id}
          initialIndex={initialIndex}
          windowSize={MOUNTED_PHOTO_COUNT}
          maxScale={MAX_SCALE}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          onTap={toggleControls}
          onIndexChange={setActiveIndex}
          onVerticalPull={handleVerticalPull}
        />
      </View>
      {hasControls && (
        <>
          <Animated.View style={[styles.bar, styles.header, fadeStyle]}>
            <ScreenHeader backIcon="close" title={t('entry.viewer.position', counter)} />
          </Animated.View>
          <Animated.View style={[styles.bar, styles.footer, fadeStyle]}>
            <ViewerFooter entry={entry}>
              {entry.photoIds.length > 1 && (
                <ThumbnailStrip
                  photoIds={entry.photoIds}
                  activeIndex={activeIndex}
                  onSelect={selectPhoto}
                />
              )}
            </ViewerFooter>
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: fixedColors.photoViewer },
  gallery: { flex: 1 },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: applyAlpha(fixedColors.photoViewer, 0.8),
  },
  header: { top: 0 },
  footer: { bottom: 0 },
});
