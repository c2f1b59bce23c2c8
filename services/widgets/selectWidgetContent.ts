import { i18n } from '@/locales/i18n';
import type { LocalDate } from '@/models/localDate';
import type { WidgetContent, WidgetName, WidgetSnapshot } from '@/models/widgetSnapshot';

interface ContentOptions {
  /** With null, no entry is labelled "Today". */
  today: LocalDate | null;
  storyId: string | null;
}

function selectEntries(snapshot: WidgetSnapshot, today: LocalDate | null): WidgetContent {
  const rows = snapshot.recentEntries.map((entry) => {
    const isToday = entry.localDate === today;
    const dateLabel = isToday ? i18n.t('common.today') : entry.dateLabel;
    const accessibilityLabel = [entry.title, entry.projectName, dateLabel].join(', ');
    return { ...entry, isToday, dateLabel, accessibilityLabel };
  });
  if (rows.length === 0) return { type: 'prompt', prompt: snapshot.prompts.noEntries };
  return { type: 'entries', rows, monogram: i18n.t('common.noPhotoMonogram') };
}

function selectStory({ stories, prompts }: WidgetSnapshot, storyId: string | null): WidgetContent {
  const story = stories.find(({ id }) => id === storyId);
  if (story) return { type: 'story', story };
  return { type: 'prompt', prompt: storyId ? prompts.storyDeleted : prompts.noStory };
}

/** Decides a widget's state for iOS, Android and the previews in Settings. */
export function selectWidgetContent(
  snapshot: WidgetSnapshot,
  widgetName: WidgetName,
  { today, storyId }: ContentOptions,
): WidgetContent {
  switch (widgetName) {
    case 'RecentEntries':
      return selectEntries(snapshot, today);
    case 'StoryProgress':
      return selectStory(snapshot, storyId);
    case 'QuickEntry':
      return { type: 'prompt', prompt: snapshot.prompts.quickEntry };
  }
}
