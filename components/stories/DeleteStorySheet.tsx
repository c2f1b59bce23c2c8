import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import { useDeleteStory } from '@/hooks/stories/useStoryMutations';
import type { StoryOverview } from '@/models/story';

interface DeleteStorySheetProps {
  story: StoryOverview;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteStorySheet({ story, onDeleted, onClose }: DeleteStorySheetProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteStory(onDeleted);
  return (
    <ConfirmSheet
      isOpen
      title={t('stories.delete.title', { name: story.name })}
      message={t('stories.delete.message', { count: story.entryCount })}
      confirmLabel={t('stories.delete.confirm')}
      confirmIcon="trash-outline"
      cancelLabel={t('stories.delete.cancel')}
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutate(story.id)}
      onClose={onClose}
    />
  );
}
