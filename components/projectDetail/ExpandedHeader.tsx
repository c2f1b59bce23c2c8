import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { SummaryTile } from '@/components/summaries/SummaryTile';
import { sizes, spacing } from '@/constants/theme';
import type { SummaryControl } from '@/hooks/summaries/useSummaryControl';
import { type CollapsingHeader, EXPANDED_FADE_RANGE } from '@/hooks/useCollapsingHeader';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ProjectOverview } from '@/models/project';

import { CoverBanner } from './CoverBanner';
import { StatisticsCard } from './StatisticsCard';

interface ExpandedHeaderProps {
  project: ProjectOverview;
  header: CollapsingHeader;
  summaryControl: SummaryControl;
}

/** The cover and statistics. They are list content, so a drag that starts on them scrolls. */
export function ExpandedHeader({
  project,
  header,
  summaryControl,
}: ExpandedHeaderProps): ReactNode {
  const { expansion, isCollapsed, collapsedHeight, setExpandedHeight } = header;
  const { paddingHorizontal } = useContentPadding();
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), EXPANDED_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <Animated.View
      aria-hidden={isCollapsed}
      onLayout={({ nativeEvent }) => setExpandedHeight(nativeEvent.layout.height)}
      style={[styles.header, { marginHorizontal: -paddingHorizontal }, fadeStyle]}
    >
      <CoverBanner project={project} barHeight={collapsedHeight} />
      <View style={[styles.statistics, { flexDirection, paddingHorizontal }]}>
        <StatisticsCard project={project} />
        <SummaryTile control={summaryControl} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for the tab bar, which overlays the list.
  header: { marginBottom: sizes.touchTarget + spacing.sm },
  statistics: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
