import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { navigateBack } from '@/hooks/navigateBack';
import { playHaptic } from '@/hooks/playHaptic';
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
  const mutation = useMutation({ mutationFn: writeProject });
  // A ref, because a second tap can arrive before the render that disables Save.
  const isSavingRef = useRef(false);

  function saveAndClose(input: ProjectInput): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    mutation.mutate(input, {
      onSuccess: () => {
        playHaptic('success');
        discardGuard.disableGuard();
        navigateBack();
      },
      onError: () => {
        isSavingRef.current = false;
      },
    });
  }

  return { form, discardGuard, isSaving: mutation.isPending || mutation.isSuccess, saveAndClose };
}
