import { expect, test } from 'vitest';

import { convertStrokesToSvgPath } from '../src';

test('a stroke passes through the midpoints of its samples and ends at the last one', () => {
  const stroke = [
    [0, 0],
    [10, 20],
    [30, 0],
  ];

  expect(convertStrokesToSvgPath([stroke])).toBe('M0 0 Q0 0 5 10 Q10 20 20 10 L30 0');
});

test('a single point becomes a zero-length line, which round caps draw as a dot', () => {
  expect(convertStrokesToSvgPath([[[1.234, 5]]])).toBe('M1.23 5 L1.23 5');
});
