import { hexColorSchema, pageIndexSchema, rectSchema } from '@paperdesk/contracts';
import { z } from 'zod';

import { deleteDraft, readDraft, saveDraft, type DraftKey } from '../drafts';
import type { Library } from '../library';

const markSchema = z.object({
  kind: z.enum(['signature', 'date', 'text', 'check', 'cross']),
  /** Glyph outlines to fill if the mark has `text`, otherwise centerlines to stroke. */
  svgPath: z.string(),
  /** The part of the path's coordinate space that fills the placed rectangle. */
  bounds: rectSchema,
  color: hexColorSchema,
  text: z.string().optional(),
});
/** A signature or stamp. It is complete, so it outlives the saved signature that it came from. */
export type Mark = z.infer<typeof markSchema>;

const placedMarkSchema = z.object({
  mark: markSchema,
  pageIndex: pageIndexSchema,
  rect: rectSchema,
});
/** `rect` is in display points. */
export type PlacedMark = z.infer<typeof placedMarkSchema>;

export function getMarksDraftKey(documentId: string): DraftKey {
  return { kind: 'stamps', documentId };
}

/** Returns the marks that were placed on the document and neither applied nor discarded. */
export function readPlacedMarks(library: Library, documentId: string): PlacedMark[] {
  const pageCount = library.store.getRow('documents', documentId)?.pageCount ?? 0;
  const marks = readDraft(library, getMarksDraftKey(documentId), z.array(placedMarkSchema)) ?? [];
  return marks.filter(({ pageIndex }) => pageIndex < pageCount);
}

export function savePlacedMarks(
  library: Library,
  documentId: string,
  marks: readonly PlacedMark[],
): Promise<void> {
  const key = getMarksDraftKey(documentId);
  return marks.length > 0 ? saveDraft(library, key, marks) : deleteDraft(library, key);
}
