import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { navigateBack } from '@/hooks/navigateBack';
import { playHaptic } from '@/hooks/playHaptic';
import { type ProjectInput, projectInputSchema } from '@/models/project';

import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';

interface ProjectForm {
  form: UseFormReturn<ProjectInput>;
  discardGuard: DiscardGuard;
  closeAfterSave: () => void;
}

export function useProjectForm(defaultValues: ProjectInput): ProjectForm {
  const form = useForm({ resolver: zodResolver(projectInputSchema), defaultValues });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  return {
    form,
    discardGuard,
    closeAfterSave: () => {
      playHaptic('success');
      discardGuard.disableGuard();
      navigateBack();
    },
  };
}
