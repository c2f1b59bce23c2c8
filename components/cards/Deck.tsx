import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';
import { useDeckSwipe } from '@/hooks/useDeckSwipe';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import type { DeckPage } from '@/models/deck';

import { DeckCard } from './DeckCard';
import { DeckSlot } from './DeckSlot';

const CARD_WIDTH_RATIO = 0.77;
const MAX_CARD_WIDTH = 480;
const MAX_CARD_HEIGHT = 760;
/** At the default text size, a lower card uses the compact layout. */
const MIN_REGULAR_HEIGHT = 400;
/** Cards mounted on each side of the current one. */
const OVERSCAN_COUNT = 2;
/** In cards. */
const SETTLED_DISTANCE = 0.02;

interface DeckProps {
  page: DeckPage;
  index: number;
  cardCount: number;
  onChangeIndex: (index: number) => void;
  onPressEntry: (entryId: string) => void;
}

export function Deck({
  page,
  index,
  cardCount,
  onChangeIndex,
  onPressEntry,
}: DeckProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(MAX_CARD_HEIGHT);
  const deckWidth = usePaneWidth();
  const cardWidth = Math.min(Math.round(deckWidth * CARD_WIDTH_RATIO), MAX_CARD_WIDTH);
  const stride = cardWidth + spacing.xs;
  const { gesture, position } = useDeckSwipe({ index, cardCount, stride, onChangeIndex });
  const mountedIndexes = range(
    Math.max(0, index - OVERSCAN_COUNT),
    Math.min(cardCount, index + OVERSCAN_COUNT + 1),
  );

  function pressCard(cardIndex: number, entryId: string): void {
    // A touch that ends while the deck moves belongs to a swipe.
    if (Math.abs(position.get() - index) > SETTLED_DISTANCE) return;
    if (cardIndex === index) onPressEntry(entryId);
    else onChangeIndex(cardIndex);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.deck}
      >
        {mountedIndexes.map((cardIndex) => {
          const entry = page.entries[cardIndex - page.startIndex];
          const isCurrent = cardIndex === index;
          return (
            <DeckSlot
              key={cardIndex}
              index={cardIndex}
              isCurrent={isCurrent}
              position={position}
              layout={{ deckWidth, cardWidth, stride, cardCount }}
            >
              {entry && (
                <DeckCard
                  entry={entry}
                  isCompact={height < MIN_REGULAR_HEIGHT * fontScale}
                  onPress={() => pressCard(cardIndex, entry.id)}
                />
              )}
            </DeckSlot>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ deck: { flex: 1, maxHeight: MAX_CARD_HEIGHT } });
