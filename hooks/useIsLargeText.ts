import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

/** The narrowest window in which two texts share a row, at the default text size. */
const MIN_ROW_WIDTH = 310;

/** Returns whether the device's text size is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > MAX_BAR_FONT_SCALE || width < MIN_ROW_WIDTH * fontScale;
}
