import { v5 as deriveUuid } from 'uuid';

import type { BlockNode } from '@/models/richText';

export type SampleEntry = [
  daysAgo: number,
  time: string,
  title: string,
  body: string | BlockNode[],
  storyNames?: string[],
  photoNames?: string[],
];

interface SampleObstacle {
  title: string;
  detail: string | null;
  openedDaysAgo: number;
  resolvedDaysAgo: number | null;
  entryTitles: string[];
}

export interface SampleProject {
  name: string;
  description: string;
  startDaysAgo: number;
  /** Index into STORY_COLORS by story name. */
  stories: Record<string, number>;
  /** Titles are unique, because they determine the ids. */
  entries: SampleEntry[];
  obstacles?: SampleObstacle[];
  /** The body of a conflicting version of a note, by entry title. */
  conflicts?: Record<string, string>;
  coverPhotoName?: string;
}

/**
 * Returns a stable id, so that tests can link to sample records: `getSampleId(projectName)`, or
 * `getSampleId(projectName, name)` with the name of a story or the title of an entry or obstacle.
 */
export function getSampleId(...names: string[]): string {
  return deriveUuid(names.join('/'), deriveUuid.URL);
}
