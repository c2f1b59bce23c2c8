import { JournalError } from './errors';
import { createNote, type Note } from './note';
import { getNoteRows, type NoteRow } from './noteRows';
import { parseNoteDocument } from './richText';

export type ConflictResolution = 'keepThis' | 'useOther' | 'keepBoth';

export interface ComparedRow {
  row: NoteRow;
  /** Whether the other note has no equal row. */
  isDifferent: boolean;
}

/** The result may exceed the note length limit, as the result of any merge may. */
function concatenateNotes(firstNote: Note, secondNote: Note): Note {
  const firstDocument = parseNoteDocument(firstNote.bodyRich);
  const secondDocument = parseNoteDocument(secondNote.bodyRich);
  if (!firstDocument || !secondDocument) {
    throw new JournalError('noteUnsupported', 'Concatenating an unsupported bodyRich loses nodes');
  }
  return createNote({
    type: 'doc',
    content: [...firstDocument.content, { type: 'paragraph' }, ...secondDocument.content],
  });
}

export function getResolvedNote(
  resolution: ConflictResolution,
  currentNote: Note,
  otherNote: Note,
): Note {
  if (resolution === 'keepBoth') return concatenateNotes(currentNote, otherNote);
  return resolution === 'keepThis' ? currentNote : otherNote;
}

export function compareNoteRows(note: Note, otherNote: Note): ComparedRow[] {
  const otherRows = new Set(getNoteRows(otherNote).map((row) => JSON.stringify(row)));
  return getNoteRows(note).map((row) => ({
    row,
    isDifferent: !otherRows.has(JSON.stringify(row)),
  }));
}
