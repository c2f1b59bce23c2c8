import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryObstacles } from '@/components/obstacles/EntryObstacles';
import { DurationBar } from '@/components/stories/DurationBar';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Statistic } from '@/components/ui/Statistic';
import { radii, sizes, spacing } from '@/constants/theme';
import { useStories } from '@/hooks/journalQueries';
import { useBarAnimation } from '@/hooks/stories/useBarAnimation';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { DateScale } from '@/models/durationBar';
import type { EntryDetail } from '@/models/entry';
import type { StoryOverview } from '@/models/story';
import { getStoryPath } from '@/utils/routes';

export const SIDEBAR_WIDTH = 248;
const ROW_PADDING = 14;
const BAR_HEIGHT = 14;

/** Spans all of the project's stories, so a bar keeps its position from entry to entry. */
function createScale(entry: EntryDetail, projectStories: StoryOverview[]): DateScale {
  const dates = projectStories.flatMap(({ span }) => (span ? [span.firstDate, span.lastDate] : []));
  dates.sort();
  return {
    firstDate: dates.at(0) ?? entry.localDate,
    lastDate: dates.at(-1) ?? entry.localDate,
    width: SIDEBAR_WIDTH - 2 * (ROW_PADDING + sizes.cardBorder),
    inset: BAR_HEIGHT / 2,
  };
}

/** The entry's stories and obstacles with their durations, beside the note in a wide pane. */
export function EntrySidebar({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const elapsedMs = useBarAnimation();
  const { data: projectStories = [] } = useStories(entry.projectId);
  const stories = projectStories.filter(({ id }) => entry.stories.some((tag) => tag.id === id));
  const scale = createScale(entry, projectStories);

  return (
    <View style={styles.sidebar}>
      <SectionHeading label={t('common.tabs.stories')} />
      {stories.map((story, index) => (
        <CardSegment key={story.id} isFirst={index === 0} isLast={index === stories.length - 1}>
          <AppPressable onPress={() => router.push(getStoryPath(story.id))} style={styles.row}>
            <View style={styles.summary}>
              <ColorDot color={story.color} />
              <AppText variant="headingSmall" numberOfLines={2} style={styles.name}>
                {story.name}
              </AppText>
              {story.span && (
                <Statistic count={story.span.durationDays} unit="day" style={styles.duration} />
              )}
            </View>
            <View style={styles.track}>
              <DurationBar
                story={story}
                scale={scale}
                height={BAR_HEIGHT}
                elapsedMs={elapsedMs}
                barIndex={index}
              />
            </View>
          </AppPressable>
        </CardSegment>
      ))}
      <EntryObstacles entry={entry} variant="row" />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  sidebar: { width: SIDEBAR_WIDTH, paddingTop: spacing.xl },
  row: { gap: 6, padding: ROW_PADDING, paddingTop: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  duration: { flexDirection: 'row', alignItems: 'baseline' },
  track: { borderRadius: radii.round, backgroundColor: palette.heatmap[0] },
}));
