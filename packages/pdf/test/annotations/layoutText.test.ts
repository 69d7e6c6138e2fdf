import { MAX_ANNOTATION_TEXT_LENGTH } from '@paperdesk/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assignCharacters } from '../../src/text/assignCharacters';
import { convertLayoutToSvgPath, layoutText } from '../../src/text/layoutText';
import { loadFont } from './flattenPdf';
import { BIDIRECTIONAL_TEXTS, SAMPLE_TEXTS } from './sampleTexts';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 150 };

const sampleText = [...SAMPLE_TEXTS, ...BIDIRECTIONAL_TEXTS].map(([, text]) => text).join(' ');
const arbitrarySentence = fc
  .array(fc.constantFrom(...sampleText.split(' '), '\n'))
  .map((words) => words.join(' '));
const arbitraryCharacters = fc.string({
  unit: fc.constantFrom(...sampleText, '\u200C', '\u200D'),
  maxLength: 30,
});
const arbitraryWidth = fc.integer({ min: 40, max: 400 });

function createLayout(text, maxWidth = 500) {
  return layoutText(loadFont, { text, fontSize: 10, maxWidth });
}

function listLines({ runs }) {
  const lines = new Map();
  for (const { baselineY, text } of runs) lines.set(baselineY, (lines.get(baselineY) ?? '') + text);
  return [...lines.values()];
}

function listGlyphIds({ runs }) {
  return runs.flatMap((run) => run.glyphs.map(({ glyph }) => glyph.id));
}

test.each([
  ['at spaces', 'sign here please', 50, ['sign here', 'please']],
  ['inside a word that exceeds the line', '1234567890', 30, ['12345', '67890']],
  ['between ideographs, but not before a full stop', '请签名。谢谢', 30, ['请签', '名。谢', '谢']],
  ['between Thai words', 'สวัสดีชาวโลก', 35, ['สวัสดี', 'ชาวโลก']],
  ['at each line terminator', 'a\r\nb\rc\u2028d', 500, ['a', 'b', 'c', 'd']],
])('lines break %s', async (_description, text, maxWidth, expectedLines) => {
  expect(listLines(await createLayout(text, maxWidth))).toEqual(expectedLines);
});

test('no line exceeds maxWidth', async () => {
  await fc.assert(
    fc.asyncProperty(arbitrarySentence, arbitraryWidth, async (text, maxWidth) => {
      expect((await createLayout(text, maxWidth)).width).toBeLessThan(maxWidth + 0.001);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the returned width reproduces the same outlines', async () => {
  await fc.assert(
    fc.asyncProperty(arbitrarySentence, arbitraryWidth, async (text, maxWidth) => {
      const layout = await createLayout(text, maxWidth);

      expect(convertLayoutToSvgPath(await createLayout(text, layout.width))).toBe(
        convertLayoutToSvgPath(layout),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['supported', arbitraryCharacters],
  ['arbitrary', fc.string({ unit: 'binary' })],
])('no sequence of %s characters yields the missing glyph', async (_description, arbitraryText) => {
  await fc.assert(
    fc.asyncProperty(arbitraryText, async (text) => {
      expect(listGlyphIds(await createLayout(text))).not.toContain(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every character of a run is assigned once, in logical order', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryCharacters, async (text) => {
      for (const run of (await createLayout(text)).runs) {
        const { characters } = assignCharacters(run);

        expect(characters.map(({ character }) => character).join('')).toBe(run.text);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['one שתיים שלוש four', ['one', 'שלוש', 'שתיים', 'four']],
  ['אחת two three ארבע', ['ארבע', 'two', 'three', 'אחת']],
])('the words of "%s" are in bidirectional order', async (text, expectedWords) => {
  const { runs } = await createLayout(text);

  const visualRuns = runs
    .filter((run) => run.text !== ' ')
    .sort((first, second) => first.x - second.x);
  expect(visualRuns.map((run) => run.text)).toEqual(expectedWords);
});

test('a right-to-left line ends at the right edge', async () => {
  const { runs, width, fontSize } = await createLayout('a much longer line\nשלום');

  expect(runs.at(-1).x + runs.at(-1).width * fontSize).toBeCloseTo(width);
});

test('joined Arabic letters are narrower than isolated ones', async () => {
  expect((await createLayout('ببب')).width).toBeLessThan(2 * (await createLayout('ب')).width);
});

test.each([
  ['the Hijri year sign', 'هـ'],
  ['an elongated word', 'محـــمد'],
  ['a Persian word with a non-joiner', 'می\u200Cخواهم'],
])('%s is shaped as one word', async (_description, word) => {
  const font = await loadFont('NotoSansArabic.ttf');

  expect(listGlyphIds(await createLayout(word))).toEqual(
    font.layout(word).glyphs.map(({ id }) => id),
  );
});

test('a Devanagari conjunct is one glyph', async () => {
  expect(listGlyphIds(await createLayout('क्ष'))).toHaveLength(1);
});

test.each([
  ['emoji', 'ok 😀 👍🏽 😀', ['😀', '👍🏽']],
  ['a symbol in emoji style', 'I ❤️ PDF', ['❤️']],
  ['a keycap', '1\uFE0F\u20E3', ['1\uFE0F\u20E3']],
  ['a script without a font', 'ሰ', ['ሰ']],
  ['a lone surrogate', 'a\ud83d', ['\ud83d']],
])('unsupported characters are reported: %s', async (_description, text, expected) => {
  expect((await createLayout(text)).unsupportedCharacters).toEqual(expected);
});

test.each([
  ['format and control characters', '\uFEFF\u202A+1 555\u202C con\u00ADtract\u200B\0'],
  ['the placeholder of dictation or of a pasted image', '+1 555 contract\uFFFC'],
  ['the variation selector of a deleted emoji', '+1 555 \uFE0Fcontract\uFE0F'],
])('layout ignores %s', async (_description, text) => {
  const layout = await createLayout(text);

  expect(layout.unsupportedCharacters).toEqual([]);
  expect(listLines(layout)).toEqual(['+1 555 contract']);
});

test('text over the length limit is refused', async () => {
  await expect(createLayout('a'.repeat(MAX_ANNOTATION_TEXT_LENGTH + 1))).rejects.toMatchObject({
    code: 'limit_exceeded',
  });
});
