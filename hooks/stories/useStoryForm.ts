import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type StoryInput,
  storyInputSchema,
  type StoryTag,
  suggestStoryColor,
} from '@/models/story';

/** A form for `story`, or for a new story in the color that `projectStories` use least. */
export function useStoryForm(
  projectStories: StoryTag[],
  story?: StoryTag,
): UseFormReturn<StoryInput> {
  return useForm({
    resolver: zodResolver(storyInputSchema),
    values: { name: story?.name ?? '', color: story?.color ?? suggestStoryColor(projectStories) },
    // The stories may load or sync while the form is open, which must not replace any input.
    resetOptions: { keepDirtyValues: true },
  });
}
