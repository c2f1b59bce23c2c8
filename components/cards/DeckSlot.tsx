import type { PropsWithChildren, ReactNode } from 'react';
import Animated, {
  clamp,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { radii, shadows, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

const ADJACENT_SCALE = 0.94;

interface DeckLayout {
  deckWidth: number;
  cardWidth: number;
  /** The distance between the leading edges of adjacent cards. */
  stride: number;
  cardCount: number;
}

interface DeckSlotProps extends PropsWithChildren {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  layout: DeckLayout;
}

/** Returns the x of the card in front: centered, or at the margin at either end of the deck. */
function calculateFrontX(position: number, layout: DeckLayout): number {
  'worklet';
  const { deckWidth, cardWidth, cardCount } = layout;
  const centeredX = (deckWidth - cardWidth) / 2;
  const startWeight = clamp(1 - position, 0, 1);
  const endWeight = clamp(position - (cardCount - 2), 0, 1);
  return centeredX + (endWeight - startWeight) * (centeredX - spacing.lg);
}

/** Positions one card of the deck. Without children it is a blank card, for a loading entry. */
export function DeckSlot({
  index,
  isCurrent,
  position,
  layout,
  children,
}: DeckSlotProps): ReactNode {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const distance = index - position.get();
    return {
      transform: [
        { translateX: calculateFrontX(position.get(), layout) + distance * layout.stride },
        { scale: interpolate(Math.abs(distance), [0, 1], [1, ADJACENT_SCALE], 'clamp') },
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.slot, { width: layout.cardWidth }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  slot: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.sheet,
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.deckCard,
  },
}));
