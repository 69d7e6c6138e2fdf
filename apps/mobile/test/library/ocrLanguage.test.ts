import { expect, test } from 'vitest';

import { getDefaultOcrLanguage } from '../../src/library/ocr/ocrLanguage';

test.each([
  ['pt-BR', 'pt'],
  ['de', 'de'],
  ['ja-JP', 'en'],
])('the default OCR language for %s is %s', (languageTag, expected) => {
  const getLocale = () => ({ languageTag, regionCode: null });

  expect(getDefaultOcrLanguage({ getLocale })).toBe(expected);
});
