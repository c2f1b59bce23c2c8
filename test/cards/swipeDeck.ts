import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '@/test/support/renderApp';

export async function swipeDeck(direction) {
  const translationX = direction === 'left' ? -200 : 200;
  fireGestureHandler(getByGestureTestId('deckSwipe'), [
    { translationX: 0 },
    { translationX, velocityX: 0 },
  ]);
  await advanceTime(500);
}
