import { createContext, use } from 'react';
import {
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
} from 'react-native-reanimated';

export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

/** Returns the screen's scroll offset, which drives the background's parallax. */
export function useScrollOffset(): SharedValue<number> {
  const scrollOffset = use(ScrollOffsetContext);
  if (!scrollOffset) throw new Error('useScrollOffset requires an enclosing Screen');
  return scrollOffset;
}

/** Returns an `onScroll` handler that updates the screen's scroll offset on the UI thread. */
export function useScreenScrollHandler(): ScrollHandlerProcessed {
  const scrollOffset = useScrollOffset();
  return useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
}
