import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSafeFileName } from '../src/http/upload';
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

test('any client file name becomes one valid path segment', () => {
  const unit = fc.constantFrom('.', '/', '\\', '%2F', '%00', '%', ' ', '\t', 'a', '😀', '.docx');
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit }), fc.string({ unit, minLength: 300 })),
      (clientFileName) => {
        const fileName = getSafeFileName(clientFileName);

        expect(fileName).not.toMatch(/^\.{0,2}$|[/\p{Cc}]/u);
        expect(Buffer.byteLength(`${fileName}.pdf`)).toBeLessThanOrEqual(255);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
