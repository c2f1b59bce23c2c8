import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';

/** The cover of a project with no photo. */
export function SceneCover({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { palette } = useTheme();
  return <LinearGradient colors={palette.widgetGradient} style={style} />;
}
