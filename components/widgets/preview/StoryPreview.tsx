import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { fixedColors } from '@/constants/palettes';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { WidgetStory } from '@/models/widgetSnapshot';

import { PreviewText } from './PreviewText';

export function StoryPreview({ story }: { story: WidgetStory }): ReactNode {
  const styles = useStyles();
  const { unit, barStart } = story.captions.small;
  const numberVariant = story.headline.length > 2 ? 'statistic' : 'displayLarge';
  return (
    <>
      <View style={styles.name}>
        <ColorDot color={story.color} />
        <PreviewText variant="label">{story.name}</PreviewText>
      </View>
      <PreviewText color="textSecondary">{story.projectName}</PreviewText>
      <View style={styles.headline}>
        <PreviewText variant={story.isStarted ? numberVariant : 'heading'}>
          {story.headline}
        </PreviewText>
        <PreviewText color="textSecondary">{unit}</PreviewText>
      </View>
      <View style={[styles.bar, story.isStarted && { backgroundColor: story.color }]}>
        {story.barSlots.map((hasEntry, slotIndex) => (
          <View key={slotIndex} style={[styles.slot, hasEntry && styles.tick]} />
        ))}
      </View>
      <PreviewText color="textSecondary">{barStart}</PreviewText>
    </>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  name: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 2 },
  headline: { flexDirection: 'row', alignItems: 'baseline', marginTop: 'auto', marginBottom: 2 },
  bar: {
    height: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 5,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: palette.accentMuted,
  },
  slot: { width: 2, height: 6, borderRadius: radii.round },
  tick: { backgroundColor: fixedColors.onPhoto },
}));
