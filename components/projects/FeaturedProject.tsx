import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/theme';
import type { ProjectOverview } from '@/models/project';

import { FeaturedCard } from './FeaturedCard';
import { LatestEntries } from './LatestEntries';
import { WaysToBegin } from './WaysToBegin';

/** The Projects screen of a journal that has exactly one project. */
export function FeaturedProject({ project }: { project: ProjectOverview }): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <FeaturedCard project={project} />
      {project.entryCount > 0 ? (
        <LatestEntries projectId={project.id} />
      ) : (
        <WaysToBegin projectId={project.id} />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, paddingTop: spacing.lg } });
