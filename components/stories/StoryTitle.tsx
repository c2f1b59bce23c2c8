import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { Statistic } from '@/components/ui/Statistic';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { StoryOverview } from '@/models/story';
import { isWithinLength } from '@/utils/text';

/** A longer name is set in a smaller size, and on a phone the duration wraps below it. */
const MAX_DISPLAY_NAME_LENGTH = 16;

export function StoryTitle({ story }: { story: StoryOverview }): ReactNode {
  // The light accent has too little contrast on the story's gradient.
  const overlineColor = useTheme().colorScheme === 'light' ? 'textSecondary' : 'accent';
  const isLargeText = useIsLargeText();
  const isLongName = !isWithinLength(story.name, MAX_DISPLAY_NAME_LENGTH);
  return (
    <LabelBacking>
      <View style={styles.row}>
        <View
          style={[styles.names, isLongName && styles.longNames, isLargeText && styles.fullWidth]}
        >
          <AppText variant="label" color={overlineColor} numberOfLines={1}>
            {story.projectName}
          </AppText>
          <View style={styles.nameLine}>
            <ColorDot color={story.color} size={12} isOutlined={!story.span} />
            <AppText role="heading" variant={isLongName ? 'title' : 'display'} style={styles.name}>
              {story.name}
            </AppText>
          </View>
        </View>
        {story.span && (
          <Statistic
            count={story.span.durationDays}
            unit="day"
            countVariant="displayLarge"
            unitVariant="bodySmall"
            unitColor="textSecondary"
            style={styles.duration}
          />
        )}
      </View>
    </LabelBacking>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.xs,
  },
  names: { flex: 1, minWidth: 170, gap: spacing.xs },
  longNames: { minWidth: 260 },
  fullWidth: { minWidth: '100%' },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  duration: { flexDirection: 'row', alignItems: 'baseline' },
});
