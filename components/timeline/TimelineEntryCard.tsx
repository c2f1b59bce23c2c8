import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { UserText } from '@/components/ui/UserText';
import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useEntryAccessibilityLabel } from '@/hooks/useEntryAccessibilityLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { EntryListItem } from '@/models/entry';

import { PhotoGrid } from './PhotoGrid';
import { StoryChips } from './StoryChips';

interface TimelineEntryCardProps {
  entry: EntryListItem;
  isSelected: boolean;
  onPress: () => void;
}

export function TimelineEntryCard({
  entry,
  isSelected,
  onPress,
}: TimelineEntryCardProps): ReactNode {
  const { formatTime } = useFormatter();
  const styles = useStyles();
  // Large text would leave the chips no room beside the time.
  const flexWrap = useIsLargeText() ? 'wrap' : 'nowrap';

  return (
    <Card
      aria-label={useEntryAccessibilityLabel(entry)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <PhotoGrid photoIds={entry.photoIds} />
      <View style={styles.content}>
        {entry.title ? (
          <UserText variant="heading" numberOfLines={2}>
            {entry.title}
          </UserText>
        ) : null}
        {entry.preview ? (
          <UserText
            variant="bodySmall"
            color={entry.title ? 'textSecondary' : 'textPrimary'}
            numberOfLines={entry.title ? 2 : 3}
          >
            {entry.preview}
          </UserText>
        ) : null}
        <View style={[styles.footer, { flexWrap }]}>
          <StoryChips stories={entry.stories} />
          <AppText variant="caption" color="textTertiary" style={styles.time}>
            {formatTime(entry)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: { marginVertical: spacing.xs, padding: spacing.xs },
  selected: { borderColor: palette.accent, boxShadow: `inset 0 0 0 1px ${palette.accent}` },
  content: { gap: 2, paddingHorizontal: 10, paddingVertical: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 6,
  },
  time: { marginLeft: 'auto' },
}));
