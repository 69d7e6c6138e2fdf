/** A widget's background and border (ISO 32000-2, 12.5.4), in its upright space with y upward. */
import {
  colorString,
  fill,
  lineTo,
  moveTo,
  rectangle,
  setDashPattern,
  setFillingColor,
  setGraphicsState,
  setLineWidth,
  setStrokingColor,
  stroke,
  type PDFOperator,
} from '@cantoo/pdf-lib';
import type { FormField } from '@paperdesk/contracts';
import { getRotatedSize, type Size } from '@paperdesk/geometry';

import { isolateGraphicsState } from '../annotations/drawShapes';
import { lookupDict, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { decodeText } from '../document/objectText';
import { readFieldBackground } from './fieldBackground';
import type { StoredWidget } from './pageWidgets';
import { readBorderColor } from './widgetStyle';

const DEFAULT_DASH_PATTERN = [3];

/** Returns the /ExtGState resources that `drawWidgetFrame` refers to. */
export function getFrameGraphicsStates({ dict }: StoredWidget): Record<string, { BM: string }> {
  return readFieldBackground(dict).isLowered ? { Darken: { BM: 'Darken' } } : {};
}

function drawBackground({ dict, widget }: StoredWidget, { width, height }: Size): PDFOperator[] {
  const { isLowered, isDark } = readFieldBackground(dict);
  if (widget.backgroundColor === undefined || (isLowered && isDark)) return [];
  return [
    // A signature or mark in the page content is under a lowered background.
    ...(isLowered ? [setGraphicsState('Darken')] : []),
    setFillingColor(colorString(widget.backgroundColor).rgb),
    rectangle(0, 0, width, height),
    fill(),
  ];
}

function traceCombDividers(field: FormField, { width, height }: Size): PDFOperator[] {
  const cellCount = field.maxLength ?? 1;
  if (!field.isComb || cellCount > width) return [];
  return Array.from({ length: cellCount - 1 }, (_, index) => {
    const x = ((index + 1) * width) / cellCount;
    return [moveTo(x, 0), lineTo(x, height)];
  }).flat();
}

/** Beveled and inset borders are drawn solid. */
function drawBorder(field: FormField, { dict, widget }: StoredWidget, size: Size): PDFOperator[] {
  const { borderWidth } = widget;
  const color = readBorderColor(dict);
  if (color === undefined || borderWidth === 0) return [];
  const borderStyle = lookupDict(dict, 'BS');
  const styleName = decodeText(lookupValue(borderStyle, 'S'));
  const dashLengths = borderStyle ? lookupNumbers(borderStyle, 'D') : [];
  const dashPattern = dashLengths.length > 0 ? dashLengths : DEFAULT_DASH_PATTERN;
  const inset = borderWidth / 2;
  return [
    setStrokingColor(colorString(color).rgb),
    setLineWidth(borderWidth),
    setDashPattern(styleName === 'D' ? dashPattern : [], 0),
    ...(styleName === 'U'
      ? [moveTo(0, inset), lineTo(size.width, inset)]
      : [rectangle(inset, inset, size.width - borderWidth, size.height - borderWidth)]),
    ...traceCombDividers(field, size),
    stroke(),
  ];
}

export function drawWidgetFrame(field: FormField, stored: StoredWidget): PDFOperator[] {
  const size = getRotatedSize(stored.widget.rect, stored.widget.rotationDegrees);
  return [drawBackground(stored, size), drawBorder(field, stored, size)].flatMap(
    isolateGraphicsState,
  );
}
