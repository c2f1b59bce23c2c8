import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { playHaptic } from '@/hooks/playHaptic';
import { showErrorToast } from '@/hooks/toastStore';
import { useServices } from '@/hooks/useServices';
import type { ArchiveFile } from '@/services/archive/archiveService';
import { openArchive, type OpenedArchive } from '@/services/archive/openArchive';
import { restoreArchive, type RestoreResult } from '@/services/archive/restoreArchive';

import { type CancellableTask, useCancellableTask } from './useCancellableTask';

interface RestoreFlow {
  openTask: CancellableTask<ArchiveFile, OpenedArchive>;
  restoreTask: CancellableTask<OpenedArchive, RestoreResult>;
  pickFile: () => void;
  closeSheet: () => void;
}

export function useRestore(): RestoreFlow {
  const services = useServices();
  const openTask = useCancellableTask((file: ArchiveFile, control) =>
    openArchive(services.archiveService, file, control),
  );
  const restoreTask = useCancellableTask(async (archive: OpenedArchive, control) => {
    const result = await restoreArchive(services, archive, control);
    playHaptic('success');
    return result;
  });
  const picking = useMutation({
    mutationFn: () => services.archiveService.pickFile(),
    onSuccess: (file) => {
      if (file) openTask.start(file);
    },
  });

  const reader = openTask.result?.reader;
  useEffect(() => () => void reader?.deleteFiles().catch(showErrorToast), [reader]);

  return {
    openTask,
    restoreTask,
    pickFile: () => {
      if (!picking.isPending) picking.mutate();
    },
    closeSheet: () => {
      if (openTask.isRunning || restoreTask.isRunning) return;
      openTask.reset();
      restoreTask.reset();
    },
  };
}
