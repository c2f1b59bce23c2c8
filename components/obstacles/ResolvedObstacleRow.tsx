import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { useDurationFormatter } from '@/hooks/obstacles/useDurationFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Obstacle } from '@/models/records';

import { ObstacleIcon } from './ObstacleIcon';
import { ResolutionButton } from './ResolutionButton';

interface ResolvedObstacleRowProps {
  obstacle: Obstacle;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function ResolvedObstacleRow({
  obstacle,
  isFirst,
  isLast,
  onPress,
}: ResolvedObstacleRowProps): ReactNode {
  const formatDuration = useDurationFormatter();
  const isLargeText = useIsLargeText();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={!isLargeText && styles.segment}>
      <ListRow
        title={obstacle.title}
        subtitle={formatDuration(obstacle)}
        leading={<ObstacleIcon state="resolved" />}
        trailing={null}
        onPress={onPress}
        style={!isLargeText && styles.row}
      />
      <ResolutionButton obstacle={obstacle} variant="text" />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  row: { flex: 1, paddingRight: 0 },
});
