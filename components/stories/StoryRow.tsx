import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { Statistic } from '@/components/ui/Statistic';
import { spacing } from '@/constants/theme';
import { useDateRangeFormatter } from '@/hooks/stories/useDateRangeFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { StoryOverview } from '@/models/story';
import { getStoryPath } from '@/utils/routes';

import { StoryThumbnail } from './StoryThumbnail';

export const STORY_ROW_PADDING = spacing.lg;

interface StoryRowProps extends PropsWithChildren {
  story: StoryOverview;
  /** Adds the project's name and the story's latest photo. */
  showsProject: boolean;
  onLongPress: () => void;
}

/** A story's name, dates, entry count and duration, above its bar in `children`. */
export function StoryRow({ story, showsProject, onLongPress, children }: StoryRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const isLargeText = useIsLargeText();
  const { span } = story;
  const entryCount = t('common.entryCount', { count: story.entryCount });
  const spokenFacts = span
    ? [
        t('common.dayCount', { count: span.durationDays }),
        entryCount,
        formatDateRange(span, 'spokenDateRange'),
      ]
    : [t('common.notStarted')];

  return (
    <AppPressable
      aria-label={compact([story.name, showsProject && story.projectName, ...spokenFacts]).join(
        ', ',
      )}
      onPress={() => router.push(getStoryPath(story.id))}
      onLongPress={onLongPress}
      style={styles.row}
    >
      <View style={[styles.summary, showsProject && styles.summaryWithThumbnail]}>
        {showsProject ? (
          <StoryThumbnail story={story} />
        ) : (
          <View style={styles.dot}>
            <ColorDot color={story.color} size={10} isOutlined={!span} />
          </View>
        )}
        <View style={styles.text}>
          <View style={isLargeText ? styles.stackedTitle : styles.titleLine}>
            <AppText
              variant="heading"
              numberOfLines={isLargeText ? undefined : 2}
              color={span ? 'textPrimary' : 'textSecondary'}
              style={!isLargeText && styles.text}
            >
              {story.name}
            </AppText>
            {span ? (
              <Statistic count={span.durationDays} unit="day" style={styles.duration} />
            ) : (
              <AppText
                variant="quote"
                color="textSecondary"
                align="right"
                style={!isLargeText && styles.status}
              >
                {t('common.notStarted')}
              </AppText>
            )}
          </View>
          {showsProject && (
            <AppText variant="captionMedium" color="textSecondary" numberOfLines={1}>
              {story.projectName}
            </AppText>
          )}
          <AppText variant="caption" color="textTertiary">
            {span
              ? `${formatDateRange(span, 'dateRange')} · ${entryCount}`
              : t('stories.notStartedHint')}
          </AppText>
        </View>
      </View>
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: STORY_ROW_PADDING, paddingVertical: 14 },
  summary: { flexDirection: 'row', gap: spacing.sm },
  summaryWithThumbnail: { gap: spacing.md },
  dot: { paddingTop: spacing.sm },
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stackedTitle: { alignItems: 'flex-start' },
  duration: { flexDirection: 'row', alignItems: 'baseline', marginTop: -spacing.xs },
  status: { maxWidth: '45%' },
});
