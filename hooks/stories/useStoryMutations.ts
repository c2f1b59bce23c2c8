import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/hooks/playHaptic';
import { showToast, showUndoToast } from '@/hooks/toastStore';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import type { Story } from '@/models/records';
import type { StoryInput, StoryTag } from '@/models/story';
import {
  createStory,
  deleteStory,
  mergeStories,
  restoreStory,
  updateStory,
} from '@/services/journal/stories';

/** Updates the story with `storyId`, or creates one in the project when `storyId` is omitted. */
export function useSaveStory(
  projectId: string,
  storyId?: string,
): UseMutationResult<Story, Error, StoryInput> {
  const { database } = useServices();
  return useExclusiveMutation({
    mutationFn: (input) =>
      storyId ? updateStory(database, storyId, input) : createStory(database, projectId, input),
    onSuccess: () => playHaptic('success'),
  });
}

export function useDeleteStory(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { database } = useServices();
  return useExclusiveMutation({
    mutationFn: (storyId) => deleteStory(database, storyId),
    onSuccess: (_result, storyId) => {
      showUndoToast(t('stories.delete.done'), () => restoreStory(database, storyId));
      onDeleted();
    },
  });
}

export function useMergeStories(
  onMerged: () => void,
): UseMutationResult<void, Error, { source: StoryTag; target: StoryTag }> {
  const { t } = useTranslation();
  const { database } = useServices();
  return useExclusiveMutation({
    mutationFn: ({ source, target }) => mergeStories(database, source.id, target.id),
    onSuccess: (_result, { target }) => {
      playHaptic('success');
      showToast({ message: t('stories.merge.done', { targetName: target.name }) });
      onMerged();
    },
  });
}
