/**
 * Form fields are drawn above the page content, so a field with a background color hides whatever
 * is appended to the page under it.
 */
import {
  AcroButtonFlags,
  AnnotationFlags,
  componentsToColor,
  fill,
  PDFBool,
  PDFDict,
  PDFName,
  setFillingColor,
  type PDFObject,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Point, Rect } from '@paperdesk/contracts';
import { clampValue, getBoundingRect } from '@paperdesk/geometry';

import { darkenAppearances, traceRect } from './darkenAppearances';
import { lookupDict, lookupElements } from './lookup';
import { lookupNumbers, lookupRect } from './lookupGeometry';

const CMYK_COMPONENT_COUNT = 4;
/** A darker field may have light text, which the Darken blend mode would erase. */
const MIN_BACKGROUND_LIGHTNESS = 0.5;
/** The /MK entry that takes the place of /BG, so that a later edit can restore the color. */
const LOWERED_BACKGROUND_KEY = 'XXLoweredBG';

/** Returns the color components of a widget's background, which are empty if it has none. */
export function readFieldBackground(widget: PDFDict): { components: number[]; isLowered: boolean } {
  const characteristics = lookupDict(widget, 'MK');
  if (characteristics === undefined) return { components: [], isLowered: false };
  const isLowered = characteristics.has(PDFName.of(LOWERED_BACKGROUND_KEY));
  const components = lookupNumbers(characteristics, isLowered ? LOWERED_BACKGROUND_KEY : 'BG');
  return { components: components.map((value) => clampValue(value, 0, 1)), isLowered };
}

function isLightColor(components: readonly number[]): boolean {
  const sum = components.reduce((total, component) => total + component, 0);
  const lightness = components.length === CMYK_COMPONENT_COUNT ? 1 - sum : sum / components.length;
  return lightness >= MIN_BACKGROUND_LIGHTNESS;
}

function hasFlag(dict: PDFObject | undefined, key: string, flags: number): boolean {
  return dict instanceof PDFDict && lookupNumbers(dict, key).some((value) => value & flags);
}

function needsAppearances({ doc }: PDFPage): boolean {
  const form = doc.catalog.lookup(PDFName.of('AcroForm'));
  return form instanceof PDFDict && form.lookup(PDFName.of('NeedAppearances')) === PDFBool.True;
}

/** Returns the bounds of the parts of `drawnRects` that are inside `fieldRect`, if there are any. */
function findCoveredRegion(fieldRect: Rect, drawnRects: readonly Rect[]): Rect | undefined {
  function clampPoint(x: number, y: number): Point {
    return [
      clampValue(x, fieldRect.x, fieldRect.x + fieldRect.width),
      clampValue(y, fieldRect.y, fieldRect.y + fieldRect.height),
    ];
  }
  const corners = drawnRects.flatMap(({ x, y, width, height }) => {
    const [start, end] = [clampPoint(x, y), clampPoint(x + width, y + height)];
    return start[0] < end[0] && start[1] < end[1] ? [start, end] : [];
  });
  return corners.length > 0 ? getBoundingRect(corners) : undefined;
}

function lowerBackground(page: PDFPage, widget: PDFDict, region: Rect): PDFOperator[] {
  const characteristics = widget.lookup(PDFName.of('MK'));
  const isHidden = hasFlag(widget, 'F', AnnotationFlags.Hidden | AnnotationFlags.NoView);
  if (!(characteristics instanceof PDFDict) || isHidden) return [];
  const { components, isLowered } = readFieldBackground(widget);
  const color = componentsToColor(components);
  if (color === undefined || !isLightColor(components)) return [];

  // A reader that generates the appearance takes the background from /BG (ISO 32000-2, 12.5.6.19).
  const copy = characteristics.clone();
  copy.delete(PDFName.of('BG'));
  copy.set(PDFName.of(LOWERED_BACKGROUND_KEY), widget.context.obj(components));
  widget.set(PDFName.of('MK'), copy);
  darkenAppearances(widget, region);
  // Painting the background again would cover what was drawn after the first time.
  if (isLowered) return [];

  // A radio button may be round, and a button that is not printed must leave nothing on paper.
  const isRadioButton = [widget, widget.lookup(PDFName.Parent)].some((field) =>
    hasFlag(field, 'Ff', AcroButtonFlags.Radio),
  );
  if (isRadioButton || !hasFlag(widget, 'F', AnnotationFlags.Print)) return [];
  const isGenerated = !widget.has(PDFName.of('AP')) || needsAppearances(page);
  return [
    setFillingColor(color),
    traceRect(isGenerated ? lookupRect(widget, 'Rect') : region),
    fill(),
  ];
}

/**
 * Makes fields transparent where they cover `drawnRects`. Returns operators that paint their
 * backgrounds there, to be appended to the page before the content of those rectangles.
 */
export function lowerFieldBackgrounds(page: PDFPage, drawnRects: readonly Rect[]): PDFOperator[] {
  return lookupElements(page.node, 'Annots').flatMap((entry) => {
    const annotation = page.doc.context.lookup(entry);
    if (!(annotation instanceof PDFDict)) return [];
    const region = findCoveredRegion(lookupRect(annotation, 'Rect'), drawnRects);
    return region ? lowerBackground(page, annotation, region) : [];
  });
}
