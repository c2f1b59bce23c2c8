import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { reportImportResult } from '@/hooks/editor/reportImportResult';
import { useServices } from '@/hooks/useServices';
import { recoverDrafts } from '@/services/editor/recoverDrafts';
import { getDraftPath, getNewEntryPath } from '@/utils/routes';

export const DRAFT_RECOVERY_KEY = ['draftRecovery'];

/** Mounted once at the root. Reopens the draft that Android terminated behind a photo picker. */
export function DraftRecovery(): null {
  const services = useServices();
  const pathname = usePathname();
  const { mutate: startRecovery } = useMutation({
    mutationKey: DRAFT_RECOVERY_KEY,
    mutationFn: () => recoverDrafts(services),
    onSuccess: (recoveredDraft) => {
      if (!recoveredDraft) return;
      const draftPath = getDraftPath(recoveredDraft.draftId);
      // Android restarts the app with its original deep link, which may open an empty editor.
      if (pathname === getNewEntryPath()) router.replace(draftPath);
      else router.push(draftPath);
      reportImportResult(recoveredDraft.importResult);
    },
  });

  useEffect(() => startRecovery(), [startRecovery]);
  return null;
}
