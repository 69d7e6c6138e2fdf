/** Positions text in a widget. Coordinates are points from its upright top left corner. */
import type { FormWidget } from '@paperdesk/contracts';
import { getRotatedSize, type Size } from '@paperdesk/geometry';

import type { LoadFont } from '../text/fonts';
import { layoutText, type TextLayout } from '../text/layoutText';
import { joinLines, splitGraphemes } from '../text/segmentText';

export const FIELD_LINE_HEIGHT_EM = 1.2;
/** The automatic font size of multiline fields and lists. */
export const AUTO_FONT_SIZE = 12;
const MIN_FONT_SIZE = 4;
const MAX_SHRINK_FACTOR = 0.95;
const PADDING_POINTS = 2;
const OVERFLOW_TOLERANCE_POINTS = 0.01;
/** The fraction of the free width that is left of the text. */
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export interface FieldText {
  /** All have the same font size. */
  layouts: TextLayout[];
  isClipped: boolean;
}

/** Returns the size inside the border and the horizontal padding. */
export function getContentSize({ rect, rotationDegrees, borderWidth }: FormWidget): Size {
  const { width, height } = getRotatedSize(rect, rotationDegrees);
  return {
    width: Math.max(width - 2 * (borderWidth + PADDING_POINTS), width / 2),
    height: Math.max(height - 2 * borderWidth, 0),
  };
}

function translateLayout(layout: TextLayout, x: number, y: number): TextLayout {
  const runs = layout.runs.map((run) => ({ ...run, x: run.x + x, baselineY: run.baselineY + y }));
  return { ...layout, runs };
}

/** Aligns `layout` horizontally, `offsetY` points below the top border. */
export function alignLayout(layout: TextLayout, widget: FormWidget, offsetY: number): TextLayout {
  const { width } = getContentSize(widget);
  const margin = (getRotatedSize(widget.rect, widget.rotationDegrees).width - width) / 2;
  const x = margin + Math.max(0, width - layout.width) * ALIGNMENT_FRACTIONS[widget.alignment];
  return translateLayout(layout, x, widget.borderWidth + offsetY);
}

export function layoutLine(
  loadFont: LoadFont,
  text: string,
  fontSize: number,
): Promise<TextLayout> {
  const block = { text: joinLines(text), fontSize, maxWidth: Infinity };
  return layoutText(loadFont, block, { lineHeightEm: FIELD_LINE_HEIGHT_EM });
}

/** Returns the widget's font size, or the largest at which one line fits its height. */
function getLineFontSize(widget: FormWidget): number {
  const fittingSize = Math.max(MIN_FONT_SIZE, getContentSize(widget).height / FIELD_LINE_HEIGHT_EM);
  return Math.min(widget.fontSize || Infinity, fittingSize);
}

/** Text that is too wide shrinks, because a clipped value would be lost on paper. */
export async function layoutSingleLine(
  loadFont: LoadFont,
  text: string,
  widget: FormWidget,
): Promise<FieldText> {
  const { width, height } = getContentSize(widget);
  let layout = await layoutLine(loadFont, text, getLineFontSize(widget));
  if (layout.width > width && layout.fontSize > MIN_FONT_SIZE) {
    const fontSize = Math.max(MIN_FONT_SIZE, (layout.fontSize * width) / layout.width);
    layout = await layoutLine(loadFont, text, fontSize);
  }
  return {
    layouts: [alignLayout(layout, widget, (height - layout.height) / 2)],
    isClipped: layout.width > width + OVERFLOW_TOLERANCE_POINTS,
  };
}

export async function layoutMultiline(
  loadFont: LoadFont,
  text: string,
  widget: FormWidget,
): Promise<FieldText> {
  const { width, height } = getContentSize(widget);
  const style = {
    lineHeightEm: FIELD_LINE_HEIGHT_EM,
    alignment: widget.alignment === 'left' ? undefined : ALIGNMENT_FRACTIONS[widget.alignment],
  };
  const layoutAtSize = (fontSize: number): Promise<TextLayout> =>
    layoutText(loadFont, { text: text.trimEnd(), fontSize, maxWidth: width }, style);

  let layout = await layoutAtSize(
    Math.min(widget.fontSize || AUTO_FONT_SIZE, getLineFontSize(widget)),
  );
  while (layout.height > height && layout.fontSize > MIN_FONT_SIZE) {
    // Wrapped height is about quadratic in the font size, so the cube root rarely overshoots.
    const factor = Math.min(MAX_SHRINK_FACTOR, Math.cbrt(height / layout.height));
    layout = await layoutAtSize(Math.max(MIN_FONT_SIZE, layout.fontSize * factor));
  }
  const offsetY = Math.max(0, Math.min(PADDING_POINTS, (height - layout.height) / 2));
  return { layouts: [alignLayout(layout, widget, offsetY)], isClipped: layout.height > height };
}

/** Centers each character in one of `cellCount` equal cells. */
export async function layoutComb(
  loadFont: LoadFont,
  text: string,
  widget: FormWidget,
  cellCount: number,
): Promise<FieldText> {
  const { width, height } = getRotatedSize(widget.rect, widget.rotationDegrees);
  const cellWidth = width / cellCount;
  const autoFontSize = Math.max(MIN_FONT_SIZE, cellWidth);
  const fontSize = Math.min(getLineFontSize(widget), widget.fontSize || autoFontSize);
  const graphemes = splitGraphemes(text);
  const freeCellCount = Math.max(0, cellCount - graphemes.length);
  const firstCellIndex = Math.floor(freeCellCount * ALIGNMENT_FRACTIONS[widget.alignment]);

  const layouts = [];
  for (const [index, { segment }] of graphemes.entries()) {
    const layout = await layoutLine(loadFont, segment, fontSize);
    const x = (firstCellIndex + index) * cellWidth + (cellWidth - layout.width) / 2;
    layouts.push(translateLayout(layout, x, (height - layout.height) / 2));
  }
  return { layouts, isClipped: false };
}
