import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ProjectThumbnail } from '@/components/projects/ProjectThumbnail';
import { Chip } from '@/components/ui/Chip';
import { radii, spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { ProjectOverview } from '@/models/project';

interface ProjectChipsProps {
  projects: ProjectOverview[];
  /** Undefined selects all projects. */
  selectedProjectId: string | undefined;
  onChange: (projectId: string | undefined) => void;
}

export function ProjectChips({
  projects,
  selectedProjectId,
  onChange,
}: ProjectChipsProps): ReactNode {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentPadding();
  return (
    <FlatList
      horizontal
      data={projects}
      extraData={selectedProjectId}
      ListHeaderComponent={
        <Chip
          label={t('common.allProjects')}
          isSelected={selectedProjectId === undefined}
          onPress={() => onChange(undefined)}
        />
      }
      renderItem={({ item: project }) => (
        <Chip
          label={project.name}
          leading={<ProjectThumbnail project={project} size={24} borderRadius={radii.round} />}
          isSelected={project.id === selectedProjectId}
          onPress={() => onChange(project.id)}
          style={styles.projectChip}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingHorizontal }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
  projectChip: { paddingLeft: 5 },
});
