import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from 'es-toolkit';

import { DELETION_RETENTION_DAYS } from './limits';
import type { EntryTime } from './localDate';
import type { NoteExcerpt } from './note';

export const DELETION_RETENTION_MS = DELETION_RETENTION_DAYS * millisecondsInDay;

interface DeletedItemFields {
  id: string;
  /** When this device learned of the deletion. */
  deletedAt: number;
  daysLeft: number;
  photoCount: number;
  /** The project's cover or the entry's first photo. */
  thumbnailPhotoId: string | null;
}

export interface DeletedProject extends DeletedItemFields {
  type: 'project';
  name: string;
  entryCount: number;
}

export interface DeletedEntry extends DeletedItemFields, EntryTime, NoteExcerpt {
  type: 'entry';
  projectId: string;
  projectName: string;
}

export type DeletedItem = DeletedProject | DeletedEntry;

/** Rounds up, so the result is 0 only when the next purge removes the record. */
export function calculateDaysLeft(deletedAt: number): number {
  const remainingMs = deletedAt + DELETION_RETENTION_MS - Date.now();
  return clamp(Math.ceil(remainingMs / millisecondsInDay), 0, DELETION_RETENTION_DAYS);
}
