import { findExceededLength, type FieldValue, type FormField } from '@paperdesk/contracts';
import { useRef, useState } from 'react';

import {
  applyFieldEdit,
  getUnsavedValue,
  type EditableField,
} from '../../library/forms/editableFields';
import { setUnsavedValues } from '../../library/forms/unsavedValues';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { describeUnsupportedCharacters } from './fieldText';
import type { FormState } from './useForm';

/** The bundled fonts cover it, so it needs no check by the engine. */
const ASCII_TEXT = /^[\n -~]*$/;
const CHECK_FAILURE = "This text couldn't be checked. Change it to try again.";

export interface FieldEditor {
  /** Returns the value to display. Text is as typed, so it may be invalid. */
  getValue: (field: FormField) => FieldValue;
  setValue: (field: FormField, value: FieldValue) => void;
  /** Stores `text` if it is valid. Otherwise the field reverts to its value in the file. */
  typeText: (entry: EditableField, text: string) => void;
  /** Why the typed text is invalid. */
  problem: string | undefined;
  /** Resolves, once the typed text has been checked, with whether it is valid. */
  waitForCheck: () => Promise<boolean>;
}

export function useFieldEditor(documentId: string, form: FormState): FieldEditor {
  const { library, engine } = useServices();
  const { reportError } = useOverlays();
  const [uncheckedText, setUncheckedText] = useState<{ field: FormField; text: string }>();
  const [problem, setProblem] = useState<string>();
  // A keystroke can arrive while the engine checks the text before it.
  const latestCheck = useRef<Promise<string | undefined>>(undefined);

  function storeValue(field: FormField, value: FieldValue): void {
    const values = applyFieldEdit(
      library.formValues.getValues(documentId),
      form.fields,
      field,
      value,
    );
    setUnsavedValues(library, documentId, values).catch(reportError);
  }

  function setValue(field: FormField, value: FieldValue): void {
    latestCheck.current = undefined;
    setUncheckedText(undefined);
    setProblem(undefined);
    storeValue(field, value);
  }

  /** The last valid value is only a prefix of the typed text, such as a truncated number. */
  function rejectText(field: FormField, reason: string): void {
    setProblem(reason);
    storeValue(field, field.value);
  }

  async function findProblem(
    { field, widget }: EditableField,
    value: string,
  ): Promise<string | undefined> {
    const limit = findExceededLength(field, value);
    if (limit !== undefined) return `This field takes up to ${formatCount(limit, 'character')}.`;
    try {
      const params = { field, widget, value };
      const outline = await engine.call('layoutField', params, { priority: 'high' });
      return describeUnsupportedCharacters(outline.unsupportedCharacters);
    } catch (error) {
      reportError(error);
      return CHECK_FAILURE;
    }
  }

  function typeText(entry: EditableField, text: string): void {
    const { field } = entry;
    if (ASCII_TEXT.test(text) && !findExceededLength(field, text)) return setValue(field, text);
    setUncheckedText({ field, text });
    const check: Promise<string | undefined> = findProblem(entry, text).then((foundProblem) => {
      if (latestCheck.current !== check) return latestCheck.current;
      if (foundProblem === undefined) setValue(field, text);
      else rejectText(field, foundProblem);
      return foundProblem;
    });
    latestCheck.current = check;
  }

  return {
    getValue: (field) =>
      uncheckedText?.field === field
        ? uncheckedText.text
        : (getUnsavedValue(form.unsavedValues, field) ?? field.value),
    setValue,
    typeText,
    problem,
    waitForCheck: async () => (await latestCheck.current) === undefined,
  };
}
