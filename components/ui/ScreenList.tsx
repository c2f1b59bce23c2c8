import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useContentPadding } from '@/hooks/useContentPadding';
import { useScreenScrollHandler } from '@/hooks/useScreenScroll';

// The cast restores the item type parameter, which createAnimatedComponent erases.
const AnimatedFlashList = Animated.createAnimatedComponent(
  FlashList,
) as unknown as typeof FlashList;

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  maxContentWidth?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** The main virtualized list of a screen, with the standard padding. It drives the parallax. */
export function ScreenList<Item>({
  maxContentWidth,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const padding = useContentPadding(maxContentWidth);
  return (
    <AnimatedFlashList
      onScroll={useScreenScrollHandler()}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={StyleSheet.flatten([padding, contentContainerStyle])}
      {...listProps}
    />
  );
}
