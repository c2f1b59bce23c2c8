import { type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/palettes';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { LabelBacking } from './LabelBacking';
import { SheetContext } from './sheet/SheetContext';

interface SectionHeadingProps {
  label: string;
  /** Secondary text at the end of the line. */
  detail?: string;
  detailColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({
  label,
  detail,
  detailColor = 'textTertiary',
  style,
}: SectionHeadingProps): ReactNode {
  const isLargeText = useIsLargeText();
  const Backing = use(SheetContext) ? View : LabelBacking;
  return (
    <View style={[styles.row, isLargeText && styles.wrapped, style]}>
      <Backing style={styles.label}>
        <AppText role="heading" variant="label" color="accent">
          {label}
        </AppText>
      </Backing>
      {detail ? (
        <Backing style={{ maxWidth: isLargeText ? '100%' : '55%' }}>
          <AppText variant="caption" color={detailColor} align={isLargeText ? 'left' : 'right'}>
            {detail}
          </AppText>
        </Backing>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    marginBottom: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap' },
  label: { flexShrink: 1 },
});
