import { STORY_COLORS } from '@/constants/palettes';
import { range } from 'es-toolkit';

import { lampProject } from './lampProject';
import { otherProjects } from './otherProjects';
import type { SampleEntry, SampleProject } from './sampleProject';

const DURATION_DAYS = 3 * 365;
const STORY_COUNT = 40;
const NOTE_LENGTH = 600;
const PHOTO_NAMES = ['canoe', 'finish-samples', 'brass-nuts', 'lamp-blueprint'];

/** Occurs in one generated entry of 20. */
export const RARE_TERM = 'spokeshave';

const SOURCE_TEXT = [lampProject, ...otherProjects]
  .flatMap(({ entries }) => entries.map(([, , , body]) => (typeof body === 'string' ? body : '')))
  .join(' ');

interface LargeProjectOptions {
  entryCount: number;
  /** The number of entries, newest first, that get four photos. */
  photoEntryCount: number;
}

function getStoryName(storyIndex: number): string {
  return `Frame ${storyIndex + 1}: lofting, steaming and riveting`;
}

/** Returns a three-year project with 40 overlapping stories and the longest allowed names. */
export function generateLargeProject({
  entryCount,
  photoEntryCount,
}: LargeProjectOptions): SampleProject {
  const entries = range(entryCount).map((index): SampleEntry => {
    const age = index / entryCount;
    const storyIndex = Math.max(0, STORY_COUNT - 1 - Math.floor(age * STORY_COUNT) - (index % 3));
    const textOffset = SOURCE_TEXT.indexOf('. ', (index * 97) % (SOURCE_TEXT.length / 2)) + 2;
    const text = SOURCE_TEXT.slice(textOffset, textOffset + NOTE_LENGTH);
    return [
      Math.floor(age * DURATION_DAYS) + 1,
      `${21 - (index % 12)}:${10 + (index % 47)}`,
      `Workshop log ${entryCount - index}`,
      index % 20 === 0 ? `${text} ${RARE_TERM}` : text,
      [getStoryName(storyIndex)],
      index < photoEntryCount ? PHOTO_NAMES : [],
    ];
  });

  return {
    name: 'Clinker-Built Sailing Dinghy in Larch on Oak with a Lug Sail',
    description: 'Three winters of evenings in the boat shed.',
    startDaysAgo: DURATION_DAYS,
    stories: Object.fromEntries(
      range(STORY_COUNT).map((index) => [getStoryName(index), index % STORY_COLORS.length]),
    ),
    entries,
  };
}
