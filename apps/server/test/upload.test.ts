import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSafeFileName } from '../src/http/upload';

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
