import { type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/palettes';
import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { LabelBacking } from './LabelBacking';
import { SheetContext } from './sheet/SheetContext';

interface SectionLabelProps {
  label: string;
  /** Secondary text at the end of the line. */
  detail?: string;
  detailColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({
  label,
  detail,
  detailColor = 'textTertiary',
  style,
}: SectionLabelProps): ReactNode {
  const Backing = use(SheetContext) ? View : LabelBacking;
  return (
    <View style={[styles.row, style]}>
      <Backing style={styles.label}>
        <AppText role="heading" variant="label" color="accent">
          {label}
        </AppText>
      </Backing>
      {detail ? (
        <Backing style={styles.detail}>
          <AppText variant="caption" color={detailColor} align="right">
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
  label: { flexShrink: 1 },
  detail: { maxWidth: '55%' },
});
