import { expect, test } from 'vitest';

import { clearShapedRuns, shapeGraphemes } from '../../src/text/shapeText';
import { loadFont } from './flattenPdf';

const font = await loadFont('NotoSans.ttf');

function shapeWord(text) {
  return shapeGraphemes([{ text, font, script: 'Latin', bidiLevel: 0 }])[0];
}

test('a word is shaped once', () => {
  expect(shapeWord('Okafor')).toBe(shapeWord('Okafor'));
});

test('a very long word is not cached', () => {
  const text = 'a'.repeat(100);

  expect(shapeWord(text) === shapeWord(text)).toBe(false);
});

test('clearShapedRuns removes a cached word', () => {
  const run = shapeWord('Okafor');

  clearShapedRuns();

  expect(shapeWord('Okafor') === run).toBe(false);
});
