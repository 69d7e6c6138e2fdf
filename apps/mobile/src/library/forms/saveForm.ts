import {
  getErrorCode,
  type FieldValues,
  type FormEdit,
  type InputFile,
} from '@paperdesk/contracts';

import type { CallOptions } from '../../engine/engineClient';
import { getDraftId } from '../drafts';
import type { Library } from '../library';
import { replaceDocumentFile, type DocumentEdit } from '../replaceDocumentFile';
import { deleteRow } from '../rowChanges';
import { getMarksDraftKey } from '../signatures/placedMarks';
import { getValuesDraftKey, setUnsavedValues } from './unsavedValues';

interface FormSave extends Partial<Omit<FormEdit, 'fieldValues'>> {
  operation: 'fill' | 'sign';
}

/** A draft can outlive its fields, for example if an earlier version of the file was restored. */
async function omitStaleValues(
  { engine }: Library,
  inputFile: InputFile,
  values: FieldValues,
): Promise<FieldValues> {
  const { fields } = await engine.call('readForm', { inputFile });
  const names = new Set(fields.filter(({ isReadOnly }) => !isReadOnly).map(({ name }) => name));
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.has(name)));
}

function mayChangeFirstPage(
  values: FieldValues,
  { signatures = [], textStamps = [], makesReadOnly }: Partial<FormEdit>,
): boolean {
  // In a form with /NeedAppearances, either one regenerates the appearance of every field.
  if (Object.keys(values).length > 0 || makesReadOnly) return true;
  return [...signatures, ...textStamps].some(({ pageIndex }) => pageIndex === 0);
}

/** Writes the unsaved values and `additions` as one version. After a failure they stay unsaved. */
export async function saveForm(
  library: Library,
  documentId: string,
  { operation, ...additions }: FormSave,
  options?: CallOptions,
): Promise<void> {
  const values = library.formValues.getValues(documentId);
  const draftKeys = [getValuesDraftKey(documentId)];
  if (operation === 'sign') draftKeys.push(getMarksDraftKey(documentId));
  const edit: DocumentEdit = {
    operation,
    keepsFirstPage: !mayChangeFirstPage(values, additions),
    async writeFile({ inputFile, outputPath }) {
      const params = { ...additions, inputFile, outputPath };
      try {
        await library.engine.call('fillForm', { ...params, fieldValues: values }, options);
      } catch (error) {
        // Stale values are rare, and finding them takes about as long as filling the form.
        if (getErrorCode(error) !== 'invalid_request') throw error;
        const fieldValues = await omitStaleValues(library, inputFile, values);
        await library.engine.call('fillForm', { ...params, fieldValues }, options);
      }
    },
    getChanges: () => draftKeys.map((key) => deleteRow('drafts', getDraftId(key))),
  };
  await replaceDocumentFile(library, documentId, edit, options);

  const laterEntries = Object.entries(library.formValues.getValues(documentId)).filter(
    ([name, value]) => value !== values[name],
  );
  // The edit is committed, so a failed draft write must not be reported as its failure.
  await setUnsavedValues(library, documentId, Object.fromEntries(laterEntries)).catch(
    () => undefined,
  );
}

/**
 * Writes the document's unsaved values, if it has any, into its file. The write is queued
 * synchronously, so it precedes every later operation on the document.
 */
export async function saveFormValues(library: Library, documentId: string): Promise<void> {
  const { pendingSaves } = library.formValues;
  const values = library.formValues.getValues(documentId);
  if (Object.keys(values).length === 0) return;
  const save =
    pendingSaves.get(values) ??
    saveForm(library, documentId, { operation: 'fill' }).finally(() => pendingSaves.delete(values));
  pendingSaves.set(values, save);
  await save;
}

/** Like `queue.runExclusive`, but saves the documents' values first and rejects if that fails. */
export function runWithSavedValues<Result>(
  library: Library,
  documentIds: readonly string[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const saves = Promise.allSettled(documentIds.map((id) => saveFormValues(library, id)));
  return library.queue.runExclusive(documentIds, async () => {
    for (const save of await saves) if (save.status === 'rejected') throw save.reason;
    return operation();
  });
}
