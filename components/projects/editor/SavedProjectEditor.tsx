import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSavedProjectForm } from '@/hooks/projects/useSavedProjectForm';
import type { ProjectOverview } from '@/models/project';
import { paths } from '@/utils/routes';

import { CoverField } from './CoverField';
import { DeleteProjectButton } from './DeleteProjectButton';
import { ProjectEditorLayout } from './ProjectEditorLayout';
import { ProjectFields } from './ProjectFields';

export function SavedProjectEditor({ project }: { project: ProjectOverview }): ReactNode {
  const { t } = useTranslation();
  const { form, discardGuard, isSaving, saveAndClose } = useSavedProjectForm(project);

  function closeAfterDeletion(): void {
    discardGuard.disableGuard();
    router.dismissTo(paths.projects);
  }

  return (
    <ProjectEditorLayout
      title={t('projects.editor.editTitle')}
      discardGuard={discardGuard}
      isSaving={isSaving}
      onSave={form.handleSubmit(saveAndClose)}
    >
      {project.photoCount > 0 && (
        <Controller
          control={form.control}
          name="coverPhotoId"
          render={({ field }) => (
            <CoverField project={project} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <ProjectFields form={form} />
      <DeleteProjectButton project={project} onDeleted={closeAfterDeletion} />
    </ProjectEditorLayout>
  );
}
