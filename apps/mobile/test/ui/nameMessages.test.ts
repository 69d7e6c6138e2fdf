import { expect, test } from 'vitest';

import { describeNameChange, findNameProblem } from '../../src/features/documents/nameMessages';

test('an overlong name is reported instead of being truncated', () => {
  expect(findNameProblem('a'.repeat(121))).toBe('Shorten the name to 120 characters');
});

test('decomposed accents, outer spaces and the extension do not count toward the limit', () => {
  expect(findNameProblem(` ${'e\u0301'.repeat(120)}.pdf `)).toBeUndefined();
});

test.each([
  ['Rent 1/12/2027', "A name can't contain “/”. It will be saved as “Rent 1122027”."],
  ['Rent 1-12-2027 ', undefined],
])('the hint for the name %j is %j', (text, expected) => {
  expect(describeNameChange(text)).toBe(expected);
});
