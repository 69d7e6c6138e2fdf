import { expect, test } from 'vitest';

import { fitFieldText } from '../../src/features/forms/fitFieldText';

test.each([
  ['123-45-6789', '123456789'],
  ['123 45 6789\n', '123456789'],
  ['123–45–6789', '123456789'],
  ['12-3456789', '123456789'],
  ['12345-6789', '123456789'],
  ['09-01-28', '090128'],
  ['\u202D(555) 123\u20114567\u202C', '5551234567'],
  ['+44 20 7946 0958', '+442079460958'],
  ['DE89 3704 0044 0532 0130 00', 'DE89370400440532013000'],
  ['-1\u202F234,50', '-1234,50'],
  ['١٢٣-٤٥-٦٧٨٩', '١٢٣٤٥٦٧٨٩'],
  ['１２３－４５－６７８９', '１２３４５６７８９'],
  [' NY ', 'NY'],
])('%j fills a field of the length of %j', (text, expected) => {
  expect(fitFieldText({ maxLength: expected.length }, text)).toBe(expected);
});

test.each([
  '-1234',
  '–1234',
  '1234-',
  '(1234)',
  '12.34',
  '12,34',
  '1-12-2027',
  '1 12 27',
  '2027-01-12',
  '١-١٢-٢٠٢٧',
  '500-1000',
  '2020–2024',
  '123\n456',
  '12 MAIN ST',
  'Anne-Marie',
])('%j keeps the separators that give it its meaning', (text) => {
  const maxLength = text.replace(/[^\p{L}\p{N}]/gu, '').length;

  expect(fitFieldText({ maxLength }, text)).toBe(text);
});

test.each([
  [{ maxLength: 11 }, '123-45-6789', '123-45-6789'],
  [{ maxLength: 8 }, '123-45-6789', '123-45-6789'],
  [{ maxLength: 8, isComb: true }, '1234-5678', '12345678'],
  [{ maxLength: 4, isComb: true }, '  12', '  12'],
  [{ isNumeric: true }, '١٢３', '123'],
  [{ isMultiline: true }, 'one\ntwo \n', 'one\ntwo'],
  [{ isPassword: true }, 'secret ', 'secret '],
])('in the field %j, %j becomes %j', (field, text, expected) => {
  expect(fitFieldText(field, text)).toBe(expected);
});
