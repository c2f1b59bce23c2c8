import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Statistic } from './Statistic';

/** A statistic whose unit follows its count on the same line. */
export function InlineStatistic(
  props: Pick<ComponentProps<typeof Statistic>, 'count' | 'unit'>,
): ReactNode {
  return (
    <Statistic
      countVariant="heading"
      unitVariant="bodySmall"
      unitColor="textSecondary"
      style={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'baseline', gap: 2 } });
