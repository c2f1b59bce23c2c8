import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_OVERLAY_HEIGHT } from '@/constants/palettes';
import { applyAlpha } from '@/utils/color';

const FADE_HEIGHT = 72;

/** Dims a scene behind the status bar, the header and the tabs, whose text has no card. */
export function HeaderOverlay({ color }: { color: string }): ReactNode {
  const headerBottom = useSafeAreaInsets().top + HEADER_OVERLAY_HEIGHT;
  const height = headerBottom + FADE_HEIGHT;
  return (
    <LinearGradient
      colors={[color, applyAlpha(color, 0)]}
      locations={[headerBottom / height, 1]}
      style={{ height }}
    />
  );
}
