import { expect, test } from 'vitest';

import { findPasswordProblem } from '../src/password';

test.each([
  ['3 characters', 'abc', 'too_short'],
  ['4 characters', 'abcd', null],
  ['64 characters', 'x'.repeat(64), null],
  ['65 characters', 'x'.repeat(65), 'too_long'],
  ['3 decomposed letters', 'e\u0301'.repeat(3), 'too_short'],
  ['63 decomposed letters', 'e\u0301'.repeat(63), null],
  ['2 emoji', '🔑🔒', 'too_short'],
  ['4 emoji', '🔑🔒🏠📄', null],
  ['64 percent signs', '%'.repeat(64), null],
  ['127 bytes', `${'я'.repeat(63)}x`, null],
  ['128 bytes', 'я'.repeat(64), 'too_many_bytes'],
  ['ligatures that normalize to 132 bytes', '\ufdfa'.repeat(4), 'too_many_bytes'],
  ['a null character', 'abcd\0', 'prohibited_character'],
  ['a line break', 'abcd\n', 'prohibited_character'],
  ['an unpaired surrogate', 'abcd\ud83d', 'prohibited_character'],
])('findPasswordProblem classifies a password with %s', (_name, password, expectedProblem) => {
  expect(findPasswordProblem(password)).toBe(expectedProblem);
});
