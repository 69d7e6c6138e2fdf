import type { FieldValues } from '@paperdesk/contracts';

import { deleteDraft, getDraftId, saveDraft, type DraftKey } from '../drafts';
import type { Library } from '../library';

export function getValuesDraftKey(documentId: string): DraftKey {
  return { kind: 'formValues', documentId };
}

/** Replaces the document's unsaved values at once, and resolves when its draft has followed. */
export function setUnsavedValues(
  library: Library,
  documentId: string,
  values: FieldValues,
): Promise<void> {
  const { formValues, queue } = library;
  const key = getValuesDraftKey(documentId);
  formValues.setValues(documentId, values);
  const storedValues = formValues.getValues(documentId);
  return queue.runExclusive([getDraftId(key)], async () => {
    const isSuperseded = formValues.getValues(documentId) !== storedValues;
    if (isSuperseded) return;
    if (Object.keys(values).length > 0) await saveDraft(library, key, values);
    else await deleteDraft(library, key);
  });
}
