/** Creates signatures and stamps, and converts placed ones to the engine's parameters. */
import {
  MIN_SIGNATURE_WIDTH_POINTS,
  type FormEdit,
  type PageGeometry,
  type TextBlock,
  type TextOutline,
} from '@paperdesk/contracts';
import { getDisplayToPdfMatrix, getPageGeometry, transformRect } from '@paperdesk/geometry';

import type { SignatureRow } from '../../library/schema';
import type { Mark, PlacedMark } from '../../library/signatures/placedMarks';
import { getStrokeWidth } from './placementGeometry';
import { parseSignatureShape } from './signatureShape';

export const MARK_NOUNS: Record<Mark['kind'], string> = {
  signature: 'signature',
  date: 'date',
  text: 'text',
  check: 'check mark',
  cross: 'cross',
};

const STAMP_COLOR = '#000000';
/** A stamp's path is in points, at its initial size. */
const STAMP_FONT_SIZE = 11;
const SYMBOL_PATHS = { check: 'M0 5L3.5 8.5L10 0', cross: 'M0 0L8 8M8 0L0 8' };
const SYMBOL_STROKE_WIDTH = 1.3;
const MIN_STAMP_SCALE = 0.4;
const MAX_TEXT_WIDTH_POINTS = 450;

export function createSignatureMark({ svgPath, color }: SignatureRow): Mark {
  return { kind: 'signature', svgPath, color, bounds: parseSignatureShape(svgPath).bounds };
}

export function createSymbolMark(kind: keyof typeof SYMBOL_PATHS): Mark {
  const svgPath = SYMBOL_PATHS[kind];
  return { kind, svgPath, color: STAMP_COLOR, bounds: parseSignatureShape(svgPath).bounds };
}

export function isSymbol({ kind }: Pick<Mark, 'kind'>): boolean {
  'worklet';
  return kind === 'check' || kind === 'cross';
}

export function getStampTextBlock(text: string): TextBlock {
  return { text, fontSize: STAMP_FONT_SIZE, maxWidth: MAX_TEXT_WIDTH_POINTS };
}

/** `outline` is the layout of `getStampTextBlock(text)`. */
export function createTextMark(kind: Mark['kind'], text: string, outline: TextOutline): Mark {
  const { svgPath, width, height } = outline;
  return { kind, text, svgPath, color: STAMP_COLOR, bounds: { x: 0, y: 0, width, height } };
}

export function getMinWidth({ kind, bounds }: Mark): number {
  return kind === 'signature' ? MIN_SIGNATURE_WIDTH_POINTS : bounds.width * MIN_STAMP_SCALE;
}

/** Returns the stroke width in points, on screen and in the PDF. */
export function getMarkStrokeWidth(
  mark: Pick<Mark, 'kind' | 'bounds'>,
  rect: PlacedMark['rect'],
): number {
  'worklet';
  if (isSymbol(mark)) return (SYMBOL_STROKE_WIDTH * rect.width) / mark.bounds.width;
  return getStrokeWidth(rect);
}

export function convertToFormEdit(
  placedMarks: readonly PlacedMark[],
  pages: readonly PageGeometry[],
): Pick<FormEdit, 'signatures' | 'textStamps'> {
  const edit: Pick<FormEdit, 'signatures' | 'textStamps'> = { signatures: [], textStamps: [] };
  for (const { mark, pageIndex, rect: displayRect } of placedMarks) {
    const { svgPath, color, text, bounds } = mark;
    const rect = transformRect(
      displayRect,
      getDisplayToPdfMatrix(getPageGeometry(pages, pageIndex)),
    );
    if (text === undefined) {
      const strokeWidth = getMarkStrokeWidth(mark, displayRect);
      edit.signatures.push({ pageIndex, rect, svgPath, color, strokeWidth });
    } else {
      const fontSize = (STAMP_FONT_SIZE * displayRect.width) / bounds.width;
      edit.textStamps.push({ pageIndex, rect, text, color, fontSize });
    }
  }
  return edit;
}
