import { round } from 'es-toolkit';

import { i18n } from '@/locales/i18n';
import { type DateScale, getDateOffset } from '@/models/durationBar';
import type { Formatter } from '@/models/formatter';
import { getStorySpan, type StoryOverview, type StorySpan } from '@/models/story';
import { sortStoriesByStart } from '@/models/storyList';

import { type Markup, markup } from './markup';
import { formatFullDateRange } from './pageParts';

function renderBar(span: StorySpan, projectSpan: StorySpan): Markup {
  const percentScale: DateScale = { ...projectSpan, width: 100, inset: 0 };
  const left = round(getDateOffset(percentScale, span.firstDate), 2);
  const right = round(100 - getDateOffset(percentScale, span.lastDate), 2);
  return markup`<div class="track"><div style="left: ${left}%; right: ${right}%"></div></div>`;
}

function renderStory(
  { name, color, entryCount, span }: StoryOverview,
  projectSpan: StorySpan | null,
  formatter: Formatter,
): Markup {
  const caption = span
    ? `${formatFullDateRange(span, formatter)} · ${i18n.t('common.entryCount', { count: entryCount })}`
    : i18n.t('common.notStarted');
  return markup`
    <div class="story" style="--story: ${color}">
      <div><h3 class="story-name"><bdi>${name}</bdi></h3><p class="caption">${caption}</p></div>
      ${span && markup`<b>${i18n.t('common.dayCount', { count: span.durationDays })}</b>`}
      ${span && projectSpan && renderBar(span, projectSpan)}
    </div>`;
}

/** Draws the stories' durations on one date axis. */
export function renderStories(stories: StoryOverview[], formatter: Formatter): Markup | null {
  if (stories.length === 0) return null;
  const projectSpan = getStorySpan(stories.flatMap(({ entryDates }) => entryDates).sort());
  const rows = sortStoriesByStart(stories).map((story) =>
    renderStory(story, projectSpan, formatter),
  );
  return markup`
    <h2 class="label">${i18n.t('common.tabs.stories')}</h2>
    <div class="card">${rows}</div>`;
}
