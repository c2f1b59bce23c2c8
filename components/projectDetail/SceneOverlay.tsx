import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

const OVERLAY_ALPHA = 0.24;

/** Darkens an animated scene, so that the timeline's thin connector stays visible over it. */
export function SceneOverlay(): ReactNode {
  const { palette, isAnimated } = useTheme();
  if (!isAnimated) return null;
  const backgroundColor = applyAlpha(palette.background, OVERLAY_ALPHA);
  return <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
}
