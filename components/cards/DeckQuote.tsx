import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { UserText } from '@/components/ui/UserText';
import { MAX_BAR_FONT_SCALE, spacing, typography } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { NoteExcerpt } from '@/models/note';
import { getMaxFontScale } from '@/utils/getMaxFontScale';

interface DeckQuoteProps {
  excerpt: NoteExcerpt;
  isCompact: boolean;
}

/** The body of a card without photos: as many whole lines of the note as fit. */
export function DeckQuote({ excerpt: { title, preview }, isCompact }: DeckQuoteProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [headingHeight, setHeadingHeight] = useState(0);
  const variant = isCompact ? 'quote' : 'quoteLarge';
  const lineHeight =
    Number(typography[variant].lineHeight) * Math.min(fontScale, getMaxFontScale(variant));
  const lineCount = Math.max(1, Math.floor((height - headingHeight) / lineHeight));

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.body}>
      <View onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}>
        {title ? (
          <UserText
            variant={isCompact ? 'title' : 'display'}
            numberOfLines={isCompact ? 2 : 3}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </UserText>
        ) : null}
        <View style={styles.rule} />
      </View>
      <UserText variant={variant} numberOfLines={height > 0 ? lineCount : undefined}>
        {preview}
      </UserText>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  body: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  rule: { width: 30, height: 1, marginVertical: spacing.md, backgroundColor: palette.accent },
}));
