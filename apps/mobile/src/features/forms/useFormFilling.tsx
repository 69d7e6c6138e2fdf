import { getPageGeometry } from '@paperdesk/geometry';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  findFieldAt,
  getUnsavedValue,
  toggleOption,
  type EditableField,
} from '../../library/forms/editableFields';
import { useStackNavigation } from '../../navigation/routes';
import { useRows } from '../../services/libraryHooks';
import { useDiscardConfirmation } from '../../ui/overlays/useDiscardConfirmation';
import { useTask } from '../../ui/overlays/useTask';
import { spacing } from '../../ui/theme';
import { useIsScreenReaderEnabled } from '../../ui/useIsScreenReaderEnabled';
import type { PageLayer } from '../viewer/pageLayers';
import type { PagePoint } from '../viewer/pageLayout';
import type { DocumentSource } from '../viewer/useDocumentSource';
import type { PageViewController } from '../viewer/usePageView';
import { AccessibleFields } from './AccessibleFields';
import { FieldBar } from './FieldBar';
import { createFieldLayer } from './fieldLayer';
import { FormNotice } from './FormNotice';
import { useFieldEditor } from './useFieldEditor';
import { useFieldFocus } from './useFieldFocus';
import { useFieldOutlines } from './useFieldOutlines';
import { useForm } from './useForm';

/** In dp. A larger one would take the taps on links beside a field. */
const TAP_TOLERANCE = spacing.md;

interface FormFilling {
  layer: PageLayer;
  /** Replaces the toolbar while a field has the focus. */
  fieldBar: ReactElement | undefined;
  /** Goes above the toolbar. */
  notice: ReactElement;
  /** While true, printing, exporting or another tool would omit the typed text. */
  hasInvalidText: boolean;
  closeFieldBar: () => void;
}

/** Lets the Viewer fill the document's form. */
export function useFormFilling(
  source: DocumentSource,
  controller: PageViewController,
): FormFilling {
  const documentId = source.document.id;
  const { pages } = source.info;
  const navigation = useStackNavigation();
  const isScreenFocused = useIsFocused();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const hasSignature = useRows('signatures').length > 0;
  const runTask = useTask();
  const form = useForm(source);
  const outlines = useFieldOutlines(form);
  const editor = useFieldEditor(documentId, form);
  const focus = useFieldFocus(documentId, form, editor, controller);
  const { focusedField, focusField, tabStops } = focus;
  const hasInvalidText = editor.problem !== undefined;
  useDiscardConfirmation(hasInvalidText, {
    title: 'Leave without this text?',
    message: editor.problem ?? '',
  });
  // Leaving during the check would save the text as it was before the last keystrokes.
  usePreventRemove(editor.isChecking && !hasInvalidText, ({ data }) =>
    runTask(async () => {
      if (await editor.finishEdit()) navigation.dispatch(data.action);
    }),
  );

  function signField({ pageIndex, widget }: EditableField): void {
    const params = { documentId, pageIndex, widgetId: widget.id };
    const routeName = hasSignature ? 'Sign' : 'SignaturePad';
    focusField(undefined, { onFocus: () => navigation.navigate(routeName, params) });
  }

  function activateField(entry: EditableField): void {
    const { field } = entry;
    const { optionValue } = entry.widget;
    if (field.type === 'signature') return signField(entry);
    if (optionValue === undefined) return focusField(entry);
    focusField(entry, {
      // A zoom would move the neighboring boxes away from under the finger.
      keepsZoom: true,
      onFocus: () =>
        editor.setValue(field, toggleOption(field, editor.getValue(field), optionValue)),
    });
  }

  function handleTap(pagePoint: PagePoint): boolean {
    const entry = findFieldAt(form.fields, pagePoint, TAP_TOLERANCE / pagePoint.scale);
    if (entry) activateField(entry);
    return entry !== undefined;
  }

  function renderAccessibleFields(pageIndex: number): ReactElement {
    return (
      <AccessibleFields
        controller={controller}
        pageIndex={pageIndex}
        page={getPageGeometry(pages, pageIndex)}
        fields={form.fields}
        editor={editor}
        onActivate={activateField}
      />
    );
  }

  function renderFieldBar(entry: EditableField): ReactElement {
    const outline = outlines.get(entry.widget.id);
    const unsavedValue = getUnsavedValue(form.unsavedValues, entry.field);
    return (
      <FieldBar
        entry={entry}
        editor={editor}
        focus={focus}
        isClipped={outline !== undefined && outline.value === unsavedValue && outline.isClipped}
        onSign={() => signField(entry)}
      />
    );
  }

  return {
    layer: {
      ...createFieldLayer(form, outlines, pages, focusedField),
      renderPageViews: isScreenReaderEnabled ? renderAccessibleFields : undefined,
      onTap: handleTap,
    },
    // Under another screen, the bar would keep the keyboard and the back button.
    fieldBar: isScreenFocused && focusedField ? renderFieldBar(focusedField) : undefined,
    hasInvalidText,
    closeFieldBar: () => focusedField && focusField(undefined),
    notice: (
      <FormNotice
        documentId={documentId}
        form={form}
        fieldCount={tabStops.length}
        onStart={() => focusField(tabStops[0])}
      />
    ),
  };
}
