import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { sceneStills } from '@/constants/sceneStills';
import { useTheme } from '@/hooks/theme/useTheme';

/** The cover of a project with no photo. A grid shows many, so it is an image and not a canvas. */
export function SceneCover({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { themeId, palette } = useTheme();
  return (
    <View aria-hidden style={[styles.cover, style]}>
      <LinearGradient colors={palette.widgetGradient} style={StyleSheet.absoluteFill} />
      {themeId !== 'classic' && (
        <Image source={sceneStills[themeId].landscape} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });
