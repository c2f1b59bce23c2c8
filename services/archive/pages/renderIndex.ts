import { sumBy } from 'es-toolkit';

import { i18n } from '@/locales/i18n';
import type { ProjectOverview } from '@/models/project';

import { type Markup, markup } from './markup';
import { getBuildLogPath, type PageContext, renderCover, renderDocument } from './pageParts';

function formatTotals(projects: ProjectOverview[]): string {
  return [
    i18n.t('common.entryCount', { count: sumBy(projects, ({ entryCount }) => entryCount) }),
    i18n.t('common.photoCount', { count: sumBy(projects, ({ photoCount }) => photoCount) }),
  ].join(' · ');
}

function renderProjectCard(project: ProjectOverview, context: PageContext): Markup {
  return markup`
    <a class="card project" href="${getBuildLogPath(project.id)}">
      ${renderCover(project, context, '')}
      <h2 dir="auto">${project.name}</h2>
      <p class="caption">${formatTotals([project])}</p>
    </a>`;
}

export function renderIndex(projects: ProjectOverview[], context: PageContext): string {
  const title = i18n.t('archive.pages.indexTitle');
  const projectCount = i18n.t('common.projectCount', { count: projects.length });
  const body = markup`
    <h1>${title}</h1>
    <p class="description">${projectCount} · ${formatTotals(projects)}</p>
    <div class="projects">${projects.map((project) => renderProjectCard(project, context))}</div>`;
  return renderDocument({ title, body, rootUrl: '' }, context);
}
