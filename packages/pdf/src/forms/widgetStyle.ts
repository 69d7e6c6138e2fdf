import type { PDFDict } from '@cantoo/pdf-lib';
import type { FormWidget } from '@paperdesk/contracts';
import { clampValue, normalizeRotation } from '@paperdesk/geometry';

import { lookupDict } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { decodeText } from '../document/objectText';
import { readFieldBackground } from './fieldBackground';
import { findEntry, findNumber, type Ancestry } from './fieldEntries';

type WidgetStyle = Omit<FormWidget, 'id' | 'fieldName' | 'pageIndex' | 'rect' | 'optionValue'>;

/** By the value of /Q. */
const ALIGNMENTS = ['left', 'center', 'right'] as const;
/** By the ZapfDingbats character in /CA. */
const MARK_SHAPES = new Map<string, FormWidget['markShape']>([
  ['4', 'check'],
  ['5', 'cross'],
  ['8', 'cross'],
  ['l', 'circle'],
  ['n', 'square'],
]);
/** The operators that set a device fill color (ISO 32000-2, 8.6.8). */
const COLOR_OPERAND_COUNTS = new Map(Object.entries({ g: 1, rg: 3, k: 4 }));
const DEFAULT_BORDER_WIDTH = 1;

/** Converts gray, RGB or CMYK components. Any other count means transparent. */
function convertToHexColor(components: readonly number[]): string | undefined {
  if (![1, 3, 4].includes(components.length) || components.some(Number.isNaN)) return undefined;
  const [first = 0, second = first, third = first, black] = components;
  const channels = [first, second, third].map((component) => {
    const intensity = black === undefined ? component : (1 - component) * (1 - black);
    return Math.round(clampValue(intensity, 0, 1) * 255);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Reads the last font size and fill color of a /DA string (ISO 32000-2, 12.7.4.3). */
function parseDefaultAppearance(text: string): Pick<WidgetStyle, 'fontSize' | 'textColor'> {
  const style = { fontSize: 0, textColor: '#000000' };
  const tokens = text.split(/\s+|(?=\/)/);
  tokens.forEach((token, index) => {
    if (token === 'Tf') style.fontSize = Math.abs(Number(tokens[index - 1])) || 0;
    const operandCount = COLOR_OPERAND_COUNTS.get(token) ?? 0;
    const operands = tokens.slice(index - operandCount, index).map(Number);
    style.textColor = convertToHexColor(operands) ?? style.textColor;
  });
  return style;
}

export function readBorderColor(widget: PDFDict): string | undefined {
  const characteristics = lookupDict(widget, 'MK');
  return characteristics && convertToHexColor(lookupNumbers(characteristics, 'BC'));
}

function readBorderWidth(widget: PDFDict): number {
  if (readBorderColor(widget) === undefined) return 0;
  const width = findNumber([lookupDict(widget, 'BS')], 'W') ?? lookupNumbers(widget, 'Border')[2];
  return Math.max(0, width ?? DEFAULT_BORDER_WIDTH);
}

/** `ancestry` ends with the form dictionary, which has the defaults of /DA and /Q. */
export function readWidgetStyle(widget: PDFDict, ancestry: Ancestry): WidgetStyle {
  const characteristics = lookupDict(widget, 'MK');
  const quarterTurnCount = Math.round((findNumber([characteristics], 'R') ?? 0) / 90);
  return {
    ...parseDefaultAppearance(decodeText(findEntry(ancestry, 'DA'))),
    rotationDegrees: normalizeRotation(quarterTurnCount * 90),
    markShape: MARK_SHAPES.get(decodeText(findEntry([characteristics], 'CA'))),
    alignment: ALIGNMENTS[findNumber(ancestry, 'Q') ?? 0] ?? 'left',
    backgroundColor: convertToHexColor(readFieldBackground(widget).components),
    borderWidth: readBorderWidth(widget),
  };
}
