import type { FormEdit } from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { saveForm } from '../forms/saveForm';
import type { Library } from '../library';
import { getMarksDraftKey } from './placedMarks';

/**
 * Writes signatures, stamps and the unsaved field values in one edit, and deletes their drafts. A
 * failure leaves the document unchanged.
 */
export function signDocument(
  library: Library,
  documentId: string,
  additions: Partial<Omit<FormEdit, 'fieldValues'>>,
  options?: CallOptions,
): Promise<void> {
  const draftKey = getMarksDraftKey(documentId);
  return saveForm(library, documentId, { ...additions, operation: 'sign', draftKey }, options);
}
