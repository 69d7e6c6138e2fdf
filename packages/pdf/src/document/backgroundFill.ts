/** Finds the background that an appearance stream paints before its text and images. */
import { arrayAsString, PDFName, PDFRawStream, type PDFStream } from '@cantoo/pdf-lib';

import { skipToken } from './contentTokens';
import { decodeContentStream } from './decodeStream';
import { lookupRect } from './lookupGeometry';

/** The operators that set a device fill color (ISO 32000-2, 8.6.8). */
export const COLOR_OPERAND_COUNTS = new Map([
  ['g', 1],
  ['rg', 3],
  ['k', 4],
]);
/** For each operator that fills a path, the one that paints it without the fill (8.5.3). */
const UNFILLED_OPERATORS = new Map(
  Object.entries({ f: 'n', F: 'n', 'f*': 'n', B: 'S', 'B*': 'S', b: 's', 'b*': 's' }),
);
/** A fill after one of these is not the background, or may be translucent. */
const STOP_OPERATORS = new Set(['BT', 'BI', 'Do', 'gs']);
/** These paint an image, a form or a shading. */
const OBJECT_OPERATORS = new Set(['BI', 'Do', 'sh']);
/** A background can be inset by the border, on both sides. */
const MAX_TOTAL_INSET = 6;

interface BackgroundFill {
  components: number[];
  /** True if the path is one rectangle of about the size of the appearance. */
  coversAppearance: boolean;
  /** Returns a copy of the appearance that lacks this fill. */
  copyWithoutFill(): PDFStream;
}

function replaceContent(stream: PDFStream, content: string): PDFStream {
  const dict = stream.dict.clone();
  dict.delete(PDFName.of('DecodeParms'));
  dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
  return PDFRawStream.of(dict, dict.context.flateStream(content).contents);
}

function* generateTokens(content: Uint8Array): Generator<{ token: string; offset: number }> {
  for (let offset = 0, end; offset < content.length; offset = end) {
    end = skipToken(content, offset);
    const token = arrayAsString(content.subarray(offset, end));
    if (!/^[\s%]/.test(token)) yield { token, offset };
  }
}

function parseFillColor(operator: string, previousTokens: string[]): number[] | undefined {
  const operandCount = COLOR_OPERAND_COUNTS.get(operator);
  return operandCount ? previousTokens.slice(-operandCount).map(Number) : undefined;
}

/** Returns false if `appearance` has only text and strokes, between which the page shows. */
export function mayPaintArea(appearance: PDFStream): boolean {
  for (const { token } of generateTokens(decodeContentStream(appearance))) {
    if (UNFILLED_OPERATORS.has(token) || OBJECT_OPERATORS.has(token)) return true;
  }
  return false;
}

/** Returns the components of the last device fill color before each `Tj` or `TJ` operator. */
export function listTextColors(appearance: PDFStream): number[][] {
  const tokens: string[] = [];
  const colors: number[][] = [];
  let components = [0];
  for (const { token } of generateTokens(decodeContentStream(appearance))) {
    components = parseFillColor(token, tokens) ?? components;
    if (token === 'Tj' || token === 'TJ') colors.push(components);
    tokens.push(token);
  }
  return colors;
}

export function findBackgroundFill(appearance: PDFStream): BackgroundFill | undefined {
  const content = decodeContentStream(appearance);
  const box = lookupRect(appearance.dict, 'BBox');
  const tokens: string[] = [];
  let components = [0];
  let rectangleSizes: number[][] = [];

  for (const { token, offset } of generateTokens(content)) {
    if (STOP_OPERATORS.has(token)) break;
    components = parseFillColor(token, tokens) ?? components;
    if (token === 'cs') components = [];
    if (token === 're') rectangleSizes.push(tokens.slice(-2).map(Number).map(Math.abs));
    if (['n', 's', 'S'].includes(token)) rectangleSizes = [];
    tokens.push(token);

    const unfilledOperator = UNFILLED_OPERATORS.get(token);
    if (unfilledOperator === undefined) continue;
    if (components.some(Number.isNaN)) break;
    const [width = 0, height = 0] = rectangleSizes[0] ?? [];
    const totalInset = Math.max(Math.abs(box.width - width), Math.abs(box.height - height));
    return {
      components,
      coversAppearance: rectangleSizes.length === 1 && totalInset <= MAX_TOTAL_INSET,
      copyWithoutFill() {
        const head = arrayAsString(content.subarray(0, offset));
        const tail = arrayAsString(content.subarray(offset + token.length));
        return replaceContent(appearance, head + unfilledOperator + tail);
      },
    };
  }
  return undefined;
}
