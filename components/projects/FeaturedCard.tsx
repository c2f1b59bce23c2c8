import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityChart } from '@/components/timeline/ActivityChart';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { InlineStatistic } from '@/components/ui/InlineStatistic';
import { spacing } from '@/constants/theme';
import { useActivityDays } from '@/hooks/journalQueries';
import { useProjectLabels } from '@/hooks/projects/useProjectLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { calculateDayNumber } from '@/models/localDate';
import type { ProjectOverview } from '@/models/project';
import { getProjectPath } from '@/utils/routes';

import { ProjectCover, WIDE_COVER_ASPECT_RATIO } from './ProjectCover';

export function FeaturedCard({ project }: { project: ProjectOverview }): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { accessibilityLabel, startLabel, lastEntryLabel } = useProjectLabels(project);
  const { data: activityDays = [] } = useActivityDays(project.id);
  const isLargeText = useIsLargeText();
  const dayNumber = calculateDayNumber(project.startDate, today);

  return (
    <Card aria-label={accessibilityLabel} onPress={() => router.push(getProjectPath(project.id))}>
      <ProjectCover project={project} variant="full" style={styles.cover} />
      <View style={styles.body}>
        <View style={!isLargeText && styles.titleRow}>
          <AppText variant="title" numberOfLines={3} style={!isLargeText && styles.name}>
            {project.name}
          </AppText>
          {dayNumber !== null && (
            <AppText variant="label" color="accent">
              {t('common.dayNumber', { count: dayNumber })}
            </AppText>
          )}
        </View>
        <View style={styles.row}>
          <InlineStatistic count={project.entryCount} unit="entry" />
          <InlineStatistic count={project.photoCount} unit="photo" />
          <InlineStatistic count={project.activeDayCount} unit="activeDay" />
        </View>
        {project.entryCount > 0 && (
          <View style={styles.chart}>
            <ActivityChart days={activityDays} startDate={project.startDate} />
          </View>
        )}
        <View style={[styles.row, styles.dates]}>
          <AppText variant="caption" color="textTertiary">
            {startLabel}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {lastEntryLabel}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: WIDE_COVER_ASPECT_RATIO },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  chart: { marginTop: 6 },
  dates: { justifyContent: 'space-between', marginTop: 2 },
});
