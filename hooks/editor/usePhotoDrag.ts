import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';

export const LONG_PRESS_MS = 250;
const DRAGGED_SCALE = 1.08;
const TIMING = { duration: durations.short };

interface PhotoDrag {
  gesture: PanGesture;
  dragStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** After a long press the tile follows the finger. `onDrop` receives the distance in points. */
export function usePhotoDrag(onDrop: (offsetX: number, offsetY: number) => void): PhotoDrag {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      scale.set(withTiming(DRAGGED_SCALE, TIMING));
      scheduleOnRN(playHaptic, 'impact');
    })
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onDrop, translationX, translationY);
      offsetX.set(withTiming(0, TIMING));
      offsetY.set(withTiming(0, TIMING));
      scale.set(withTiming(1, TIMING));
    });

  const dragStyle = useAnimatedStyle<ViewStyle>(() => ({
    zIndex: scale.get() > 1 ? 1 : 0,
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture, dragStyle };
}
