import { useCallback } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { VerticalPullOptions } from 'react-native-zoom-toolkit';

const CLOSE_DISTANCE = 140;
/** A release counts as the position that its velocity would reach after this time. */
const PROJECTION_SECONDS = 0.1;

interface PullToClose {
  /** 0 at rest, and 1 at the distance that closes. */
  pullProgress: SharedValue<number>;
  handleVerticalPull: (pull: VerticalPullOptions) => void;
}

export function usePullToClose(onClose: () => void): PullToClose {
  const pullProgress = useSharedValue(0);
  const isClosing = useSharedValue(false);

  const handleVerticalPull = useCallback(
    ({ translateY, velocityY, released }: VerticalPullOptions) => {
      'worklet';
      // The gallery reports `released` on every frame of its return animation.
      if (isClosing.get()) return;
      pullProgress.set(Math.min(1, Math.max(0, translateY / CLOSE_DISTANCE)));
      if (released && translateY + velocityY * PROJECTION_SECONDS > CLOSE_DISTANCE) {
        isClosing.set(true);
        scheduleOnRN(onClose);
      }
    },
    [isClosing, onClose, pullProgress],
  );

  return { pullProgress, handleVerticalPull };
}
