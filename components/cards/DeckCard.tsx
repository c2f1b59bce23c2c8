import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayNumber } from '@/components/timeline/DayNumber';
import { StoryChips } from '@/components/timeline/StoryChips';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { useEntryAccessibilityLabel } from '@/hooks/useEntryAccessibilityLabel';
import { useFormatter } from '@/hooks/useFormatter';
import type { EntryListItem } from '@/models/entry';
import { calculateDayNumber } from '@/models/localDate';
import { applyAlpha } from '@/utils/color';

import { DeckCaption } from './DeckCaption';
import { DeckPhotos } from './DeckPhotos';
import { DeckQuote } from './DeckQuote';

/** The light tint is weaker, so that the accent text on it keeps its contrast. */
const TINT_ALPHAS = { dark: 0.32, light: 0.2 };

interface DeckCardProps {
  entry: EntryListItem;
  /** For a low card: smaller text and no thumbnails. */
  isCompact: boolean;
  onPress: () => void;
}

export function DeckCard({ entry, isCompact, onPress }: DeckCardProps): ReactNode {
  const { palette, colorScheme } = useTheme();
  const { formatDate, formatTime } = useFormatter();
  const styles = useStyles();
  const label = useEntryAccessibilityLabel(entry);
  const isTextOnly = entry.photoIds.length === 0;
  const dayNumber = calculateDayNumber(entry.projectStartDate, entry.localDate);
  const tintColor = entry.stories[0]?.color ?? palette.accent;
  const Body = isTextOnly ? DeckQuote : DeckCaption;

  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.card}>
      {isTextOnly ? (
        <LinearGradient
          colors={[applyAlpha(tintColor, TINT_ALPHAS[colorScheme]), applyAlpha(tintColor, 0)]}
          style={styles.tint}
        />
      ) : (
        <DeckPhotos photoIds={entry.photoIds} hasThumbnails={!isCompact} />
      )}
      <View style={[styles.content, isCompact && styles.compact, isTextOnly && styles.textOnly]}>
        <View style={styles.dateRow}>
          {dayNumber !== null && <DayNumber dayNumber={dayNumber} />}
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {`${formatDate(entry.localDate, isCompact ? 'short' : 'shortWithWeekday')} · ${formatTime(entry)}`}
          </AppText>
        </View>
        <Body excerpt={entry} isCompact={isCompact} />
        {entry.stories.length > 0 && <StoryChips stories={entry.stories} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.border,
  },
  tint: { position: 'absolute', inset: 0 },
  content: { gap: spacing.sm, paddingHorizontal: 18, paddingVertical: spacing.lg },
  compact: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: spacing.md },
  textOnly: { flex: 1, paddingTop: spacing.xl },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
