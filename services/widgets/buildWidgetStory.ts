import { range } from 'es-toolkit';

import { i18n } from '@/locales/i18n';
import { getDateOffset } from '@/models/durationBar';
import type { Formatter } from '@/models/formatter';
import type { LocalDate } from '@/models/localDate';
import type { DateRange, StoryOverview } from '@/models/story';
import { BAR_SLOT_COUNT, type WidgetStory } from '@/models/widgetSnapshot';

function calculateBarSlots(span: DateRange, entryDates: LocalDate[]): boolean[] {
  const scale = { ...span, width: BAR_SLOT_COUNT - 1, inset: 0 };
  const slotIndexes = new Set(entryDates.map((date) => Math.round(getDateOffset(scale, date))));
  return range(BAR_SLOT_COUNT).map((slotIndex) => slotIndexes.has(slotIndex));
}

export function buildWidgetStory(
  story: StoryOverview,
  url: string,
  { formatDate, formatNumber }: Formatter,
): WidgetStory {
  const { id, name, projectName, color, span } = story;
  const identity = { id, url, name, projectName, color };

  if (!span) {
    const headline = i18n.t('common.notStarted');
    const captions = { unit: '', barStart: i18n.t('widgets.noEntries.title'), barEnd: '' };
    return {
      ...identity,
      isStarted: false,
      headline,
      captions: { small: captions, medium: captions },
      barSlots: [],
      accessibilityLabel: [name, projectName, headline].join(', '),
    };
  }

  const unit = i18n.t('common.units.day', { count: span.durationDays });
  const dayCount = i18n.t('common.dayCount', { count: span.durationDays });
  const entryCount = i18n.t('common.entryCount', { count: story.entryCount });
  return {
    ...identity,
    isStarted: true,
    headline: formatNumber(span.durationDays),
    captions: {
      small: { unit, barStart: entryCount, barEnd: '' },
      medium: {
        unit: i18n.t('widgets.unitWithEntryCount', { unit, entryCount }),
        barStart: formatDate(span.firstDate, 'short'),
        barEnd: span.durationDays > 1 ? formatDate(span.lastDate, 'short') : '',
      },
    },
    barSlots: calculateBarSlots(span, story.entryDates),
    accessibilityLabel: [name, projectName, dayCount, entryCount].join(', '),
  };
}
