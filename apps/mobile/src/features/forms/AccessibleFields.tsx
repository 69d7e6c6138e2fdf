import { isButtonOn, listSelectedValues, type PageGeometry } from '@paperdesk/contracts';
import type { ReactElement } from 'react';

import type { EditableField } from '../../library/forms/editableFields';
import { AccessibleArea, getAreaStyle } from '../reading/AccessibleArea';
import { PageAnchor } from '../viewer/PageAnchor';
import type { PageViewController } from '../viewer/usePageView';
import { getFieldLabel } from './fieldText';
import type { FieldEditor } from './useFieldEditor';

interface AccessibleFieldsProps {
  controller: PageViewController;
  pageIndex: number;
  page: PageGeometry;
  fields: readonly EditableField[];
  editor: FieldEditor;
  onActivate: (entry: EditableField) => void;
}

function describeValue({ field, widget }: EditableField, editor: FieldEditor): string {
  const value = editor.getValue(field);
  const state = isButtonOn(widget, value) ? 'checked' : 'not checked';
  if (field.type === 'checkbox') return state;
  if (field.type === 'radio') return `${widget.optionValue}, ${state}`;
  const labels = listSelectedValues(value).map((text) =>
    field.isPassword
      ? 'hidden'
      : (field.options.find((option) => option.value === text)?.label ?? text),
  );
  return labels.join(', ') || 'empty';
}

/** Exposes a page's fields and their values to screen readers. */
export function AccessibleFields({
  controller,
  pageIndex,
  page,
  fields,
  editor,
  onActivate,
}: AccessibleFieldsProps): ReactElement {
  const pageRect = { x: 0, y: 0, width: page.width, height: page.height };
  return (
    <PageAnchor controller={controller} target={{ pageIndex, rect: pageRect }}>
      {fields
        .filter((entry) => entry.pageIndex === pageIndex)
        .map((entry) => (
          <AccessibleArea
            key={entry.widget.id}
            role="button"
            label={`${getFieldLabel(entry.field)}: ${describeValue(entry, editor)}`}
            onActivate={() => onActivate(entry)}
            style={getAreaStyle(entry.widget.rect, page)}
          />
        ))}
    </PageAnchor>
  );
}
