import type { EntryTime, LocalDate } from './localDate';
import type { Note, NoteExcerpt } from './note';
import type { Photo } from './records';
import type { StoryTag } from './story';

export const ENTRY_ORDERS = ['newestFirst', 'oldestFirst'] as const;
export type EntryOrder = (typeof ENTRY_ORDERS)[number];

/** The sort key of an entry. `localDate` comes first, so each date forms one contiguous group. */
export interface EntryCursor {
  localDate: LocalDate;
  occurredAt: number;
  id: string;
}

export type EntryPhoto = Pick<Photo, 'id' | 'width' | 'height' | 'takenAt'>;

/** What lists show of an entry. */
export interface EntryListItem extends EntryTime, NoteExcerpt {
  id: string;
  projectId: string;
  projectName: string;
  projectStartDate: LocalDate;
  photoIds: string[];
  stories: StoryTag[];
}

export interface EntryDetail extends EntryListItem, Note {
  photos: EntryPhoto[];
}
