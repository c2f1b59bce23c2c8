import { useMutation } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { useBarWidth } from '@/hooks/useBarWidth';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDeckPage } from '@/hooks/useDeckPage';
import { useNewEntryEffect } from '@/hooks/useNewEntryEffect';
import { useServices } from '@/hooks/useServices';
import { getEntryLabel } from '@/locales/getEntryLabel';
import { findDateAtIndex, getDeckIndex } from '@/models/deck';
import type { EntryListItem } from '@/models/entry';
import type { ActivityDay } from '@/models/project';
import { readDeckIndex } from '@/services/journal/deckQueries';

import { Deck } from './Deck';
import { DeckPager } from './DeckPager';
import { DeckSeekBar } from './DeckSeekBar';

/** In a narrower pane, the pager needs the room of the New entry button's icon. */
const MIN_REGULAR_WIDTH = 360;

interface ProjectDeckProps {
  projectId: string;
  /** Must not be empty. */
  days: ActivityDay[];
  onPressEntry: (entryId: string) => void;
}

/** A project's entries as cards, newest first, with the controls that move through them. */
export function ProjectDeck({ projectId, days, onPressEntry }: ProjectDeckProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const bottomInset = useBottomInset();
  const isNarrow = useBarWidth() < MIN_REGULAR_WIDTH;
  const [requestedIndex, setRequestedIndex] = useState(0);
  const cardCount = sumBy(days, (day) => day.entryCount);
  const index = Math.min(requestedIndex, cardCount - 1);
  const selectedDate = findDateAtIndex(days, index);
  const pageQuery = useDeckPage(projectId, index);
  const actionBarHeight = bottomInset + sizes.button;

  const selectDate = (localDate: string): void => setRequestedIndex(getDeckIndex(days, localDate));
  const { mutate: selectEntry } = useMutation({
    mutationFn: (entry: EntryListItem) => readDeckIndex(database, entry),
    onSuccess: (entryIndex) => setRequestedIndex(entryIndex),
  });
  useNewEntryEffect({ projectId }, selectEntry);

  function selectCard(nextIndex: number): void {
    playHaptic('impact');
    setRequestedIndex(nextIndex);
    const entry = pageQuery.data?.entries[nextIndex - pageQuery.data.startIndex];
    const position = t('cards.position', { position: nextIndex + 1, total: cardCount });
    AccessibilityInfo.announceForAccessibility(
      entry ? `${position}, ${getEntryLabel(entry)}` : position,
    );
  }

  return (
    <>
      <View style={[styles.content, { marginBottom: actionBarHeight }]}>
        <QueryContent query={pageQuery}>
          {(page) => (
            <Deck
              page={page}
              index={index}
              cardCount={cardCount}
              onChangeIndex={selectCard}
              onPressEntry={onPressEntry}
            />
          )}
        </QueryContent>
        {selectedDate ? (
          <DeckSeekBar days={days} selectedDate={selectedDate} onSelectDate={selectDate} />
        ) : null}
      </View>
      <ActionBar layout="split">
        <DeckPager index={index} cardCount={cardCount} onChangeIndex={selectCard} />
        <NewEntryButton projectId={projectId} icon={isNarrow ? undefined : 'create-outline'} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
