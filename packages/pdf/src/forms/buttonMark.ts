/** The mark of a selected check box or radio button. */
import {
  arrayAsString,
  colorString,
  concatTransformationMatrix,
  fill,
  PDFName,
  PDFRawStream,
  setFillingColor,
  type PDFDict,
  type PDFStream,
} from '@cantoo/pdf-lib';
import type { FormField, FormWidget } from '@paperdesk/contracts';
import { getRotatedSize, type Size } from '@paperdesk/geometry';
import parseSvgPath from 'svgpath';

import { decodeStream } from '../document/decodeStream';
import { convertSvgPathToOperators } from '../document/drawing';
import { lookupDict, lookupDicts } from '../document/lookup';
import { lookupRect } from '../document/lookupGeometry';

/** Outlines in a unit square, y downward. */
const MARK_PATHS = {
  check: 'M.12 .54L.24 .42L.4 .58L.77 .18L.89 .3L.4 .82Z',
  cross: 'M.27 .17L.83 .73L.73 .83L.17 .27ZM.83 .27L.27 .83L.17 .73L.73 .17Z',
  circle: 'M.25 .5A.25 .25 0 0 1 .75 .5A.25 .25 0 0 1 .25 .5Z',
  square: 'M.25 .25H.75V.75H.25Z',
};
const TEXT_OBJECT = /\bBT\b.*?\bET\b/gs;

/** Returns the outline of the mark, centered in `size`, with y downward. */
export function layoutMark(
  field: FormField,
  widget: FormWidget,
  { width, height }: Size = getRotatedSize(widget.rect, widget.rotationDegrees),
): string {
  const unitPath = MARK_PATHS[widget.markShape ?? (field.type === 'radio' ? 'circle' : 'check')];
  const side = Math.min(width, height);
  const matrix = [side, 0, 0, side, (width - side) / 2, (height - side) / 2];
  return parseSvgPath(unitPath).unarc().matrix(matrix).round(3).toString();
}

function isEmbedded(font: PDFDict | undefined): boolean {
  const [baseFont = font] = lookupDicts(font, 'DescendantFonts');
  const descriptorKeys = lookupDict(baseFont, 'FontDescriptor')?.keys() ?? [];
  return descriptorKeys.some((key) => key.decodeText().startsWith('FontFile'));
}

function hasEmbeddedFont({ dict }: PDFStream): boolean {
  const fonts = lookupDict(lookupDict(dict, 'Resources'), 'Font');
  return (fonts?.keys() ?? []).some((key) => isEmbedded(lookupDict(fonts, key.decodeText())));
}

/**
 * Most authors draw the mark in ZapfDingbats without embedding it, and a reader that lacks the font
 * shows an empty box. Returns a copy with a path instead of that text, or undefined if it has none.
 */
export function outlineMark(
  appearance: PDFStream,
  field: FormField,
  widget: FormWidget,
): PDFStream | undefined {
  if (!(appearance instanceof PDFRawStream) || hasEmbeddedFont(appearance)) return undefined;
  const content = arrayAsString(decodeStream(appearance));
  const frameContent = content.replace(TEXT_OBJECT, '');
  if (frameContent === content) return undefined;

  const { dict } = appearance;
  const box = lookupRect(dict, 'BBox');
  const operators = [
    concatTransformationMatrix(1, 0, 0, -1, box.x, box.y + box.height),
    setFillingColor(colorString(widget.textColor).rgb),
    ...convertSvgPathToOperators(layoutMark(field, widget, box)),
    fill(),
  ];
  const [BBox, Matrix, Resources] = ['BBox', 'Matrix', 'Resources'].map((key) =>
    dict.get(PDFName.of(key)),
  );
  const entries = { Type: 'XObject', Subtype: 'Form', BBox, Matrix, Resources };
  return dict.context.stream(['q', frameContent, 'Q', ...operators].join('\n'), entries);
}
