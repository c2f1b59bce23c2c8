import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/palettes';
import { type TextVariant, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import type { WritingDirection } from '@/models/writingDirection';
import { getMaxFontScale } from '@/utils/getMaxFontScale';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  /** Also aligns the text, instead of `align`. */
  direction?: WritingDirection;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  direction,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: palette[color], textAlign: align },
        direction && styles[direction],
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
