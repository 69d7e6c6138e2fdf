/**
 * A reader that generates a widget's appearance paints /BG (ISO 32000-2, 12.5.6.19) over the page
 * content. So the background of a marked widget is lowered: it moves to a private entry.
 */
import {
  AcroButtonFlags,
  AnnotationFlags,
  arrayAsString,
  componentsToColor,
  fill,
  type PDFDict,
  PDFName,
  type PDFOperator,
  type PDFPage,
  PDFStream,
  setFillingColor,
} from '@cantoo/pdf-lib';
import { clampValue, inflateRect } from '@paperdesk/geometry';

import { traceRect } from '../annotations/drawShapes';
import { decodeContentStream } from '../document/decodeStream';
import { lookupDict, lookupValue } from '../document/lookup';
import { hasAnyFlag, lookupNumbers, lookupRect } from '../document/lookupGeometry';
import { hasFlag, listAncestry, needsAppearances } from './fieldEntries';

const CMYK_COMPONENT_COUNT = 4;
/** A mark would not show through a darker background in the Darken blend mode. */
const MIN_BLENDED_LIGHTNESS = 0.5;
/** The /MK entry that replaces /BG. */
const LOWERED_BACKGROUND_KEY = 'XXLoweredBG';
/** Matches a color followed by a filled rectangle at the origin, and captures its width and height. */
const LEADING_FILL_PATTERN = /^[\s\d.q]*(?:g|rg|k)\s+0\s+0\s+([\d.]+)\s+([\d.]+)\s+re\s+f/;
/** Producers round that rectangle and /BBox differently. */
const SIZE_TOLERANCE = 0.01;
/** In points. A second fill under the stored one would darken its antialiased edge. */
const STORED_FILL_INSET = 1;

interface FieldBackground {
  /** Empty if the widget has no background. */
  components: number[];
  isLowered: boolean;
  /** The page content has a dark background that is lowered. */
  isDark: boolean;
}

function getLightness(components: readonly number[]): number {
  const sum = components.reduce((total, component) => total + component, 0);
  return components.length === CMYK_COMPONENT_COUNT ? 1 - sum : sum / components.length;
}

export function readFieldBackground(widget: PDFDict): FieldBackground {
  const characteristics = lookupDict(widget, 'MK');
  if (characteristics === undefined) return { components: [], isLowered: false, isDark: false };
  const isLowered = characteristics.has(PDFName.of(LOWERED_BACKGROUND_KEY));
  const components = lookupNumbers(characteristics, isLowered ? LOWERED_BACKGROUND_KEY : 'BG').map(
    (component) => clampValue(component, 0, 1),
  );
  return { components, isLowered, isDark: getLightness(components) < MIN_BLENDED_LIGHTNESS };
}

/** A radio button may be round, and the page content is displayed and printed unconditionally. */
function canPaintBackground(widget: PDFDict): boolean {
  const isRadioButton = hasFlag(listAncestry(widget), AcroButtonFlags.Radio);
  const isAlwaysVisible =
    hasAnyFlag(widget, 'F', AnnotationFlags.Print) &&
    !hasAnyFlag(widget, 'F', AnnotationFlags.NoView) &&
    !widget.has(PDFName.of('OC'));
  return !isRadioButton && isAlwaysVisible;
}

/** Returns true if the widget has a single appearance, which begins by filling its whole /BBox. */
function hasSolidAppearance(widget: PDFDict): boolean {
  const appearance = lookupValue(lookupDict(widget, 'AP'), 'N');
  if (!(appearance instanceof PDFStream)) return false;
  const content = arrayAsString(decodeContentStream(appearance));
  const [, width, height] = LEADING_FILL_PATTERN.exec(content) ?? [];
  const box = inflateRect(lookupRect(appearance.dict, 'BBox'), -SIZE_TOLERANCE);
  return Number(width) >= box.width && Number(height) >= box.height;
}

/** Returns operators that paint the background in the page, unless it is light and stored. */
export function lowerFieldBackground(page: PDFPage, widget: PDFDict): PDFOperator[] {
  const { components, isLowered, isDark } = readFieldBackground(widget);
  const color = componentsToColor(components);
  // Other widgets may share the dictionary.
  const characteristics = lookupDict(widget, 'MK')?.clone();
  const isGenerated = !widget.has(PDFName.of('AP')) || needsAppearances(page.doc);
  const isPainted =
    (isGenerated || (isDark && hasSolidAppearance(widget))) && canPaintBackground(widget);
  if (!characteristics || !color || isLowered || (isDark && !isPainted)) return [];

  characteristics.delete(PDFName.of('BG'));
  characteristics.set(PDFName.of(LOWERED_BACKGROUND_KEY), widget.context.obj(components));
  widget.set(PDFName.of('MK'), characteristics);
  if (!isPainted) return [];

  const rect = inflateRect(lookupRect(widget, 'Rect'), isGenerated ? 0 : -STORED_FILL_INSET);
  return [setFillingColor(color), traceRect(rect), fill()];
}
