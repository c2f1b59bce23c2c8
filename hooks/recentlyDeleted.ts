import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { DeletedItem } from '@/models/recentlyDeleted';
import { listRecentlyDeleted } from '@/services/deletion/listRecentlyDeleted';
import { purgeDeletedItems } from '@/services/deletion/purgeDeletedItems';
import { restoreEntry } from '@/services/journal/entries';
import { restoreProject } from '@/services/journal/projects';
import { getEntryPath, getProjectPath } from '@/utils/routes';

import { playHaptic } from './playHaptic';
import { showToast } from './toastStore';
import { useFormatter } from './useFormatter';
import { useRecordQuery } from './useRecordQuery';
import { useServices } from './useServices';

export function useRecentlyDeleted(): UseQueryResult<DeletedItem[]> {
  return useRecordQuery(['recentlyDeleted'], listRecentlyDeleted, { refetchOnMount: 'always' });
}

export function useDeletedItemText(item: DeletedItem): { name: string; facts: string[] } {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const photoCount = t('common.photoCount', { count: item.photoCount });
  if (item.type === 'project') {
    const entryCount = t('common.entryCount', { count: item.entryCount });
    return { name: item.name, facts: [t('recentlyDeleted.project'), entryCount, photoCount] };
  }
  return {
    name: item.title || item.preview || photoCount,
    facts: [item.projectName, formatRelativeDate(item.localDate, 'short')],
  };
}

export function useRestoreItem(): UseMutationResult<void, Error, DeletedItem> {
  const { t } = useTranslation();
  const { database, settingsStore } = useServices();
  return useMutation({
    mutationFn: ({ type, id }) =>
      type === 'project'
        ? restoreProject(database, settingsStore.getSettings(), id)
        : restoreEntry(database, id),
    onSuccess: (_result, { type, id }) => {
      const path = type === 'project' ? getProjectPath(id) : getEntryPath(id);
      playHaptic('success');
      showToast({
        message: t(`recentlyDeleted.restored.${type}`),
        action: { label: t('recentlyDeleted.open'), onPress: () => router.push(path) },
      });
    },
  });
}

export function usePurgeItem(): UseMutationResult<void, Error, DeletedItem> {
  const services = useServices();
  return useMutation({ mutationFn: (item) => purgeDeletedItems(services, [item]) });
}
