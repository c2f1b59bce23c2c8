import { i18n } from '@/locales/i18n';
import type { Formatter } from '@/models/formatter';
import type { ProjectOverview } from '@/models/project';
import type { DateRange } from '@/models/story';
import { getInitial } from '@/utils/text';

import { type Markup, markup } from './markup';

export const INDEX_PATH = 'index.html';
export const STYLESHEET_PATH = 'style.css';

export interface PageContext {
  formatter: Formatter;
  /** The path in the archive of each photo that has a file. */
  photoPaths: Map<string, string>;
}

/** The relative URL of the archive's root, from a page. */
type RootUrl = '' | '../';

export function getBuildLogPath(projectId: string): string {
  return `projects/${projectId}.html`;
}

/** Always includes the year, since a page is read long after its export. */
export function formatFullDateRange(dateRange: DateRange, { formatDate }: Formatter): string {
  const firstDate = formatDate(dateRange.firstDate, 'shortWithYear');
  const lastDate = formatDate(dateRange.lastDate, 'shortWithYear');
  return firstDate === lastDate ? firstDate : i18n.t('stories.dateRange', { firstDate, lastDate });
}

export function renderCover(
  { name, displayedCoverPhotoId }: ProjectOverview,
  { photoPaths }: PageContext,
  rootUrl: RootUrl,
): Markup {
  const path = displayedCoverPhotoId && photoPaths.get(displayedCoverPhotoId);
  if (path) return markup`<img class="cover" src="${rootUrl}${path}" alt="">`;
  return markup`<div class="cover monogram" aria-hidden="true"><span>${getInitial(name)}</span></div>`;
}

export function renderDocument(
  { title, body, rootUrl }: { title: string; body: Markup; rootUrl: RootUrl },
  { formatter }: PageContext,
): string {
  const date = formatter.formatDate(formatter.today, 'longWithYear');
  return markup`<!doctype html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="script-src 'none'">
  <title>${title}</title>
  <link rel="stylesheet" href="${rootUrl}${STYLESHEET_PATH}">
</head>
<body>
  <nav>
    <span class="brand">${i18n.t('common.appName')}</span>
    ${rootUrl && markup`<a class="label" href="${rootUrl}${INDEX_PATH}">${i18n.t('common.allProjects')}</a>`}
  </nav>
  <main>${body}</main>
  <footer>${i18n.t('archive.pages.footer', { date })}</footer>
</body>
</html>
`.html;
}
