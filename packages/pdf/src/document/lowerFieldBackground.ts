import {
  AcroButtonFlags,
  AnnotationFlags,
  clip,
  componentsToColor,
  endPath,
  fill,
  grayscale,
  type PDFDict,
  PDFName,
  type PDFOperator,
  type PDFPage,
  type PDFStream,
  popGraphicsState,
  pushGraphicsState,
  setFillingColor,
} from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { clampValue } from '@paperdesk/geometry';

import { findEntry, listAncestry, needsAppearances } from '../forms/fieldEntries';
import { getNormalAppearance, replaceAppearances } from './appearances';
import { findBackgroundFill, listTextColors, mayPaintArea } from './backgroundFill';
import { darkenAppearances, hasDarkenedAppearance, traceRect } from './darkenAppearances';
import { lookupDict } from './lookup';
import { hasAnyFlag, lookupNumbers, lookupRect } from './lookupGeometry';
import { isSharedAnnotation } from './pages';

const CMYK_COMPONENT_COUNT = 4;
/** A darker field may have light text, which the Darken blend mode would erase. */
const MIN_BACKGROUND_LIGHTNESS = 0.7;
/** Files from earlier releases have darkened appearances down to this lightness. */
const MIN_LEGACY_BACKGROUND_LIGHTNESS = 0.5;
/** Producers round the components of /BG and of the appearance differently. */
const LIGHTNESS_TOLERANCE = 0.02;
/** The /MK entry that takes the place of /BG, so that a later edit can restore the color. */
const LOWERED_BACKGROUND_KEY = 'XXLoweredBG';

function clampComponents(components: readonly number[]): number[] {
  return components.map((component) => clampValue(component, 0, 1));
}

/** Returns the color components of a widget's background, which are empty if it has none. */
export function readFieldBackground(widget: PDFDict): { components: number[]; isLowered: boolean } {
  const characteristics = lookupDict(widget, 'MK');
  if (characteristics === undefined) return { components: [], isLowered: false };
  const isLowered = characteristics.has(PDFName.of(LOWERED_BACKGROUND_KEY));
  const components = lookupNumbers(characteristics, isLowered ? LOWERED_BACKGROUND_KEY : 'BG');
  return { components: clampComponents(components), isLowered };
}

function readPaintedBackground(widget: PDFDict): number[] {
  // In the appearance of a state, a filled square can be the check mark.
  if (widget.has(PDFName.of('AS'))) return [];
  const appearance = getNormalAppearance(widget);
  const background = appearance && findBackgroundFill(appearance);
  return background?.coversAppearance ? clampComponents(background.components) : [];
}

function getLightness(components: readonly number[]): number {
  const sum = components.reduce((total, component) => total + component, 0);
  return components.length === CMYK_COMPONENT_COUNT ? 1 - sum : sum / components.length;
}

/** Returns true if the page content is certain to have the whole background of `widget`. */
export function isBackgroundInPageContent(widget: PDFDict): boolean {
  const { components, isLowered } = readFieldBackground(widget);
  return isLowered && getLightness(components) < MIN_LEGACY_BACKGROUND_LIGHTNESS;
}

/** Returns undefined unless `appearance` begins by filling a path with `components`. */
function copyWithoutBackground(
  appearance: PDFStream | undefined,
  components: readonly number[],
): PDFStream | undefined {
  const background = appearance && findBackgroundFill(appearance);
  const difference = getLightness(background?.components ?? []) - getLightness(components);
  return Math.abs(difference) < LIGHTNESS_TOLERANCE ? background?.copyWithoutFill() : undefined;
}

function hasLighterText(widget: PDFDict, components: readonly number[]): boolean {
  const appearance = getNormalAppearance(widget);
  const textColors = appearance ? listTextColors(appearance) : [];
  return textColors.some((textColor) => getLightness(textColor) > getLightness(components));
}

function hasCertificateSignature(widget: PDFDict): boolean {
  const ancestry = listAncestry(widget);
  return findEntry(ancestry, 'FT') === PDFName.of('Sig') && findEntry(ancestry, 'V') !== undefined;
}

/** A radio button may be round, and a button that is not printed must leave nothing on paper. */
function canPaintBackground(widget: PDFDict): boolean {
  const isRadioButton = [widget, lookupDict(widget, 'Parent')].some((field) =>
    hasAnyFlag(field, 'Ff', AcroButtonFlags.Radio),
  );
  return !isRadioButton && hasAnyFlag(widget, 'F', AnnotationFlags.Print);
}

function hasGeneratedAppearance(page: PDFPage, widget: PDFDict): boolean {
  return !widget.has(PDFName.of('AP')) || needsAppearances(page.doc);
}

/** Returns true if readers display a stored appearance that leaves /BG unpainted. */
function hasTransparentAppearance(page: PDFPage, widget: PDFDict): boolean {
  const appearance = getNormalAppearance(widget);
  return !!appearance && !hasGeneratedAppearance(page, widget) && !mayPaintArea(appearance);
}

/** A dark background moves as a whole, so it must be one that is displayed, and only on `page`. */
function canLowerDarkBackground(page: PDFPage, widget: PDFDict, components: number[]): boolean {
  const isDisplayed =
    hasGeneratedAppearance(page, widget) ||
    copyWithoutBackground(getNormalAppearance(widget), components) !== undefined;
  return isDisplayed && canPaintBackground(widget) && !isSharedAnnotation(page, widget);
}

/** Makes `widget` transparent in `region`, and returns operators that paint its background. */
export function lowerFieldBackground(page: PDFPage, widget: PDFDict, region: Rect): PDFOperator[] {
  const { context } = widget;
  const { components: declaredComponents, isLowered } = readFieldBackground(widget);
  const components =
    declaredComponents.length > 0 ? declaredComponents : readPaintedBackground(widget);
  const color = componentsToColor(components);
  const isBlended =
    getLightness(components) >= MIN_BACKGROUND_LIGHTNESS ||
    (isLowered && hasDarkenedAppearance(widget));
  // Validators treat a change to the widget of a signed field as tampering.
  if (color === undefined || hasCertificateSignature(widget)) return [];
  if (!isBlended && !canLowerDarkBackground(page, widget, components)) return [];

  // A reader that generates the appearance takes the background from /BG (ISO 32000-2, 12.5.6.19).
  const characteristics = lookupDict(widget, 'MK')?.clone() ?? context.obj({});
  characteristics.delete(PDFName.of('BG'));
  characteristics.set(PDFName.of(LOWERED_BACKGROUND_KEY), context.obj(components));
  widget.set(PDFName.of('MK'), characteristics);
  const isTransparent = hasTransparentAppearance(page, widget);
  const isGenerated = hasGeneratedAppearance(page, widget);
  // Darkening with the background's own color would erase that text.
  const needsWhiteBackdrop = isBlended && !isGenerated && hasLighterText(widget, components);
  if (isBlended) darkenAppearances(widget, region);
  else if (!isLowered)
    replaceAppearances(widget, (stream) => copyWithoutBackground(stream, components));
  // Painting the background again would cover what was drawn after the first time.
  if (isLowered || isTransparent || !canPaintBackground(widget)) return [];

  const path = traceRect(isBlended && !isGenerated ? region : lookupRect(widget, 'Rect'));
  // The removed fill was clipped to its /BBox, which changes how its edge is antialiased.
  const clipping = isBlended || isGenerated ? [] : [path, clip(), endPath()];
  return [
    pushGraphicsState(),
    ...clipping,
    setFillingColor(needsWhiteBackdrop ? grayscale(1) : color),
    path,
    fill(),
    popGraphicsState(),
  ];
}
