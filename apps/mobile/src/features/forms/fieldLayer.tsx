import {
  isButtonOn,
  LIST_HIGHLIGHT_COLOR,
  type FieldOutline,
  type PageGeometry,
} from '@paperdesk/contracts';
import {
  getPageGeometry,
  getPdfToDisplayMatrix,
  getUprightFrame,
  inflateRect,
  multiplyMatrices,
} from '@paperdesk/geometry';
import { Group, Path, Rect, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { getUnsavedValue, type EditableField } from '../../library/forms/editableFields';
import { pageColors } from '../../ui/theme';
import type { PageLayer } from '../viewer/pageLayers';
import { convertToSkiaMatrix } from '../viewer/skiaTransforms';
import type { FieldOutlines } from './useFieldOutlines';
import type { FormState } from './useForm';

/** Blue, as in other readers: forms use gray for the boxes that must stay empty. */
const TINT_COLOR = 'rgba(61, 110, 255, 0.17)';
/** In points. */
const FOCUS_STROKE_WIDTH = 1.5;
/** Keeps a box that is printed on the page, around the widget, visible. */
const MIN_COVER_INSET = 0.5;

function showsStoredValue({ field, widget }: EditableField): boolean {
  if (widget.optionValue !== undefined) return isButtonOn(widget, field.value);
  return field.type === 'list' || field.value !== '';
}

interface UnsavedValueProps {
  entry: EditableField;
  outline: FieldOutline;
  page: PageGeometry;
}

/** The page image has the stored value, so that is covered first. */
function UnsavedValue({ entry, outline, page }: UnsavedValueProps): ReactElement {
  const { field, widget } = entry;
  const { width, height, matrix } = getUprightFrame(widget, page.rotationDegrees);
  const widgetToDisplay = multiplyMatrices(matrix, getPdfToDisplayMatrix(page));
  const coverInset = Math.max(widget.borderWidth, MIN_COVER_INSET);
  return (
    <Group matrix={convertToSkiaMatrix(widgetToDisplay)} clip={{ x: 0, y: 0, width, height }}>
      {showsStoredValue(entry) && (
        <RoundedRect
          {...inflateRect({ x: 0, y: 0, width, height }, -coverInset)}
          r={field.type === 'radio' && (widget.markShape ?? 'circle') === 'circle' ? height / 2 : 0}
          color={widget.backgroundColor ?? pageColors.paper}
        />
      )}
      {outline.highlights.map((rect) => (
        <Rect key={rect.y} {...rect} color={LIST_HIGHLIGHT_COLOR} />
      ))}
      {outline.svgPath !== '' && <Path path={outline.svgPath} color={widget.textColor} />}
    </Group>
  );
}

/** Tints the editable fields, draws their unsaved values and outlines `focusedField`. */
export function createFieldLayer(
  { fields, unsavedValues }: FormState,
  outlines: FieldOutlines,
  pages: readonly PageGeometry[],
  focusedField?: EditableField,
): PageLayer {
  if (fields.length === 0) return {};

  function renderField(entry: EditableField): ReactElement {
    const { field, widget, pageIndex, rect } = entry;
    const isUnsaved = getUnsavedValue(unsavedValues, field) !== undefined;
    const outline = isUnsaved ? outlines.get(widget.id) : undefined;
    return (
      <Group key={widget.id}>
        {outline && (
          <UnsavedValue entry={entry} outline={outline} page={getPageGeometry(pages, pageIndex)} />
        )}
        {field === focusedField?.field ? (
          <Rect
            {...inflateRect(rect, FOCUS_STROKE_WIDTH / 2)}
            style="stroke"
            strokeWidth={FOCUS_STROKE_WIDTH}
            color={pageColors.accent}
          />
        ) : (
          <Rect {...rect} color={TINT_COLOR} />
        )}
      </Group>
    );
  }

  return {
    renderPageOverlay: (pageIndex) =>
      fields.filter((entry) => entry.pageIndex === pageIndex).map(renderField),
  };
}
