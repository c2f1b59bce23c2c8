import { useMutation } from '@tanstack/react-query';

import { loadFontCss } from '@/hooks/editor/editorCss';
import { playHaptic } from '@/hooks/playHaptic';
import { showErrorToast } from '@/hooks/toastStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ArchiveFile } from '@/services/archive/archiveService';
import { type ExportedArchive, exportJournal } from '@/services/archive/exportJournal';

import { type CancellableTask, useCancellableTask } from './useCancellableTask';

interface ExportFlow {
  task: CancellableTask<void, ExportedArchive>;
  isSharing: boolean;
  shareFile: (file: ArchiveFile) => void;
  closeSheet: () => void;
}

export function useExport(): ExportFlow {
  const services = useServices();
  const formatter = useFormatter();
  const sharing = useMutation({ mutationFn: services.archiveService.shareFile });
  const task = useCancellableTask<void, ExportedArchive>(async (_input, control) => {
    const fontCss = await loadFontCss(services.assetReader);
    const archive = await exportJournal(services, { formatter, fontCss }, control);
    playHaptic('success');
    return archive;
  });

  function closeSheet(): void {
    if (task.isRunning) return;
    // Another app may still be reading a shared file, so that one stays until the next launch.
    if (sharing.isIdle) task.result?.deleteFiles().catch(showErrorToast);
    sharing.reset();
    task.reset();
  }

  return { task, isSharing: sharing.isPending, shareFile: sharing.mutate, closeSheet };
}
