import { orderBy } from 'es-toolkit';

import { getEntryLabel } from '@/locales/getEntryLabel';
import { i18n } from '@/locales/i18n';
import type { EntryListItem } from '@/models/entry';
import type { Formatter } from '@/models/formatter';
import type { Settings } from '@/models/settings';
import type { StoryOverview } from '@/models/story';
import { isActionAllowed } from '@/models/tier';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetPhoto,
  type WidgetPrompt,
  type WidgetSnapshot,
} from '@/models/widgetSnapshot';
import { getEntryPath, getNewEntryPath, getStoryPath, paths } from '@/utils/routes';

import { buildWidgetStory } from './buildWidgetStory';

export interface WidgetJournal {
  entries: (EntryListItem & { photo: WidgetPhoto | null })[];
  stories: (StoryOverview & { photo: WidgetPhoto | null })[];
  /** The project that a new entry goes to. Null when there is no project. */
  defaultProjectName: string | null;
}

interface SnapshotInput {
  journal: WidgetJournal;
  settings: Settings;
  formatter: Formatter;
  urlScheme: string;
}

type PromptKey = 'noEntries' | 'noProject' | 'noStory' | 'storyDeleted' | 'noSnapshot';

export function getPromptText(key: PromptKey): Pick<WidgetPrompt, 'title' | 'detail'> {
  return { title: i18n.t(`widgets.${key}.title`), detail: i18n.t(`widgets.${key}.detail`) };
}

export function buildWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const { journal, settings, formatter, urlScheme } = input;
  const createUrl = (path: string): string => `${urlScheme}://${path}`;
  // It names no project: the route resolves one on each tap, so a stale widget cannot misdirect it.
  const newEntryUrl = createUrl(getNewEntryPath());
  const helpUrl = createUrl(paths.widgets);
  const quickEntryText = journal.defaultProjectName
    ? { title: i18n.t('common.newEntry'), detail: journal.defaultProjectName }
    : getPromptText('noProject');
  const sortedStories = orderBy(journal.stories, [({ span }) => span?.lastDate ?? ''], ['desc']);

  return {
    version: WIDGET_SNAPSHOT_VERSION,
    themeId: isActionAllowed(settings, { type: 'themeWidgets' }) ? settings.themeId : 'classic',
    recentEntries: journal.entries.map((entry) => ({
      url: createUrl(getEntryPath(entry.id)),
      title: getEntryLabel(entry),
      projectName: entry.projectName,
      localDate: entry.localDate,
      dateLabel: formatter.formatDate(entry.localDate, 'short'),
      ...(entry.stories[0] && { storyColor: entry.stories[0].color }),
      ...(entry.photo && { photo: entry.photo }),
    })),
    stories: sortedStories.map((story) => ({
      ...buildWidgetStory(story, createUrl(getStoryPath(story.id)), formatter),
      ...(story.photo && { photo: story.photo }),
    })),
    selectedStoryId: settings.widgetStoryId,
    prompts: {
      quickEntry: { ...quickEntryText, icon: 'add', url: newEntryUrl },
      noEntries: { ...getPromptText('noEntries'), icon: 'add', url: newEntryUrl },
      noStory: { ...getPromptText('noStory'), icon: 'open', url: helpUrl },
      storyDeleted: { ...getPromptText('storyDeleted'), icon: 'open', url: helpUrl },
    },
  };
}
