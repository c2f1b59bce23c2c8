import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import type { StoryTag } from '@/models/story';
import { applyAlpha } from '@/utils/color';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';

export function StoryChip({ story }: { story: StoryTag }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: applyAlpha(story.color, 0.2) }]}>
      <ColorDot color={story.color} />
      <AppText variant="captionMedium" numberOfLines={1} style={styles.name}>
        {story.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.round,
  },
  name: { flexShrink: 1 },
});
