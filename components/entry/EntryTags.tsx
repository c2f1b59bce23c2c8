import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryObstacles } from '@/components/obstacles/EntryObstacles';
import { DayNumber } from '@/components/timeline/DayNumber';
import { AppPressable } from '@/components/ui/AppPressable';
import { StoryChip } from '@/components/ui/StoryChip';
import { sizes, spacing } from '@/constants/theme';
import type { EntryDetail } from '@/models/entry';
import { calculateDayNumber } from '@/models/localDate';
import { getStoryPath } from '@/utils/routes';

/** The line above the note: the entry's chips and its day number. */
export function EntryTags({ entry }: { entry: EntryDetail }): ReactNode {
  const { t } = useTranslation();
  const dayNumber = calculateDayNumber(entry.projectStartDate, entry.localDate);

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        {entry.stories.map((story) => (
          <AppPressable
            key={story.id}
            aria-label={t('entry.openStory', { name: story.name })}
            onPress={() => router.push(getStoryPath(story.id))}
            style={styles.item}
          >
            <StoryChip story={story} />
          </AppPressable>
        ))}
        <EntryObstacles entry={entry} variant="chip" />
      </View>
      {dayNumber !== null && (
        <View style={styles.item}>
          <DayNumber dayNumber={dayNumber} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  item: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
