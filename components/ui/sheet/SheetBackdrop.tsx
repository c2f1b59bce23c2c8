import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { fixedColors } from '@/constants/palettes';

/** `animatedIndex` runs from -1 (closed) to 0 (open). */
const MIN_OPEN_INDEX = -0.02;

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, a press only reports, so that a form can ask before it closes. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));

  function handlePress(): void {
    // A press while the sheet opens is the second one of a double tap on the control behind it.
    if (animatedIndex.get() > MIN_OPEN_INDEX) onPress();
  }

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={handlePress} style={styles.backdrop} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
});
