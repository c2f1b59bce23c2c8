import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenList } from '@/components/ui/ScreenList';
import { spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { ProjectOverview } from '@/models/project';

import { calculateColumnCount, GRID_GAP } from './gridLayout';
import { ProjectCard } from './ProjectCard';

const MAX_GRID_WIDTH = 1100;
/** At the default text size. */
const MIN_REGULAR_CELL_WIDTH = 172;
const CELL_PADDING = GRID_GAP / 2;

export function ProjectGrid({ projects }: { projects: ProjectOverview[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { paddingHorizontal } = useContentPadding(MAX_GRID_WIDTH);
  const gridWidth = width - 2 * paddingHorizontal;
  const columnCount = calculateColumnCount(gridWidth, fontScale);
  const isNarrow = gridWidth / columnCount < MIN_REGULAR_CELL_WIDTH * fontScale;

  return (
    <ScreenList
      data={projects}
      numColumns={columnCount}
      keyExtractor={(project) => project.id}
      // Otherwise a project that moves to the front is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: spacing.lg - CELL_PADDING,
        paddingHorizontal: paddingHorizontal - CELL_PADDING,
      }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProjectCard project={item} isFullWidth={columnCount === 1} isNarrow={isNarrow} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, padding: CELL_PADDING } });
