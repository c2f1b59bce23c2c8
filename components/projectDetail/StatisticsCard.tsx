import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useBarWidth } from '@/hooks/useBarWidth';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ProjectOverview } from '@/models/project';

/** In a narrower pane, five-digit counts fit one line only in the compact variants. */
const MIN_REGULAR_WIDTH = 360;
const COMPACT_VARIANTS = { countVariant: 'heading', unitVariant: 'captionSmall' } as const;

export function StatisticsCard({ project }: { project: ProjectOverview }): ReactNode {
  const styles = useStyles();
  const variants = useBarWidth() < MIN_REGULAR_WIDTH ? COMPACT_VARIANTS : undefined;
  const sharedProps = { ...variants, style: styles.statistic };
  // Large statistics wrap, which would leave a divider at the end of a line.
  const divider = !useIsLargeText() && <View style={styles.divider} />;

  return (
    <Card style={styles.card}>
      <Statistic count={project.entryCount} unit="entry" {...sharedProps} />
      {divider}
      <Statistic count={project.photoCount} unit="photo" {...sharedProps} />
      {divider}
      <Statistic count={project.activeDayCount} unit="activeDay" {...sharedProps} />
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 6,
    borderRadius: radii.container,
  },
  statistic: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2 },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: palette.border },
}));
