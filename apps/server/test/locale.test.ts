import { expect, test } from 'vitest';

import { selectLocale } from '../src/office/locale';

test.each([
  ['de-DE', 'de-DE'],
  ['de', 'de-DE'],
  ['en;q=0.5, DE-ch', 'de-CH'],
  ['en-DE', 'de-DE'],
  ['zh-Hant', 'zh-TW'],
  ['xx, de;q=0.8', 'de-DE'],
  ['*', 'en-US'],
  ['</value>', 'en-US'],
  [undefined, 'en-US'],
])('Accept-Language %j selects %s', (acceptLanguage, expected) => {
  expect(selectLocale(acceptLanguage, new Set(['en-US', 'de-DE', 'de-CH', 'zh-TW']))).toBe(
    expected,
  );
});
