import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseTargetSize } from '../../src/library/compression/targetSize';

test.each([
  ['2', 'MB', 2_000_000],
  ['1,5', 'MB', 1_500_000],
  [' 1.5 ', 'MB', 1_500_000],
  [',5', 'MB', 500_000],
  ['2.', 'MB', 2_000_000],
  ['1,250', 'MB', 1_250_000],
  ['300', 'KB', 300_000],
  ['1\u202f500', 'KB', 1_500_000],
  ['500 kb', 'MB', 500_000],
  ['2Mo', 'KB', 2_000_000],
  ['１．５', 'MB', 1_500_000],
  ['١٫٥', 'MB', 1_500_000],
])('"%s" with the unit %s is %i bytes', (text, unit, maxBytes) => {
  expect(parseTargetSize(text, unit)).toEqual({ maxBytes });
});

test.each(['', ',', '0', '-1', '1e3', '1.2.3', '1 5', 'MB', 'two'])('"%s" is invalid', (text) => {
  expect(parseTargetSize(text, 'MB')).toEqual({ error: 'invalid' });
});

test.each(['1,500', '1.500'])('"%s" KB is ambiguous', (text) => {
  expect(parseTargetSize(text, 'KB')).toEqual({ error: 'ambiguous' });
});

test('hundredths of a megabyte are exact with either separator', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20_000 }),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        const text = (hundredths / 100).toFixed(2).replace('.', separator);

        expect(parseTargetSize(text, 'MB')).toEqual({ maxBytes: 10_000 * hundredths });
      },
    ),
    { seed: 1 },
  );
});
