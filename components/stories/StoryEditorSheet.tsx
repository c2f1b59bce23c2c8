import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DiscardChangesSheet } from '@/components/ui/sheet/DiscardChangesSheet';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { useStories } from '@/hooks/journalQueries';
import { playHaptic } from '@/hooks/playHaptic';
import { useStoryForm } from '@/hooks/stories/useStoryForm';
import { useSaveStory } from '@/hooks/stories/useStoryMutations';
import {
  findStoryByName,
  type StoryInput,
  type StoryOverview,
  type StoryTag,
} from '@/models/story';

import { DeleteStorySheet } from './DeleteStorySheet';
import { MergeStoriesSheet } from './MergeStoriesSheet';
import { StoryFields } from './StoryFields';

type Confirmation = { type: 'discard' } | { type: 'delete' } | { type: 'merge'; target: StoryTag };

interface StoryEditorProps {
  projectId: string;
  /** Omit it to create a story. */
  story?: StoryOverview;
  onClose: () => void;
  /** Called after `onClose`. */
  onDeleted?: () => void;
  /** Called after `onClose`, with the story that remains. */
  onMerged?: (targetStoryId: string) => void;
}

/** Creates a story, or renames, recolors, merges or deletes one. */
export function StoryEditorSheet({
  isOpen,
  ...props
}: StoryEditorProps & { isOpen: boolean }): ReactNode {
  return isOpen ? <StoryEditor {...props} /> : null;
}

function StoryEditor({
  projectId,
  story,
  onClose,
  onDeleted,
  onMerged,
}: StoryEditorProps): ReactNode {
  const { t } = useTranslation();
  const { data: projectStories = [] } = useStories(projectId);
  const form = useStoryForm(projectStories, story);
  const { isDirty } = form.formState;
  const save = useSaveStory(projectId, story?.id);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeConfirmation = (): void => setConfirmation(null);

  function saveInput(input: StoryInput): void {
    const otherStories = projectStories.filter(({ id }) => id !== story?.id);
    const duplicate = findStoryByName(otherStories, input.name);
    // Sync can produce two stories with one name, and either may still be recolored.
    const isRecolorOnly = input.name === story?.name && input.color !== story.color;

    if (!duplicate || isRecolorOnly) {
      save.mutate(input, { onSuccess: () => onClose() });
    } else if (story) {
      setConfirmation({ type: 'merge', target: duplicate });
    } else {
      playHaptic('warning');
      form.setError('name', { message: t('errors.storyNameTaken') });
    }
  }

  function submitForm(): void {
    void form.handleSubmit(saveInput, () => playHaptic('warning'))();
  }

  return (
    <>
      <Sheet
        isOpen
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setConfirmation({ type: 'discard' }) : onClose}
      >
        <SheetHeader title={story ? t('stories.editStory') : t('stories.newStory')} />
        <SheetBody>
          <StoryFields
            control={form.control}
            label={t('stories.editor.name')}
            autoFocus={!story}
            onSubmit={submitForm}
          />
          {story && (
            <Button
              variant="dangerText"
              icon="trash-outline"
              label={t('stories.delete.action')}
              onPress={() => setConfirmation({ type: 'delete' })}
            />
          )}
        </SheetBody>
        <SheetFooter>
          <Button
            label={story ? t('common.save') : t('stories.editor.create')}
            isLoading={save.isPending}
            onPress={submitForm}
          />
        </SheetFooter>
      </Sheet>
      <DiscardChangesSheet
        isOpen={confirmation?.type === 'discard'}
        onDiscard={onClose}
        onClose={closeConfirmation}
      />
      {story && confirmation?.type === 'delete' && (
        <DeleteStorySheet
          story={story}
          onDeleted={() => {
            onClose();
            onDeleted?.();
          }}
          onClose={closeConfirmation}
        />
      )}
      {story && confirmation?.type === 'merge' && (
        <MergeStoriesSheet
          source={story}
          target={confirmation.target}
          onMerged={() => {
            onClose();
            onMerged?.(confirmation.target.id);
          }}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
