import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Statistic } from '@/components/ui/Statistic';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ProjectOverview } from '@/models/project';

export function StatisticsCard({ project }: { project: ProjectOverview }): ReactNode {
  const styles = useStyles();
  // Large statistics wrap, which would leave a divider at the end of a line.
  const divider = !useIsLargeText() && <View style={styles.divider} />;

  return (
    <Card style={styles.card}>
      <Statistic count={project.entryCount} unit="entry" style={styles.statistic} />
      {divider}
      <Statistic count={project.photoCount} unit="photo" style={styles.statistic} />
      {divider}
      <Statistic count={project.activeDayCount} unit="activeDay" style={styles.statistic} />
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
