import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Timeline } from '@/components/timeline/Timeline';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useSettings } from '@/hooks/useSettings';
import type { StoryOverview } from '@/models/story';

import { StorySpanCard } from './StorySpanCard';
import { StoryTitle } from './StoryTitle';

/** The story's timeline below its title and bar. */
export function StoryEntries({ story }: { story: StoryOverview }): ReactNode {
  const { t } = useTranslation();
  const { paddingHorizontal } = useContentPadding();
  const order = useSettings((settings) => settings.timelineOrder);

  if (!story.span) {
    return (
      <>
        <View style={{ paddingHorizontal }}>
          <StoryTitle story={story} />
        </View>
        <EmptyState
          icon="git-commit-outline"
          title={t('common.notStarted')}
          message={t('stories.detail.emptyMessage')}
        />
      </>
    );
  }

  return (
    <Timeline
      filter={{ storyId: story.id }}
      order={order}
      header={
        <View style={styles.header}>
          <StoryTitle story={story} />
          <StorySpanCard story={story} span={story.span} />
        </View>
      }
      emptyElement={null}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.md } });
