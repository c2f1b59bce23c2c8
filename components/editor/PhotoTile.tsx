import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { fixedColors } from '@/constants/palettes';
import { durations, radii, sizes, spacing } from '@/constants/theme';
import { LONG_PRESS_MS, usePhotoDrag } from '@/hooks/editor/usePhotoDrag';

const REMOVE_BUTTON_SIZE = 22;
const LAYOUT_TRANSITION = LinearTransition.duration(durations.short);

interface PhotoTileProps {
  photoId: string;
  index: number;
  photoCount: number;
  size: number;
  onPress: () => void;
  onMove: (targetIndex: number) => void;
  onDrop: (offsetX: number, offsetY: number) => void;
  onRemove: () => void;
}

export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { photoId, index, photoCount, size, onPress, onMove, onDrop, onRemove } = props;
  const { t } = useTranslation();
  const { gesture, dragStyle } = usePhotoDrag(onDrop);
  const position = index + 1;

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View layout={LAYOUT_TRANSITION} style={dragStyle}>
        <AppPressable
          aria-label={t('editor.photos.position', { position, total: photoCount })}
          accessibilityActions={[
            { name: 'moveEarlier', label: t('editor.photos.moveEarlier') },
            { name: 'moveLater', label: t('editor.photos.moveLater') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveEarlier' ? index - 1 : index + 1)
          }
          onPress={onPress}
          // A handler for long presses prevents `onPress` at the end of a drag.
          onLongPress={noop}
          delayLongPress={LONG_PRESS_MS}
        >
          <PhotoImage photoId={photoId} style={[styles.photo, { width: size, height: size }]} />
        </AppPressable>
        <AppPressable
          aria-label={t('editor.photos.removeAt', { position })}
          hitSlop={(sizes.touchTarget - REMOVE_BUTTON_SIZE) / 2}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <Icon name="close" size={15} tintColor={fixedColors.onPhoto} />
        </AppPressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.thumbnail },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.photoControl,
  },
});
