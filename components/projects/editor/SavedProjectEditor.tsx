import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateProject } from '@/hooks/projects/projectMutations';
import { useProjectForm } from '@/hooks/projects/useProjectForm';
import { getProjectChanges, type ProjectOverview, toProjectInput } from '@/models/project';
import { paths } from '@/utils/routes';

import { CoverField } from './CoverField';
import { DeleteProjectButton } from './DeleteProjectButton';
import { ProjectEditorLayout } from './ProjectEditorLayout';
import { ProjectFields } from './ProjectFields';

export function SavedProjectEditor({ project }: { project: ProjectOverview }): ReactNode {
  const { t } = useTranslation();
  // Fixed on mount, so that a field that syncs in during editing does not count as a change.
  const [initialInput] = useState(() => toProjectInput(project));
  const { form, discardGuard, closeAfterSave } = useProjectForm(initialInput);
  const update = useUpdateProject(project.id);

  const saveProject = form.handleSubmit((input) =>
    update.mutate(getProjectChanges(initialInput, input), { onSuccess: closeAfterSave }),
  );

  function closeAfterDeletion(): void {
    discardGuard.disableGuard();
    router.dismissTo(paths.projects);
  }

  return (
    <ProjectEditorLayout
      title={t('projects.editor.editTitle')}
      discardGuard={discardGuard}
      isSaving={update.isPending || update.isSuccess}
      onSave={saveProject}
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
