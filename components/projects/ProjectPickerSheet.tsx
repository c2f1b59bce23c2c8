import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { SheetRowGroup } from '@/components/ui/sheet/SheetRowGroup';
import { useProjects } from '@/hooks/journalQueries';

import { ProjectThumbnail } from './ProjectThumbnail';

interface ProjectChoicesProps {
  selectedProjectId: string | undefined;
  onSelectProject: (projectId: string) => void;
  /** Adds an "All projects" choice, which is checked while no project is selected. */
  onSelectAll?: () => void;
}

function ProjectChoices({
  selectedProjectId,
  onSelectProject,
  onSelectAll,
}: ProjectChoicesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryContent query={useProjects()}>
      {(projects) => (
        <SheetRowGroup>
          {onSelectAll && (
            <ChoiceRow
              role="radio"
              icon="albums-outline"
              title={t('common.allProjects')}
              value={t('common.entryCount', {
                count: sumBy(projects, (project) => project.entryCount),
              })}
              isChecked={selectedProjectId === undefined}
              onPress={onSelectAll}
            />
          )}
          {projects.map((project) => (
            <ChoiceRow
              key={project.id}
              role="radio"
              leading={<ProjectThumbnail project={project} size={40} />}
              title={project.name}
              value={t('common.entryCount', { count: project.entryCount })}
              isChecked={project.id === selectedProjectId}
              onPress={() => onSelectProject(project.id)}
            />
          ))}
        </SheetRowGroup>
      )}
    </QueryContent>
  );
}

interface ProjectPickerSheetProps extends ProjectChoicesProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

export function ProjectPickerSheet({
  isOpen,
  title,
  onClose,
  ...choicesProps
}: ProjectPickerSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={title} />
      <ProjectChoices {...choicesProps} />
    </Sheet>
  );
}
