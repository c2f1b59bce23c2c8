import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** Like the text of a real widget, it keeps its size and is truncated to fit. */
export function PreviewText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
