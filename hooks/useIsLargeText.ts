import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

/** Returns whether the device's text size is too large for two texts to share a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
