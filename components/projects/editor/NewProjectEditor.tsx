import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjects } from '@/hooks/journalQueries';
import { useNewProjectForm } from '@/hooks/projects/useNewProjectForm';
import { useProGate } from '@/hooks/useProGate';

import { ProjectEditorLayout } from './ProjectEditorLayout';
import { ProjectFields } from './ProjectFields';

export function NewProjectEditor(): ReactNode {
  const { t } = useTranslation();
  const { form, discardGuard, isSaving, saveAndClose } = useNewProjectForm();
  // A deep link reaches this screen without passing the gate of the "New project" button.
  const projectCount = useProjects().data?.length ?? 0;
  const { runOrUpgrade } = useProGate({ type: 'addProject', projectCount });

  return (
    <ProjectEditorLayout
      title={t('projects.newProject')}
      discardGuard={discardGuard}
      isSaving={isSaving}
      onSave={form.handleSubmit((input) => runOrUpgrade(() => saveAndClose(input)))}
    >
      <ProjectFields form={form} shouldFocusName />
    </ProjectEditorLayout>
  );
}
