import { compact, orderBy, partition, sortBy } from 'es-toolkit';

import { type AxisLayout, createDateAxis, type DateAxis } from './dateAxis';
import { addLocalDays, type LocalDate } from './localDate';
import type { StoryOverview, StorySpan } from './story';

const RECENT_DAY_COUNT = 30;

export type StorySectionName = 'recent' | 'earlier' | 'notStarted';

/** Stories that share one card and one date axis. */
export interface StorySection {
  /** A section without a name has no heading. */
  name?: StorySectionName;
  stories: StoryOverview[];
}

export type StoryListItem = { key: string } & (
  | { type: 'heading'; sectionName: StorySectionName }
  | { type: 'axis'; axis: DateAxis }
  | { type: 'story'; story: StoryOverview; axis: DateAxis; isFirst: boolean; isLast: boolean }
);

function isStarted(story: StoryOverview): story is StoryOverview & { span: StorySpan } {
  return story.span !== null;
}

/** Orders stories by their first entry. Stories that have not started come last. */
export function sortStoriesByStart(stories: StoryOverview[]): StoryOverview[] {
  const [started, notStarted] = partition(stories, isStarted);
  return [...sortBy(started, [({ span }) => span.firstDate]), ...notStarted];
}

/** Returns the non-empty sections, with the latest activity first. */
export function groupStoriesByActivity(stories: StoryOverview[], today: LocalDate): StorySection[] {
  const [started, notStarted] = partition(stories, isStarted);
  const cutoffDate = addLocalDays(today, -RECENT_DAY_COUNT);
  const [recent, earlier] = partition(
    orderBy(started, [({ span }) => span.lastDate], ['desc']),
    ({ span }) => span.lastDate >= cutoffDate,
  );
  const sections: StorySection[] = [
    { name: 'recent', stories: recent },
    { name: 'earlier', stories: earlier },
    { name: 'notStarted', stories: notStarted },
  ];
  return sections.filter((section) => section.stories.length > 0);
}

/** Flattens a section into the items of a virtualized list. */
export function createStoryListItems(
  { name, stories }: StorySection,
  layout: AxisLayout,
): StoryListItem[] {
  const spans = compact(stories.map(({ span }) => span));
  const axis = createDateAxis(spans, layout);
  const isAxisVisible = spans.length > 0;

  const headers: StoryListItem[] = [];
  if (name) headers.push({ type: 'heading', key: `heading/${name}`, sectionName: name });
  if (isAxisVisible) headers.push({ type: 'axis', key: `axis/${name ?? 'all'}`, axis });
  const rows = stories.map((story, index): StoryListItem => ({
    type: 'story',
    key: story.id,
    story,
    axis,
    isFirst: index === 0 && !isAxisVisible,
    isLast: index === stories.length - 1,
  }));
  return [...headers, ...rows];
}
