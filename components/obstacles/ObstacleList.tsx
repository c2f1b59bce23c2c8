import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';

import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { ObstacleOverview } from '@/models/obstacle';
import type { Obstacle } from '@/models/records';

import { OpenObstacleCard } from './OpenObstacleCard';
import { ResolvedObstacleRow } from './ResolvedObstacleRow';

interface ObstacleListProps {
  /** Grouped by state. */
  obstacles: ObstacleOverview[];
  onPressObstacle: (obstacleId: string) => void;
}

export function ObstacleList({ obstacles, onPressObstacle }: ObstacleListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const countObstacles = (state: Obstacle['state']): number =>
    obstacles.filter((obstacle) => obstacle.state === state).length;

  return (
    <ScreenList
      data={obstacles}
      keyExtractor={({ id }) => id}
      getItemType={({ state }) => state}
      // The viewport must not follow an obstacle that moves to the other section.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<View style={styles.footer} />}
      renderItem={({ item: obstacle, index }) => {
        const { id, state } = obstacle;
        const isFirst = obstacles[index - 1]?.state !== state;
        return (
          <>
            {isFirst && (
              <SectionHeading
                label={t(`obstacles.sections.${state}`)}
                detail={formatNumber(countObstacles(state))}
                style={styles.sectionHeading}
              />
            )}
            {state === 'open' ? (
              <OpenObstacleCard obstacle={obstacle} onPress={() => onPressObstacle(id)} />
            ) : (
              <ResolvedObstacleRow
                obstacle={obstacle}
                isFirst={isFirst}
                isLast={index === obstacles.length - 1}
                onPress={() => onPressObstacle(id)}
              />
            )}
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeading: { marginTop: spacing.lg },
  // With large text, the read-only bar is taller than the action bar that the list clears.
  footer: { height: spacing.xxxl },
});
