import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/constants/theme';
import { ScrollOffsetContext, useScrollOffset } from '@/hooks/useScreenScroll';

import { VisibilityScope } from './VisibilityScope';

interface TabPanelProps extends PropsWithChildren {
  isSelected: boolean;
  /** The distance from the top of the parent, which the panel otherwise fills. */
  top?: number;
}

/** Mounts its content when first selected, and then keeps its state and scroll position. */
export function TabPanel({ isSelected, top = 0, children }: TabPanelProps): ReactNode {
  const [hasContent, setHasContent] = useState(isSelected);
  if (isSelected && !hasContent) setHasContent(true);

  const screenOffset = useScrollOffset();
  const panelOffset = useSharedValue(0);
  useAnimatedReaction(
    () => (isSelected ? panelOffset.get() : null),
    (offset) => {
      if (offset !== null) screenOffset.set(offset);
    },
  );

  // Not `display: 'none'`, which removes the native scroll view and its position.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isSelected ? withTiming(1, { duration: durations.medium }) : 0,
  }));

  return (
    <Animated.View
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, { top }, !isSelected && styles.unselected, fadeStyle]}
    >
      <ScrollOffsetContext value={panelOffset}>
        <VisibilityScope isVisible={isSelected}>{hasContent && children}</VisibilityScope>
      </ScrollOffsetContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ unselected: { zIndex: -1, pointerEvents: 'none' } });
