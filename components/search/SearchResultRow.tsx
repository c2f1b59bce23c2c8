import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { spacing } from '@/constants/theme';
import { openEntry } from '@/hooks/openEntry';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getSnippet } from '@/models/searchHighlights';
import type { SearchHit } from '@/models/searchResults';

import { HighlightedText } from './HighlightedText';

function openResult(entryId: string): void {
  Keyboard.dismiss();
  openEntry(entryId);
}

interface SearchResultRowProps {
  hit: SearchHit;
  terms: string[];
}

export const SearchResultRow = memo(function SearchResultRow({
  hit,
  terms,
}: SearchResultRowProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const isLargeText = useIsLargeText();
  const snippet = getSnippet(hit, terms);
  const [firstStory] = hit.stories;
  const storyNames = hit.stories.map(({ name }) => name).join(', ');
  const date = formatRelativeDate(hit.localDate, 'short');

  return (
    <AppPressable
      aria-label={[hit.title, snippet, storyNames, date].filter(Boolean).join(', ')}
      onPress={() => openResult(hit.id)}
      style={styles.row}
    >
      <View style={styles.text}>
        {hit.title !== null && (
          <AppText variant="headingSmall">
            <HighlightedText text={hit.title} terms={terms} />
          </AppText>
        )}
        {snippet !== '' && (
          <AppText
            variant="bodySmall"
            color={hit.title === null ? 'textPrimary' : 'textSecondary'}
            numberOfLines={3}
          >
            <HighlightedText hasBoldMatches text={snippet} terms={terms} />
          </AppText>
        )}
        <View style={styles.caption}>
          {firstStory && (
            <>
              <ColorDot color={firstStory.color} size={6} />
              <AppText
                variant="caption"
                color="textTertiary"
                numberOfLines={1}
                style={styles.storyNames}
              >
                {storyNames}
              </AppText>
            </>
          )}
          <AppText variant="caption" color="textTertiary" style={styles.date}>
            {firstStory ? `· ${date}` : date}
          </AppText>
        </View>
      </View>
      {hit.firstPhotoId !== null && !isLargeText && (
        <Thumbnail photoId={hit.firstPhotoId} size={76} />
      )}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: 14,
  },
  text: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  storyNames: { flexShrink: 1, marginLeft: 2 },
  date: { flexShrink: 0, maxWidth: '85%' },
});
