import type { LocalDate } from './localDate';
import type { ThemeId } from './theme';

// iOS stores these values in a property list, which has no null. An absent value omits its key.

/** Increment it when the format changes: Android may read a snapshot that an older app wrote. */
export const WIDGET_SNAPSHOT_VERSION = 1;

/** The names that plugins/withWidgets.js declares to both platforms. */
export const WIDGET_NAMES = ['RecentEntries', 'StoryProgress', 'QuickEntry'] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetFamily = 'small' | 'medium';

export const RECENT_ENTRY_COUNT = 3;

/** An iOS layout cannot measure itself, so a bar is a row of this many slots of equal width. */
export const BAR_SLOT_COUNT = 31;

export interface WidgetPhoto {
  id: string;
  /** The thumbnail in the app's own storage. */
  uri: string;
  aspectRatio: number;
}

export interface WidgetEntry {
  url: string;
  title: string;
  projectName: string;
  localDate: LocalDate;
  dateLabel: string;
  storyColor?: string;
  photo?: WidgetPhoto;
}

/** The text beside the headline and below each end of the bar. Any of it may be empty. */
export interface StoryCaptions {
  unit: string;
  barStart: string;
  barEnd: string;
}

export interface WidgetStory {
  id: string;
  url: string;
  name: string;
  projectName: string;
  color: string;
  isStarted: boolean;
  /** The duration as a number of days, or "Not started". */
  headline: string;
  captions: Record<WidgetFamily, StoryCaptions>;
  /** For each slot of the bar, whether an entry's date falls in it. */
  barSlots: boolean[];
  accessibilityLabel: string;
  photo?: WidgetPhoto;
}

/** A title above a round button: Quick Entry, and each empty state. */
export interface WidgetPrompt {
  title: string;
  detail: string;
  icon: 'add' | 'open';
  /** Without it, a tap only opens the app. */
  url?: string;
}

/** Everything that the widgets show, already translated and formatted. */
export interface WidgetSnapshot {
  version: number;
  themeId: ThemeId;
  recentEntries: WidgetEntry[];
  /** Every story, most recently active first, because Android chooses one outside the app. */
  stories: WidgetStory[];
  /** The story chosen in the app, which iOS shows. */
  selectedStoryId: string | null;
  prompts: Record<'quickEntry' | 'noEntries' | 'noStory' | 'storyDeleted', WidgetPrompt>;
}

export interface WidgetRow extends WidgetEntry {
  isToday: boolean;
  accessibilityLabel: string;
}

/** What one widget shows at one time. */
export type WidgetContent =
  | { type: 'entries'; rows: WidgetRow[]; monogram: string }
  | { type: 'story'; story: WidgetStory }
  | { type: 'prompt'; prompt: WidgetPrompt };
