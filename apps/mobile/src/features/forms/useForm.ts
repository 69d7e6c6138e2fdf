import type { FieldValues, Form } from '@paperdesk/contracts';
import { useMemo, useSyncExternalStore } from 'react';

import { listEditableFields, type EditableField } from '../../library/forms/editableFields';
import { useServices } from '../../services/services';
import { useEngineQuery } from '../../services/useEngineQuery';
import type { DocumentSource } from '../viewer/useDocumentSource';

export interface FormState {
  isLoading: boolean;
  xfaKind: Form['xfaKind'];
  /** Empty while loading, and if the form cannot be read. */
  fields: readonly EditableField[];
  unsavedValues: FieldValues;
}

export function useForm({ document, inputFile, info: { pages } }: DocumentSource): FormState {
  const { formValues } = useServices().library;
  const { result: form, isPending } = useEngineQuery('readForm', { inputFile });
  const unsavedValues = useSyncExternalStore(formValues.addListener, () =>
    formValues.getValues(document.id),
  );
  const fields = useMemo(() => (form ? listEditableFields(form, pages) : []), [form, pages]);
  return { isLoading: isPending, xfaKind: form?.xfaKind ?? 'none', fields, unsavedValues };
}
