import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import { spacing } from '@/constants/theme';
import { useBarWidth } from '@/hooks/useBarWidth';
import { useProGate } from '@/hooks/useProGate';
import type { ProjectOverview } from '@/models/project';
import { paths } from '@/utils/routes';

import { FeaturedProject } from './FeaturedProject';
import { ProjectGrid } from './ProjectGrid';
import { ProjectsEmptyState } from './ProjectsEmptyState';

/** The window width that fits both buttons with their icons, at the default text size. */
const MIN_WIDTH_FOR_ICONS = 350;

export function ProjectsOverview({ projects }: { projects: ProjectOverview[] }): ReactNode {
  const { t } = useTranslation();
  const hasIcons = useBarWidth() >= MIN_WIDTH_FOR_ICONS;
  const { isLocked, runOrUpgrade } = useProGate({
    type: 'addProject',
    projectCount: projects.length,
  });
  const [firstProject] = projects;
  if (!firstProject) return <ProjectsEmptyState />;

  return (
    <>
      {projects.length === 1 ? (
        <FeaturedProject project={firstProject} />
      ) : (
        <ProjectGrid projects={projects} />
      )}
      <ActionBar layout="group">
        <Button
          variant="plainText"
          label={t('projects.newProject')}
          icon={hasIcons ? 'add' : undefined}
          isLocked={isLocked}
          onPress={() => runOrUpgrade(() => router.push(paths.newProject))}
          style={styles.button}
        />
        <NewEntryButton
          icon={hasIcons ? 'create-outline' : undefined}
          isFloating={false}
          style={styles.button}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, paddingHorizontal: spacing.lg } });
