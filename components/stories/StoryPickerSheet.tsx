import { partition, union } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { QueryContent } from '@/components/ui/QueryContent';
import { DiscardChangesSheet } from '@/components/ui/sheet/DiscardChangesSheet';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { radii, spacing } from '@/constants/theme';
import { useStories } from '@/hooks/journalQueries';
import { playHaptic } from '@/hooks/playHaptic';
import { useStoryForm } from '@/hooks/stories/useStoryForm';
import { useSaveStory } from '@/hooks/stories/useStoryMutations';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { findStoryByName, type StoryInput, type StoryTag } from '@/models/story';

import { StoryChoices } from './StoryChoices';
import { StoryFields } from './StoryFields';

/** With less height above the keyboard, only the title, the stories and the name field remain. */
const MIN_FULL_LAYOUT_HEIGHT = 480;

interface StoryPickerProps {
  projectId: string;
  selectedStoryIds: readonly string[];
  onChange: (storyIds: string[]) => void;
  onClose: () => void;
}

/** Selects any number of a project's stories, and creates new ones inline. */
export function StoryPickerSheet({
  isOpen,
  ...props
}: StoryPickerProps & { isOpen: boolean }): ReactNode {
  return isOpen ? <StoryPicker {...props} /> : null;
}

function StoryPicker({
  projectId,
  selectedStoryIds,
  onChange,
  onClose,
}: StoryPickerProps): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const hasFullHeight = height - keyboardHeight >= MIN_FULL_LAYOUT_HEIGHT * fontScale;
  const isCompact = keyboardHeight > 0 && !hasFullHeight;
  const storiesQuery = useStories(projectId);
  const stories = storiesQuery.data ?? [];
  const form = useStoryForm(stories);
  const creation = useSaveStory(projectId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [typedStoryIds, setTypedStoryIds] = useState<string[]>([]);

  const typedName = useWatch({ control: form.control, name: 'name' }).trim();
  const matchingStory = findStoryByName(stories, typedName);
  // A story chosen by name is listed first, where it is visible above the keyboard.
  const orderedStories = partition(stories, ({ id }) => typedStoryIds.includes(id)).flat();

  /** Selects the story with the typed name, creating it if the project has none. */
  function submitName(onSelected?: () => void): void {
    function selectStory(story: StoryTag): void {
      onChange(union(selectedStoryIds, [story.id]));
      setTypedStoryIds([...typedStoryIds, story.id]);
      form.reset(undefined, { keepDirtyValues: false });
      onSelected?.();
    }
    function submitInput(input: StoryInput): void {
      if (matchingStory) selectStory(matchingStory);
      else creation.mutate(input, { onSuccess: selectStory });
    }
    void form.handleSubmit(submitInput, () => playHaptic('warning'))();
  }

  const submitButton = (
    <Button
      variant="tonal"
      label={matchingStory ? t('stories.picker.select') : t('stories.picker.create')}
      disabled={creation.isPending}
      onPress={() => submitName()}
      style={styles.submitButton}
    />
  );

  return (
    <>
      <Sheet
        isOpen
        canSwipeToClose={!typedName}
        onClose={typedName ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <SheetHeader
          title={t('stories.picker.title')}
          subtitle={stories.length > 0 && hasFullHeight ? t('stories.picker.subtitle') : undefined}
        />
        <SheetBody>
          <QueryContent query={storiesQuery}>
            {() => (
              <StoryChoices
                stories={orderedStories}
                selectedStoryIds={selectedStoryIds}
                onChange={onChange}
              />
            )}
          </QueryContent>
        </SheetBody>
        <Divider />
        <SheetFooter>
          <StoryFields
            control={form.control}
            label={t('stories.newStory')}
            hasColorPicker={typedName ? !isCompact : hasFullHeight}
            trailing={typedName ? submitButton : null}
            onSubmit={() => {
              if (typedName) submitName();
            }}
          />
          {!isCompact && (
            <Button
              label={t('common.done')}
              isLoading={creation.isPending}
              onPress={() => (typedName ? submitName(onClose) : onClose())}
            />
          )}
        </SheetFooter>
      </Sheet>
      <DiscardChangesSheet
        isOpen={isConfirmingDiscard}
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: -spacing.md, borderRadius: radii.thumbnail },
});
