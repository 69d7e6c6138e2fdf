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
import { fitFieldText } from './fitFieldText';
import type { FormState } from './useForm';

/** The bundled fonts cover it, so it needs no check by the engine. */
const ASCII_TEXT = /^[\n -~]*$/;
const CHECK_FAILURE = "This text couldn't be checked. Change it to try again.";

interface TextEdit {
  field: FormField;
  /** As typed, so it may be invalid or differ from the stored value. */
  text: string;
  /** The field's value before the first keystroke. */
  initialValue: FieldValue;
}

export interface FieldEditor {
  /** Returns the value to display. Text is as typed, so it may be invalid. */
  getValue: (field: FormField) => FieldValue;
  setValue: (field: FormField, value: FieldValue) => void;
  /** Stores `text` if it is valid. Otherwise the field reverts to its value before the edit. */
  typeText: (entry: EditableField, text: string) => void;
  /** Why the typed text is invalid. */
  problem: string | undefined;
  /** Names the stored value if it differs visibly from the typed text. */
  hint: string | undefined;
  /** True while the typed text is neither stored nor rejected. */
  isChecking: boolean;
  /** Waits for the check of the typed text, and ends the edit. Resolves false if it is invalid. */
  finishEdit: () => Promise<boolean>;
}

function describeFittedText({ field, text }: TextEdit): string | undefined {
  const value = fitFieldText(field, text);
  return value.trim() === text.trim() ? undefined : `Filled in as ${value}`;
}

export function useFieldEditor(documentId: string, form: FormState): FieldEditor {
  const { library, engine } = useServices();
  const { reportError } = useOverlays();
  const [edit, setEdit] = useState<TextEdit>();
  const [problem, setProblem] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  // A keystroke can arrive while the engine checks the text before it.
  const latestCheck = useRef<Promise<string | undefined>>(undefined);

  function getStoredValue(field: FormField): FieldValue {
    return getUnsavedValue(form.unsavedValues, field) ?? field.value;
  }

  function storeValue(field: FormField, value: FieldValue): void {
    const values = applyFieldEdit(
      library.formValues.getValues(documentId),
      form.fields,
      field,
      value,
    );
    setUnsavedValues(library, documentId, values).catch(reportError);
  }

  function acceptValue(field: FormField, value: FieldValue): void {
    latestCheck.current = undefined;
    setIsChecking(false);
    setProblem(undefined);
    storeValue(field, value);
  }

  /** The last valid value is only a prefix of the typed text, such as a truncated number. */
  function rejectText({ field, initialValue }: TextEdit, reason: string): void {
    setIsChecking(false);
    setProblem(reason);
    storeValue(field, initialValue);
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
    const initialValue = edit?.field === field ? edit.initialValue : getStoredValue(field);
    const newEdit = { field, text, initialValue };
    setEdit(newEdit);
    const value = fitFieldText(field, text);
    if (ASCII_TEXT.test(value) && !findExceededLength(field, value)) {
      return acceptValue(field, value);
    }
    setIsChecking(true);
    const check: Promise<string | undefined> = findProblem(entry, value).then((foundProblem) => {
      if (latestCheck.current !== check) return latestCheck.current;
      if (foundProblem === undefined) acceptValue(field, value);
      else rejectText(newEdit, foundProblem);
      return foundProblem;
    });
    latestCheck.current = check;
  }

  return {
    getValue: (field) => (edit?.field === field ? edit.text : getStoredValue(field)),
    setValue(field, value) {
      setEdit(undefined);
      acceptValue(field, value);
    },
    typeText,
    problem,
    hint: edit && describeFittedText(edit),
    isChecking,
    async finishEdit() {
      const isValid = (await latestCheck.current) === undefined;
      if (isValid) setEdit(undefined);
      return isValid;
    },
  };
}
