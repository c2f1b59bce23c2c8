import type { EntryListItem } from './entry';

export interface SearchHit extends Pick<
  EntryListItem,
  'id' | 'projectId' | 'projectName' | 'localDate' | 'title' | 'stories'
> {
  bodyPlain: string;
  firstPhotoId: string | null;
}

export interface SearchPage {
  /** The normalized terms that produced this page. */
  terms: string[];
  /** The match count of the whole search by project id. Projects without a match are absent. */
  matchCounts: Record<string, number>;
  /** Grouped by project, and newest first within each. */
  hits: SearchHit[];
  /** Null on the last page. */
  nextOffset: number | null;
}

/** The pages that have loaded, as one list. */
export type SearchResults = Omit<SearchPage, 'nextOffset'>;
