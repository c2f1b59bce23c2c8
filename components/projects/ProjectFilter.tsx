import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useProjects } from '@/hooks/journalQueries';

import { ProjectPickerSheet } from './ProjectPickerSheet';

interface ProjectFilterProps {
  /** Undefined selects all projects. */
  projectId: string | undefined;
  onChange: (projectId: string | undefined) => void;
}

/** A chip that names the selected project and opens the project picker. */
export function ProjectFilter({ projectId, onChange }: ProjectFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const label = project?.name ?? t('common.allProjects');

  function selectProject(selectedProjectId: string | undefined): void {
    setIsPickerOpen(false);
    onChange(selectedProjectId);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityHint={t('projects.filter.hint')}
        isSelected={project !== undefined}
        trailing={
          <Icon name="chevron-down" size={14} color={project ? 'accent' : 'textTertiary'} />
        }
        onPress={() => setIsPickerOpen(true)}
        style={styles.chip}
      />
      <ProjectPickerSheet
        isOpen={isPickerOpen}
        title={t('projects.filter.title')}
        selectedProjectId={projectId}
        onSelectProject={selectProject}
        onSelectAll={() => selectProject(undefined)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
