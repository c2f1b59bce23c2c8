import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

export function useBarFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
}
