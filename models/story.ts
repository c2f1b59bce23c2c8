import { minBy } from 'es-toolkit';
import { z } from 'zod';

import { STORY_COLORS } from '@/constants/palettes';
import { collapseWhitespace } from '@/utils/text';

import { MAX_STORY_NAME_LENGTH } from './limits';
import { calculateDurationDays, type LocalDate } from './localDate';
import { colorSchema, type Story } from './records';
import { createLineSchema } from './textSchemas';

export const storyInputSchema = z.object({
  name: createLineSchema(MAX_STORY_NAME_LENGTH, 'storyNameRequired', 'storyNameTooLong'),
  color: colorSchema,
});

export type StoryInput = z.infer<typeof storyInputSchema>;

export type StoryTag = Pick<Story, 'id' | 'name' | 'color'>;

export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface StorySpan extends DateRange {
  durationDays: number;
}

export interface StoryOverview extends StoryTag {
  projectId: string;
  projectName: string;
  createdAt: number;
  entryCount: number;
  /** The distinct dates of the story's entries, oldest first. */
  entryDates: LocalDate[];
  /** Null until an entry is tagged. */
  span: StorySpan | null;
}

export function getStorySpan(sortedEntryDates: LocalDate[]): StorySpan | null {
  const firstDate = sortedEntryDates.at(0);
  const lastDate = sortedEntryDates.at(-1);
  if (!firstDate || !lastDate) return null;
  return { firstDate, lastDate, durationDays: calculateDurationDays(firstDate, lastDate) };
}

function getStoryNameKey(name: string): string {
  // Upper case first, so that "ß" equals "SS" and a final sigma equals any other.
  return collapseWhitespace(name).normalize('NFC').toUpperCase().toLowerCase();
}

/** Story names are unique within a project, ignoring case. */
export function findStoryByName<Item extends StoryTag>(
  stories: Item[],
  name: string,
): Item | undefined {
  const nameKey = getStoryNameKey(name);
  return stories.find((story) => getStoryNameKey(story.name) === nameKey);
}

/** Returns the color that `stories` use least, so that a new story stands apart. */
export function suggestStoryColor(stories: StoryTag[]): string {
  const countUses = (color: string): number =>
    stories.filter((story) => story.color === color).length;
  return minBy(STORY_COLORS, countUses);
}
