import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { fonts } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { highlightTerms } from '@/models/searchHighlights';

interface HighlightedTextProps {
  text: string;
  terms: string[];
  hasBoldMatches?: boolean;
}

/** The spans of `text`, for use inside an `AppText`. */
export function HighlightedText({ text, terms, hasBoldMatches }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return highlightTerms(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={[styles.match, hasBoldMatches && styles.bold]}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  match: { borderRadius: 3, color: palette.accent, backgroundColor: palette.accentMuted },
  bold: { fontFamily: fonts.sansSemiBold },
}));
