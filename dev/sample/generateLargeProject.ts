import { range } from 'es-toolkit';

import { STORY_COLORS } from '@/constants/palettes';

import { lampProject } from './lampProject';
import { otherProjects } from './otherProjects';
import type { SampleEntry, SampleProject } from './sampleProject';

const DURATION_DAYS = 3 * 365;
const PARAGRAPH_LENGTH = 600;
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
  name?: string;
  storyCount?: number;
  /** The number of 600-character paragraphs in each note. */
  paragraphCount?: number;
}

function getStoryName(storyIndex: number): string {
  return `Frame ${storyIndex + 1}: lofting, steaming and riveting`;
}

function getParagraph(paragraphIndex: number): string {
  const offset = SOURCE_TEXT.indexOf('. ', (paragraphIndex * 97) % (SOURCE_TEXT.length / 2)) + 2;
  return SOURCE_TEXT.slice(offset, offset + PARAGRAPH_LENGTH);
}

/** Returns a three-year project, by default with 40 stories and the longest allowed names. */
export function generateLargeProject({
  entryCount,
  photoEntryCount,
  name = 'Clinker-Built Sailing Dinghy in Larch on Oak with a Lug Sail',
  storyCount = 40,
  paragraphCount = 1,
}: LargeProjectOptions): SampleProject {
  const entries = range(entryCount).map((index): SampleEntry => {
    const age = index / entryCount;
    const storyIndex = Math.max(0, storyCount - 1 - Math.floor(age * storyCount) - (index % 3));
    const text = range(index, index + paragraphCount)
      .map(getParagraph)
      .join('\n');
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
    name,
    description: 'Three winters of evenings in the boat shed.',
    startDaysAgo: DURATION_DAYS,
    stories: Object.fromEntries(
      range(storyCount).map((index) => [getStoryName(index), index % STORY_COLORS.length]),
    ),
    entries,
  };
}
