import { expect, test } from 'vitest';

import { getPasswordErrors } from '../../src/features/protect/passwordErrors';

test.each([
  ['abc', 'abc', { password: 'Use at least 4 characters' }],
  ['a'.repeat(65), 'a'.repeat(65), { password: 'Use at most 64 characters' }],
  ['abcd', '', { confirmation: 'Enter the password again' }],
  ['abcd', 'abcd ', { confirmation: "The passwords don't match" }],
  ['abcd ', 'abcd ', { password: 'Remove the space at the start or end' }],
  ['it’s', 'it’s', { password: 'Replace curly quotes and long dashes with plain ones' }],
  ['abcd', 'abcd', null],
  ["it's me", "it's me", null],
  ['caf\u00e9', 'cafe\u0301', null],
])('getPasswordErrors(%j, %j) returns %j', (password, confirmation, expected) => {
  expect(getPasswordErrors(password, confirmation)).toEqual(expected);
});
