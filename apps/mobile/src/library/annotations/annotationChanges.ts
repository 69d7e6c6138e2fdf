import { z } from 'zod';

import { rowSchemas, type AnnotationRow } from '../schema';

/** A document's annotations in drawing order. An unchanged row keeps its identity. */
export type Annotations = readonly AnnotationRow[];

export const annotationChangesSchema = z.object({
  changedRows: z.array(rowSchemas.annotations),
  deletedIds: z.array(z.string()),
});
export type AnnotationChanges = z.infer<typeof annotationChangesSchema>;

export function diffAnnotations(saved: Annotations, edited: Annotations): AnnotationChanges {
  const savedRows = new Set(saved);
  const editedIds = new Set(edited.map(({ id }) => id));
  return {
    changedRows: edited.filter((row) => !savedRows.has(row)),
    deletedIds: saved.map(({ id }) => id).filter((id) => !editedIds.has(id)),
  };
}

/** A changed row keeps its index, and a new row is appended. */
export function applyChanges(
  annotations: Annotations,
  { changedRows = [], deletedIds = [] }: Partial<AnnotationChanges>,
): Annotations {
  const rowsById = new Map([...annotations, ...changedRows].map((row) => [row.id, row]));
  for (const id of deletedIds) rowsById.delete(id);
  return [...rowsById.values()];
}

export function hasChanges({ changedRows, deletedIds }: AnnotationChanges): boolean {
  return changedRows.length > 0 || deletedIds.length > 0;
}

/** Returns true if the thumbnail, which shows the first page, is stale after `changes`. */
export function changesFirstPage(saved: Annotations, changes: AnnotationChanges): boolean {
  const deletedRows = saved.filter(({ id }) => changes.deletedIds.includes(id));
  return [...changes.changedRows, ...deletedRows].some(({ pageIndex }) => pageIndex === 0);
}
