import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjects } from '@/hooks/journalQueries';
import { useCreateProject } from '@/hooks/projects/projectMutations';
import { useProjectForm } from '@/hooks/projects/useProjectForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useProGate } from '@/hooks/useProGate';

import { ProjectEditorLayout } from './ProjectEditorLayout';
import { ProjectFields } from './ProjectFields';

export function NewProjectEditor(): ReactNode {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { form, discardGuard, closeAfterSave } = useProjectForm({
    name: '',
    description: '',
    startDate: today,
    coverPhotoId: null,
  });
  const creation = useCreateProject();
  // A deep link reaches this screen without passing the gate of the "New project" button.
  const projectCount = useProjects().data?.length ?? 0;
  const { runOrUpgrade } = useProGate({ type: 'addProject', projectCount });

  const saveProject = form.handleSubmit((input) =>
    runOrUpgrade(() => creation.mutate(input, { onSuccess: closeAfterSave })),
  );

  return (
    <ProjectEditorLayout
      title={t('projects.newProject')}
      discardGuard={discardGuard}
      isSaving={creation.isPending || creation.isSuccess}
      onSave={saveProject}
    >
      <ProjectFields form={form} shouldFocusName />
    </ProjectEditorLayout>
  );
}
