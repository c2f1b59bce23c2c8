import { type NativeStackNavigationProp, useNavigation } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { createContext, use, useCallback, useEffect } from 'react';
import {
  type FrameInfo,
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import { useDeviceState } from '@/hooks/useDeviceState';
import { useScrollOffset } from '@/hooks/useScreenScroll';
import { getNextFrame, type SceneFrame, STILL_FRAME } from '@/models/sceneClock';

import { useScreenDepth } from './useScreenDepth';

/** The latest frame of the one clock that every scene follows. */
export const SceneClockContext = createContext<SharedValue<SceneFrame> | null>(null);

function useSceneClock(): SharedValue<SceneFrame> {
  const clock = use(SceneClockContext);
  if (!clock) throw new Error('useSceneFrame requires an enclosing ThemeProvider');
  return clock;
}

/** Returns the frame of one canvas. Every change redraws it, so a stopped scene makes none. */
export function useSceneFrame(): SharedValue<SceneFrame> {
  const clock = useSceneClock();
  const scrollOffset = useScrollOffset();
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const isFocused = useScreenDepth() === 0;
  const isForeground = useDeviceState((state) => state.isForeground);
  const isStill = useDeviceState((state) => state.isReducedMotion || state.isLowPower);
  const isRunning = isFocused && isForeground && !isStill;
  const frame = useSharedValue(() => (isStill ? STILL_FRAME : clock.get()));

  const followClock = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      // With several canvases on a screen, the first callback of a refresh advances the clock.
      const nextFrame = getNextFrame(clock.get(), timestamp, scrollOffset.get());
      if (nextFrame) clock.set(nextFrame);
      if (frame.get().timestampMs !== clock.get().timestampMs) frame.set(clock.get());
    },
    [clock, frame, scrollOffset],
  );
  const frameCallback = useFrameCallback(followClock, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
  }, [frameCallback, isRunning]);

  useEffect(() => {
    if (isStill && isForeground) frame.set(STILL_FRAME);
  }, [frame, isForeground, isStill]);

  useEffect(() => {
    if (isFocused || isStill) return undefined;
    // A back swipe reveals the screen before it has focus, and its last frame is out of date.
    return navigation.addListener('transitionStart', ({ data }) => {
      if (!data.closing) frame.set(clock.get());
    });
  }, [clock, frame, isFocused, isStill, navigation]);

  return frame;
}
