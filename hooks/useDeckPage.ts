import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { DeckPage } from '@/models/deck';
import { readDeckPage } from '@/services/journal/deckQueries';

import { useRecordQuery } from './useRecordQuery';

const BLOCK_SIZE = 10;

/** Loads the block of entries that contains `index`, and the block on each side of it. */
export function useDeckPage(projectId: string, index: number): UseQueryResult<DeckPage> {
  const startIndex = Math.max(0, Math.floor(index / BLOCK_SIZE) - 1) * BLOCK_SIZE;
  return useRecordQuery(
    ['deckPage', projectId, startIndex],
    (database) => readDeckPage(database, { projectId, startIndex, limit: 3 * BLOCK_SIZE }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
