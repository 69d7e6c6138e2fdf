import type { z } from 'zod';

import { commitChanges } from './commitChanges';
import type { Library } from './library';
import { deleteRow, putRow } from './rowChanges';
import type { DraftRow } from './schema';

/** Identifies a draft. The image draft has a null `documentId`. */
export type DraftKey = Pick<DraftRow, 'kind' | 'documentId'>;

export function getDraftId({ kind, documentId }: DraftKey): string {
  return documentId === null ? kind : `${kind}:${documentId}`;
}

/** Returns the draft's content, or undefined if there is none or `schema` rejects it. */
export function readDraft<Content>(
  library: Library,
  key: DraftKey,
  schema: z.ZodType<Content>,
): Content | undefined {
  const draft = library.store.getRow('drafts', getDraftId(key));
  return draft && schema.safeParse(draft.content).data;
}

/**
 * Stores `content` as JSON, and keeps the files at `filePaths` as long as the draft lists them.
 * Stores nothing for a protected or deleted document.
 */
export function saveDraft(
  library: Library,
  key: DraftKey,
  content: unknown,
  filePaths: string[] = [],
): Promise<void> {
  return commitChanges(library, () => {
    if (key.documentId !== null) {
      const document = library.store.getRow('documents', key.documentId);
      if (document === undefined || document.isProtected) return [];
    }
    const updatedAt = new Date().toISOString();
    return [putRow('drafts', { ...key, id: getDraftId(key), content, filePaths, updatedAt })];
  });
}

/** Deletes the draft and its files. */
export function deleteDraft(library: Library, key: DraftKey): Promise<void> {
  return commitChanges(library, () => [deleteRow('drafts', getDraftId(key))]);
}
