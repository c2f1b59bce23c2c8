import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { VisibilityScope } from '@/components/ui/VisibilityScope';
import { durations } from '@/constants/theme';

/** The tabs share one background, so an unselected tab must not show through the selected one. */
export function TabScene({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isSelected ? withTiming(1, { duration: durations.medium }) : 0,
  }));
  return (
    <Animated.View style={[styles.scene, fadeStyle]}>
      <VisibilityScope isVisible={isSelected}>{children}</VisibilityScope>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
