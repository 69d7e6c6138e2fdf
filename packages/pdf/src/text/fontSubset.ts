import type { Font, Glyph } from '@cantoo/fontkit';
import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

/** What one character code draws, extracts as and advances by (in em). */
export interface CodedCharacter {
  glyph: Glyph;
  character: string;
  advance: number;
}

export interface FontSubset {
  /** Returns the two-byte character code, in hexadecimal. */
  encodeCharacter(codedCharacter: CodedCharacter): string;
  /** Writes a Type 0 font with the characters encoded so far (ISO 32000-2, 9.7). */
  embedFont(context: PDFContext): PDFRef;
}

const GLYPH_UNITS_PER_EM = 1_000;
const SYMBOLIC_FLAG = 4;
const MAX_CHARACTER_CODE = 0xffff;
const MAX_CMAP_BLOCK_SIZE = 100;

function formatCodeUnit(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function createToUnicodeCMap(characters: readonly string[]): string {
  const mappings = characters.map((character, index) => {
    const codeUnits = character.split('').map((unit) => formatCodeUnit(unit.charCodeAt(0)));
    return `<${formatCodeUnit(index + 1)}> <${codeUnits.join('')}>`;
  });
  const blocks = [];
  for (let offset = 0; offset < mappings.length; offset += MAX_CMAP_BLOCK_SIZE) {
    const block = mappings.slice(offset, offset + MAX_CMAP_BLOCK_SIZE);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Returns six capital letters. Different subsets in one file need different tags (9.9.2). */
function createSubsetTag(): string {
  const randomBytes = crypto.getRandomValues(new Uint8Array(6));
  return String.fromCharCode(...randomBytes.map((byte) => 'A'.charCodeAt(0) + (byte % 26)));
}

export function createFontSubset(font: Font): FontSubset {
  const subset = font.createSubset();
  // Code 0 is reserved for the missing glyph, so the entry at index i has code i + 1.
  const entries: { subsetGlyphId: number; character: string; width: number }[] = [];
  const codes = new Map<string, number>();

  function encodeCharacter({ glyph, character, advance }: CodedCharacter): string {
    const width = Number((advance * GLYPH_UNITS_PER_EM).toFixed(2));
    const key = `${glyph.id} ${width} ${character}`;
    const code =
      codes.get(key) ??
      entries.push({ subsetGlyphId: subset.includeGlyph(glyph), character, width });
    if (code > MAX_CHARACTER_CODE) {
      throw new AppError('limit_exceeded', `character code ${code} exceeds ${MAX_CHARACTER_CODE}`);
    }
    codes.set(key, code);
    return formatCodeUnit(code);
  }

  function embedDescriptor(context: PDFContext, fontName: string): PDFRef {
    const scale = GLYPH_UNITS_PER_EM / font.unitsPerEm;
    const { minX, minY, maxX, maxY } = font.bbox;
    const fontFile = subset.encode();
    return context.register(
      context.obj({
        Type: 'FontDescriptor',
        FontName: fontName,
        Flags: SYMBOLIC_FLAG,
        FontBBox: [minX, minY, maxX, maxY].map((value) => value * scale),
        ItalicAngle: 0,
        Ascent: font.ascent * scale,
        Descent: font.descent * scale,
        CapHeight: font.capHeight * scale,
        StemV: 0,
        FontFile2: context.register(context.flateStream(fontFile, { Length1: fontFile.length })),
      }),
    );
  }

  function embedFont(context: PDFContext): PDFRef {
    const fontName = `${createSubsetTag()}+${font.postscriptName}`;
    const glyphIds = [0, ...entries.map((entry) => entry.subsetGlyphId)];
    const cidToGidMap = Uint8Array.from(glyphIds.flatMap((id) => [id >> 8, id & 0xff]));
    const cidFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: embedDescriptor(context, fontName),
      W: [1, entries.map((entry) => entry.width)],
      CIDToGIDMap: context.register(context.flateStream(cidToGidMap)),
    });
    const toUnicode = createToUnicodeCMap(entries.map((entry) => entry.character));
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(cidFont)],
        ToUnicode: context.register(context.flateStream(toUnicode)),
      }),
    );
  }

  return { encodeCharacter, embedFont };
}
