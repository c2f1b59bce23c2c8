import { groupBy } from 'es-toolkit';

import { i18n } from '@/locales/i18n';
import { calculateDayNumber, type LocalDate } from '@/models/localDate';
import type { ProjectOverview } from '@/models/project';
import type { StoryTag } from '@/models/story';
import type { BuildLog, BuildLogEntry } from '@/services/archive/readSnapshot';

import { type Markup, markup } from './markup';
import { type PageContext, renderCover, renderDocument } from './pageParts';
import { renderNote } from './renderNote';
import { renderStories } from './renderStories';

/** A browser may print a lazy image as a blank, so only very large pages load images lazily. */
const MAX_EAGER_PHOTO_COUNT = 500;

interface BuildLogContext extends PageContext {
  project: ProjectOverview;
}

function renderHeader(context: BuildLogContext): Markup {
  const { project, formatter } = context;
  const date = formatter.formatDate(project.startDate, 'longWithYear');
  const renderStatistic = (unit: 'entry' | 'photo' | 'activeDay', count: number): Markup =>
    markup`<p><b>${formatter.formatNumber(count)}</b> <span class="caption">${i18n.t(`common.units.${unit}`, { count })}</span></p>`;

  return markup`
    ${renderCover(project, context, '../')}
    <p class="label">${i18n.t('archive.pages.started', { date })}</p>
    <h1 dir="auto">${project.name}</h1>
    ${project.description && markup`<p class="description" dir="auto">${project.description}</p>`}
    <div class="card statistics">
      ${renderStatistic('entry', project.entryCount)}
      ${renderStatistic('photo', project.photoCount)}
      ${renderStatistic('activeDay', project.activeDayCount)}
    </div>`;
}

function renderPhotos(photoIds: string[], { project, photoPaths }: BuildLogContext): Markup | null {
  if (photoIds.length === 0) return null;
  const loading = project.photoCount > MAX_EAGER_PHOTO_COUNT ? 'lazy' : 'eager';
  const tiles = photoIds.map((photoId, index) => {
    const path = photoPaths.get(photoId);
    if (!path) return markup`<p class="caption">${i18n.t('archive.pages.missingPhoto')}</p>`;
    const label = i18n.t('archive.pages.photo', { position: index + 1, total: photoIds.length });
    return markup`<a href="../${path}"><img src="../${path}" alt="${label}" loading="${loading}"></a>`;
  });
  return markup`<div class="photos">${tiles}</div>`;
}

function renderStoryChip({ name, color }: StoryTag): Markup {
  return markup`<span class="chip story-name" style="--story: ${color}"><bdi>${name}</bdi></span>`;
}

function renderEntry(entry: BuildLogEntry, context: BuildLogContext): Markup {
  return markup`
    <article class="card">
      <header><span class="caption">${context.formatter.formatTime(entry)}</span>${entry.stories.map(renderStoryChip)}</header>
      ${renderNote(entry.note)}
      ${renderPhotos(entry.photoIds, context)}
    </article>`;
}

function renderDay(date: LocalDate, entries: BuildLogEntry[], context: BuildLogContext): Markup {
  const dayNumber = calculateDayNumber(context.project.startDate, date);
  return markup`
    <section class="day">
      <h2>
        <time datetime="${date}">${context.formatter.formatDate(date, 'longWithYear')}</time>
        ${dayNumber && markup`<span class="label">${i18n.t('common.dayNumber', { count: dayNumber })}</span>`}
      </h2>
      ${entries.map((entry) => renderEntry(entry, context))}
    </section>`;
}

export function renderBuildLog(
  { project, stories, entries }: BuildLog,
  pageContext: PageContext,
): string {
  const context = { ...pageContext, project };
  const days = Object.entries(groupBy(entries, ({ localDate }) => localDate));
  const body = markup`
    ${renderHeader(context)}
    ${renderStories(stories, context.formatter)}
    <div class="timeline">${days.map(([date, dayEntries]) => renderDay(date, dayEntries, context))}</div>
    ${days.length === 0 && markup`<p class="description">${i18n.t('archive.pages.noEntries')}</p>`}`;
  return renderDocument({ title: project.name, body, rootUrl: '../' }, context);
}
