/** The appearance streams of annotations (ISO 32000-2, 12.5.5). */
import { PDFDict, PDFName, type PDFObject, type PDFRef, PDFStream } from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';
import { type Matrix, transformRect } from '@paperdesk/geometry';

import { lookupDict, lookupValue } from '../document/lookup';
import { lookupNumbers, lookupRect } from '../document/lookupGeometry';
import { decodeName, decodeText } from '../document/objectText';

/** /AP holds streams, or dictionaries with one stream per state. */
const APPEARANCE_DICTIONARY_DEPTH = 2;
const TRANSLUCENT_BLEND_MODES = ['Multiply', 'Darken'];

/** Returns the streams that readers display, one for each state of the annotation. */
export function listNormalAppearances(annotation: PDFDict): PDFStream[] {
  const entry = lookupValue(lookupDict(annotation, 'AP'), 'N');
  const values = entry instanceof PDFDict ? entry.keys().map((key) => entry.lookup(key)) : [entry];
  return values.filter((value) => value instanceof PDFStream);
}

export function hasTranslucentBlendMode({ dict }: PDFStream): boolean {
  const states = lookupDict(lookupDict(dict, 'Resources'), 'ExtGState');
  return (states?.keys() ?? [])
    .map((key) => decodeText(lookupValue(lookupDict(states, decodeName(key)), 'BM')))
    .some((blendMode) => TRANSLUCENT_BLEND_MODES.includes(blendMode));
}

/** Returns the transform that fits `appearance` to `rect`, or undefined if its /BBox is empty. */
export function getAppearanceMatrix({ dict }: PDFStream, rect: Rect): Matrix | undefined {
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = lookupNumbers(dict, 'Matrix');
  const box = transformRect(lookupRect(dict, 'BBox'), [a, b, c, d, e, f]);
  const [scaleX, scaleY] = [rect.width / box.width, rect.height / box.height];
  const matrix: Matrix = [scaleX, 0, 0, scaleY, rect.x - box.x * scaleX, rect.y - box.y * scaleY];
  return matrix.every(Number.isFinite) ? matrix : undefined;
}

/** Readers accept an appearance without /Subtype, but the Do operator requires it. */
export function getFormXObjectRef(appearance: PDFStream, ref: PDFObject): PDFObject {
  if (lookupValue(appearance.dict, 'Subtype') === PDFName.of('Form')) return ref;
  const form = appearance.clone();
  form.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  return form.dict.context.register(form);
}

/** Replaces each appearance stream for which `createReplacement` returns one. */
export function replaceAppearances(
  annotation: PDFDict,
  createReplacement: (appearance: PDFStream, ref: PDFObject) => PDFRef | undefined,
): void {
  const { context } = annotation;

  // The dictionaries are copied, because other annotations may share them.
  function mapEntry(entry: PDFObject, depth: number): PDFObject {
    const value = context.lookup(entry);
    const replacement = value instanceof PDFStream && createReplacement(value, entry);
    if (replacement) return replacement;
    if (!(value instanceof PDFDict) || depth === APPEARANCE_DICTIONARY_DEPTH) return entry;
    const copy = value.clone();
    for (const [key, child] of copy.entries()) copy.set(key, mapEntry(child, depth + 1));
    return copy;
  }

  const appearances = annotation.get(PDFName.of('AP'));
  if (appearances) annotation.set(PDFName.of('AP'), mapEntry(appearances, 0));
}
