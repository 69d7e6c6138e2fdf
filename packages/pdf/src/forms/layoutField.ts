import {
  isButtonOn,
  listSelectedValues,
  type FieldValue,
  type FormField,
  type FormWidget,
  type Rect,
} from '@paperdesk/contracts';
import { clampValue, getRotatedSize } from '@paperdesk/geometry';

import type { LoadFont } from '../text/fonts';
import { layoutMark } from './buttonMark';
import {
  alignLayout,
  AUTO_FONT_SIZE,
  FIELD_LINE_HEIGHT_EM,
  getContentSize,
  layoutComb,
  layoutLine,
  layoutMultiline,
  layoutSingleLine,
  type FieldText,
} from './layoutFieldText';

/** The content of a widget, in points from its upright top left corner, y downward. */
export interface FieldLayout extends FieldText {
  /** The selected rows of a list. */
  highlights?: Rect[];
  /** The outline of a selected button's mark. */
  markPath?: string;
}

/** Scrolls by the least number of rows that shows the selection. */
async function layoutList(
  loadFont: LoadFont,
  { options }: FormField,
  widget: FormWidget,
  selectedValues: readonly string[],
): Promise<FieldLayout> {
  const fontSize = widget.fontSize || AUTO_FONT_SIZE;
  const rowHeight = fontSize * FIELD_LINE_HEIGHT_EM;
  const rowCount = Math.max(1, Math.floor(getContentSize(widget).height / rowHeight));
  const { width } = getRotatedSize(widget.rect, widget.rotationDegrees);
  const rows = options.map(({ value, label }) => ({
    label,
    isSelected: selectedValues.includes(value),
  }));
  const firstIndex = Math.max(
    0,
    rows.findIndex(({ isSelected }) => isSelected),
  );
  const lastIndex = rows.findLastIndex(({ isSelected }) => isSelected);
  const topIndex = clampValue(lastIndex + 1 - rowCount, 0, firstIndex);
  // If no scroll position shows the whole selection, the rows between are omitted.
  const isContiguous = lastIndex < topIndex + rowCount;
  const listedRows = isContiguous ? rows.slice(topIndex) : rows.filter((row) => row.isSelected);

  const layouts = [];
  const highlights = [];
  for (const [rowIndex, { label, isSelected }] of listedRows.slice(0, rowCount).entries()) {
    const y = rowIndex * rowHeight;
    layouts.push(alignLayout(await layoutLine(loadFont, label, fontSize), widget, y));
    if (isSelected) highlights.push({ x: 0, y: widget.borderWidth + y, width, height: rowHeight });
  }
  return { layouts, highlights, isClipped: selectedValues.length > rowCount };
}

export async function layoutField(
  loadFont: LoadFont,
  field: FormField,
  widget: FormWidget,
  value: FieldValue,
): Promise<FieldLayout> {
  if (field.type === 'checkbox' || field.type === 'radio') {
    const markPath = isButtonOn(widget, value) ? layoutMark(field, widget) : undefined;
    return { layouts: [], isClipped: false, markPath };
  }
  const selectedValues = listSelectedValues(value);
  if (field.type === 'list') return layoutList(loadFont, field, widget, selectedValues);

  const [storedText = ''] = selectedValues;
  const label = field.options.find((option) => option.value === storedText)?.label ?? storedText;
  const text = field.isPassword ? '•'.repeat(label.length) : label;
  if (field.isComb && field.maxLength) return layoutComb(loadFont, text, widget, field.maxLength);
  if (field.isMultiline) return layoutMultiline(loadFont, text, widget);
  return layoutSingleLine(loadFont, text, widget);
}

export function listUnsupportedCharacters({ layouts }: FieldLayout): string[] {
  return [...new Set(layouts.flatMap((layout) => layout.unsupportedCharacters))];
}
