import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

/** From this count, the position needs smaller text to fit beside the New entry button. */
const MIN_LONG_COUNT = 100;

interface DeckPagerProps {
  index: number;
  cardCount: number;
  onChangeIndex: (index: number) => void;
}

export function DeckPager({ index, cardCount, onChangeIndex }: DeckPagerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('cards.previous')}
        disabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
      />
      <AppText
        variant={cardCount < MIN_LONG_COUNT ? 'bodySmallMedium' : 'captionMedium'}
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.position}
      >
        {t('cards.position', { position: index + 1, total: cardCount })}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('cards.next')}
        disabled={index === cardCount - 1}
        onPress={() => onChangeIndex(index + 1)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  pager: {
    minHeight: sizes.button,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
  position: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
