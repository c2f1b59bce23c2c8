import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

import { usePaneWidth } from './usePaneWidth';

/** Returns the pane's width divided by the font scale of bars, so larger text makes it narrower. */
export function useBarWidth(): number {
  const { fontScale } = useWindowDimensions();
  return usePaneWidth() / Math.min(fontScale, MAX_BAR_FONT_SCALE);
}
