import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { StoryChip } from '@/components/ui/StoryChip';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { StoryTag } from '@/models/story';

const MAX_VISIBLE_COUNT = 2;

/** The first stories of an entry on one line, followed by the count of the others. */
export function StoryChips({ stories }: { stories: StoryTag[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const overflowCount = stories.length - MAX_VISIBLE_COUNT;

  return (
    <View style={styles.chips}>
      {stories.slice(0, MAX_VISIBLE_COUNT).map((story) => (
        <StoryChip key={story.id} story={story} />
      ))}
      {overflowCount > 0 && (
        <View style={styles.overflow}>
          <AppText variant="captionMedium">
            {t('timeline.overflowCount', { count: overflowCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  chips: { flexShrink: 1, flexDirection: 'row', gap: 6 },
  overflow: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
}));
