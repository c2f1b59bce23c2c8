import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { fixedColors } from '@/constants/palettes';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, a press only reports, so that a form can ask before it closes. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
});
