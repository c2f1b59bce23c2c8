import { useMutation } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { playHaptic } from '@/hooks/playHaptic';
import type { TaskControl } from '@/services/archive/taskControl';

export interface TaskProgress {
  /** From 0 to 1. */
  progress: number;
  /** True from `cancel` until the task has stopped and cleaned up. */
  isCancelling: boolean;
  cancel: () => void;
}

export interface CancellableTask<Input, Result> extends TaskProgress {
  isRunning: boolean;
  result: Result | null;
  error: Error | null;
  start: (input: Input) => void;
  reset: () => void;
}

/** A mutation with progress. When cancelled or unmounted, it ends with no result and no error. */
export function useCancellableTask<Input, Result>(
  execute: (input: Input, control: TaskControl) => Promise<Result>,
): CancellableTask<Input, Result> {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn: async ({ input, signal }: { input: Input; signal: AbortSignal }) => {
      // Rounding limits a task to 100 renders.
      const reportProgress = (value: number): void => setProgress(round(value, 2));
      try {
        return await execute(input, { signal, reportProgress });
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      } finally {
        controllerRef.current = null;
      }
    },
    onError: () => playHaptic('error'),
    meta: { hasInlineError: true },
    // An input or a result can hold a whole journal.
    gcTime: 0,
  });

  return {
    progress,
    isCancelling,
    isRunning: mutation.isPending,
    result: mutation.data ?? null,
    error: mutation.error,
    start: (input) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setProgress(0);
      setIsCancelling(false);
      mutation.mutate({ input, signal: controllerRef.current.signal });
    },
    cancel: () => {
      setIsCancelling(true);
      controllerRef.current?.abort();
    },
    reset: mutation.reset,
  };
}
