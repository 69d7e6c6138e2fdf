/**
 * A reader that generates a widget's appearance paints /BG (ISO 32000-2, 12.5.6.19) over the page
 * content. So the background of a marked widget is lowered: it moves to a private entry.
 */
import {
  AcroButtonFlags,
  AnnotationFlags,
  componentsToColor,
  fill,
  type PDFDict,
  PDFName,
  type PDFOperator,
  type PDFPage,
  setFillingColor,
} from '@cantoo/pdf-lib';
import { clampValue } from '@paperdesk/geometry';

import { traceRect } from '../annotations/drawShapes';
import { lookupDict } from '../document/lookup';
import { hasAnyFlag, lookupNumbers, lookupRect } from '../document/lookupGeometry';
import { hasFlag, listAncestry, needsAppearances } from './fieldEntries';

const CMYK_COMPONENT_COUNT = 4;
/** A mark would not show through a darker background in the Darken blend mode. */
const MIN_BLENDED_LIGHTNESS = 0.5;
/** The /MK entry that replaces /BG. */
const LOWERED_BACKGROUND_KEY = 'XXLoweredBG';

interface FieldBackground {
  /** Empty if the widget has no background. */
  components: number[];
  isLowered: boolean;
  /** The page content has the whole of a dark background that is lowered. */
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

/** A radio button may be round, and a button that is not printed must leave nothing on paper. */
function canPaintBackground(widget: PDFDict): boolean {
  const isRadioButton = hasFlag(listAncestry(widget), AcroButtonFlags.Radio);
  return !isRadioButton && hasAnyFlag(widget, 'F', AnnotationFlags.Print);
}

/** Returns operators that paint the background in the page, unless a stored appearance has it. */
export function lowerFieldBackground(page: PDFPage, widget: PDFDict): PDFOperator[] {
  const { components, isLowered, isDark } = readFieldBackground(widget);
  const color = componentsToColor(components);
  // Other widgets may share the dictionary.
  const characteristics = lookupDict(widget, 'MK')?.clone();
  const isGenerated = !widget.has(PDFName.of('AP')) || needsAppearances(page.doc);
  const isPainted = isGenerated && canPaintBackground(widget);
  if (!characteristics || !color || isLowered || (isDark && !isPainted)) return [];

  characteristics.delete(PDFName.of('BG'));
  characteristics.set(PDFName.of(LOWERED_BACKGROUND_KEY), widget.context.obj(components));
  widget.set(PDFName.of('MK'), characteristics);
  return isPainted ? [setFillingColor(color), traceRect(lookupRect(widget, 'Rect')), fill()] : [];
}
