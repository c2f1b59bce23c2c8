import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { sizes } from '@/constants/theme';
import type { CollapsingHeader } from '@/hooks/useCollapsingHeader';

interface HeaderClipProps extends PropsWithChildren {
  header: CollapsingHeader;
}

/**
 * Hides the part of a full-height list that is behind the collapsed header, which is transparent
 * so that the theme's background shows. Opposite translations move the clip without a layout pass.
 */
export function HeaderClip({ header, children }: HeaderClipProps): ReactNode {
  const { expansion, collapsedHeight } = header;
  const headerBottom = collapsedHeight + sizes.touchTarget;
  const clipTop = useDerivedValue(() => (expansion.get() > 0 ? 0 : headerBottom));
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateY: clipTop.get() }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -clipTop.get() }] }));

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
