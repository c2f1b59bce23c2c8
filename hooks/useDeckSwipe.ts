import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { calculateSwipeStep } from '@/models/deck';

const SPRING = { damping: 22, stiffness: 220, mass: 1 };
const ACTIVATION_DISTANCE = 10;
/** The strip at the screen's edge that is left to the iOS back gesture. */
const BACK_GESTURE_WIDTH = 20;
const OVERSCROLL_RATIO = 0.25;

interface DeckSwipeOptions {
  index: number;
  cardCount: number;
  /** The distance between the leading edges of adjacent cards. */
  stride: number;
  onChangeIndex: (index: number) => void;
}

interface DeckSwipe {
  gesture: PanGesture;
  /** The fractional index of the card in front. */
  position: SharedValue<number>;
}

export function useDeckSwipe({
  index,
  cardCount,
  stride,
  onChangeIndex,
}: DeckSwipeOptions): DeckSwipe {
  const position = useSharedValue(index);
  // Ahead of `index` between a swipe and the next render, so that no fast swipe is lost.
  const targetIndex = useSharedValue(index);
  const startPosition = useSharedValue(index);

  useEffect(() => {
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    // Only nearby cards are mounted, so a seek animates over the last card only.
    position.set(clamp(position.get(), index - 1, index + 1));
    position.set(withSpring(index, SPRING));
  }, [index, position, targetIndex]);

  const gesture = Gesture.Pan()
    .withTestId('deckSwipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .onStart(() => {
      startPosition.set(position.get());
    })
    .onUpdate(({ translationX }) => {
      const dragPosition = startPosition.get() - translationX / stride;
      const boundedPosition = clamp(dragPosition, 0, cardCount - 1);
      position.set(boundedPosition + (dragPosition - boundedPosition) * OVERSCROLL_RATIO);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = isCompleted ? calculateSwipeStep(translationX / stride, velocityX / stride) : 0;
      const nextIndex = clamp(targetIndex.get() + step, 0, cardCount - 1);
      if (nextIndex !== targetIndex.get()) scheduleOnRN(onChangeIndex, nextIndex);
      targetIndex.set(nextIndex);
      position.set(withSpring(nextIndex, { ...SPRING, velocity: -velocityX / stride }));
    });

  return { gesture, position };
}
