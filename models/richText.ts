import { z } from 'zod';

import { parseJson } from '@/utils/parseJson';

// The ProseMirror document schema of the editor. The two must accept the same nodes and marks.

export type NoteMark =
  { type: 'bold' | 'italic' | 'code' } | { type: 'link'; attrs: { href: string | null } };

export type InlineNode =
  { type: 'text'; text: string; marks?: NoteMark[] } | { type: 'hardBreak'; marks?: NoteMark[] };

export interface ListItemNode {
  type: 'listItem';
  content: BlockNode[];
}

export type TextBlockNode =
  | { type: 'paragraph'; content?: InlineNode[] }
  | { type: 'heading'; attrs: { level: number }; content?: InlineNode[] };

export type ListNode =
  | { type: 'bulletList'; content: ListItemNode[] }
  | { type: 'orderedList'; attrs?: { start: number }; content: ListItemNode[] };

export type BlockNode = TextBlockNode | ListNode;

export interface NoteDocument {
  type: 'doc';
  content: BlockNode[];
}

const marksSchema = z
  .array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal(['bold', 'italic', 'code']) }),
      z.object({ type: z.literal('link'), attrs: z.object({ href: z.string().nullable() }) }),
    ]),
  )
  .optional();

const inlineContentSchema = z
  .array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('text'), text: z.string().min(1), marks: marksSchema }),
      z.object({ type: z.literal('hardBreak'), marks: marksSchema }),
    ]),
  )
  .optional();

const listContentSchema: z.ZodType<ListItemNode[]> = z.lazy(() =>
  z.array(z.object({ type: z.literal('listItem'), content: blockContentSchema })).min(1),
);

const blockContentSchema: z.ZodType<BlockNode[]> = z
  .array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('paragraph'), content: inlineContentSchema }),
      z.object({
        type: z.literal('heading'),
        attrs: z.object({ level: z.int().min(1).max(6) }),
        content: inlineContentSchema,
      }),
      z.object({ type: z.literal('bulletList'), content: listContentSchema }),
      z.object({
        type: z.literal('orderedList'),
        attrs: z.object({ start: z.int().catch(1) }).optional(),
        content: listContentSchema,
      }),
    ]),
  )
  .min(1);

/** Parsing also fixes the key order and drops unused attributes, so equal notes serialize equally. */
export const noteDocumentSchema: z.ZodType<NoteDocument> = z.object({
  type: z.literal('doc'),
  content: blockContentSchema,
});

/** Returns null when `bodyRich` is not a document that the editor can load without loss. */
export function parseNoteDocument(bodyRich: string): NoteDocument | null {
  return parseJson(noteDocumentSchema, bodyRich);
}
