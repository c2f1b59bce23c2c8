import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Statistic } from '@/components/ui/Statistic';
import { spacing } from '@/constants/theme';
import { useProjectLabels } from '@/hooks/projects/useProjectLabels';
import type { ProjectOverview } from '@/models/project';
import { getProjectPath } from '@/utils/routes';

import { ProjectCover, WIDE_COVER_ASPECT_RATIO } from './ProjectCover';

const STATISTIC_VARIANTS = { countVariant: 'heading', unitVariant: 'captionSmall' } as const;

interface ProjectCardProps {
  project: ProjectOverview;
  isFullWidth: boolean;
  /** Reduces the padding, so that the statistics stay on one line. */
  isNarrow: boolean;
}

export function ProjectCard({ project, isFullWidth, isNarrow }: ProjectCardProps): ReactNode {
  const { accessibilityLabel, lastEntryLabel } = useProjectLabels(project);
  return (
    <Card
      aria-label={accessibilityLabel}
      onPress={() => router.push(getProjectPath(project.id))}
      style={styles.card}
    >
      <ProjectCover project={project} style={isFullWidth ? styles.wideCover : styles.cover} />
      <View style={[styles.body, isNarrow && styles.narrowBody]}>
        <View style={styles.title}>
          <AppText variant="headingSmall" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {lastEntryLabel}
          </AppText>
        </View>
        <Divider />
        <View style={styles.statistics}>
          <Statistic count={project.entryCount} unit="entry" {...STATISTIC_VARIANTS} />
          <Statistic count={project.photoCount} unit="photo" {...STATISTIC_VARIANTS} />
          <Statistic count={project.activeDayCount} unit="activeDay" {...STATISTIC_VARIANTS} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 5 / 4 },
  wideCover: { width: '100%', aspectRatio: WIDE_COVER_ASPECT_RATIO },
  body: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.md, paddingVertical: 10 },
  narrowBody: { paddingHorizontal: spacing.sm },
  title: { flexGrow: 1, gap: 2, paddingBottom: 2 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
