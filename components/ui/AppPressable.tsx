import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.78;
const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface AppPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** A control above scrolling content passes 1 and shows its disabled state itself. */
  disabledOpacity?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks and dims while pressed. */
export function AppPressable({
  style,
  disabled,
  disabledOpacity = DISABLED_OPACITY,
  onPress,
  ...pressableProps
}: AppPressableProps): ReactNode {
  // Undefined outside the navigator, as on the crash screen.
  const navigation = use(NavigationContext);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? disabledOpacity : 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  function handlePress(event: GestureResponderEvent): void {
    // A screen stays touchable while the next one renders, so a double tap would navigate twice.
    if (navigation && !navigation.isFocused()) return;
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.short / 2 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.short }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
