import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useContentPadding } from '@/hooks/useContentPadding';
import { useScreenScrollHandler } from '@/hooks/useScreenScroll';

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  maxContentWidth?: number;
}

/** The main scroll view of a screen, with the standard padding. It drives the parallax. */
export function ScreenScrollView({
  maxContentWidth,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const padding = useContentPadding(maxContentWidth);
  return (
    <Animated.ScrollView
      onScroll={useScreenScrollHandler()}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
