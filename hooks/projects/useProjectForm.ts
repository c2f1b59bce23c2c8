import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { navigateBack } from '@/hooks/navigateBack';
import { playHaptic } from '@/hooks/playHaptic';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { type ProjectInput, projectInputSchema } from '@/models/project';

import { type DiscardGuard, useDiscardGuard } from './useDiscardGuard';

export interface ProjectForm {
  form: UseFormReturn<ProjectInput>;
  discardGuard: DiscardGuard;
  isSaving: boolean;
  /** After a failure, the screen stays open with its input. */
  saveAndClose: (input: ProjectInput) => void;
}

export function useProjectForm(
  defaultValues: ProjectInput,
  writeProject: (input: ProjectInput) => Promise<unknown>,
): ProjectForm {
  const form = useForm({ resolver: zodResolver(projectInputSchema), defaultValues });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const mutation = useExclusiveMutation({ mutationFn: writeProject });

  function saveAndClose(input: ProjectInput): void {
    mutation.mutate(input, {
      onSuccess: () => {
        playHaptic('success');
        discardGuard.disableGuard();
        navigateBack();
      },
    });
  }

  return { form, discardGuard, isSaving: mutation.isPending || mutation.isSuccess, saveAndClose };
}
