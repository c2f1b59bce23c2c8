import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { playHaptic } from '@/hooks/playHaptic';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import {
  getObstacleInput,
  type ObstacleInput,
  obstacleInputSchema,
  type ObstacleOverview,
} from '@/models/obstacle';
import type { Obstacle } from '@/models/records';
import { createObstacle, updateObstacle } from '@/services/journal/obstacles';

interface ObstacleForm {
  control: Control<ObstacleInput>;
  isDirty: boolean;
  isSaving: boolean;
  /** After a failure, the form keeps its input. */
  submitForm: () => void;
}

/** Edits `baseObstacle`, or creates an obstacle in the project when it is undefined. */
export function useObstacleForm(
  projectId: string,
  baseObstacle: ObstacleOverview | undefined,
  onSaved: (obstacleId: string) => void,
): ObstacleForm {
  const { database, settingsStore } = useServices();
  const baseInput = getObstacleInput(baseObstacle);
  const form = useForm({ resolver: zodResolver(obstacleInputSchema), defaultValues: baseInput });

  function writeObstacle(input: ObstacleInput): Promise<Obstacle> {
    const tier = settingsStore.getSettings();
    return baseObstacle
      ? updateObstacle(database, tier, baseObstacle.id, input, baseInput)
      : createObstacle(database, tier, projectId, input);
  }
  const mutation = useExclusiveMutation({ mutationFn: writeObstacle });

  function saveInput(input: ObstacleInput): void {
    mutation.mutate(input, {
      onSuccess: ({ id }) => {
        playHaptic('success');
        onSaved(id);
      },
    });
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSaving: mutation.isPending,
    submitForm: () => void form.handleSubmit(saveInput, () => playHaptic('warning'))(),
  };
}
