import archive from './archive.json';
import calendar from './calendar.json';
import cards from './cards.json';
import common from './common.json';
import conflicts from './conflicts.json';
import editor from './editor.json';
import entry from './entry.json';
import errors from './errors.json';
import obstacles from './obstacles.json';
import privacy from './privacy.json';
import pro from './pro.json';
import projectDetail from './projectDetail.json';
import projects from './projects.json';
import recentlyDeleted from './recentlyDeleted.json';
import search from './search.json';
import settings from './settings.json';
import stories from './stories.json';
import summaries from './summaries.json';
import sync from './sync.json';
import themes from './themes.json';
import timeline from './timeline.json';
import validation from './validation.json';
import widgets from './widgets.json';

export const en = {
  archive,
  calendar,
  cards,
  common,
  conflicts,
  editor,
  entry,
  errors,
  obstacles,
  privacy,
  pro,
  projectDetail,
  projects,
  recentlyDeleted,
  search,
  settings,
  stories,
  summaries,
  sync,
  themes,
  timeline,
  validation,
  widgets,
};
