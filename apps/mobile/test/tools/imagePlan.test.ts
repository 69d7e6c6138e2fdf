import { MAX_CANVAS_PIXELS, MAX_PAGE_COUNT } from '@paperdesk/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { describeImageSizes } from '../../src/features/export/describeImageSizes';
import { getImageFileName, getImageSize } from '../../src/library/export/imagePlan';

const LETTER = { width: 612, height: 792 };
const A5 = { width: 420, height: 595 };
const POSTER = { width: 3000, height: 3000 };

test('file names sort in page order for any name and page count', () => {
  const pageIndex = fc.nat(MAX_PAGE_COUNT - 1);
  const pageIndexPair = fc.uniqueArray(pageIndex, { minLength: 2, maxLength: 2 });
  const name = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' });

  fc.assert(
    fc.property(name, pageIndexPair, (name, [first, second]) => {
      const document = { name, pageCount: Math.max(first, second) + 1 };
      const isFirstNameLower =
        getImageFileName(document, first, 'png') < getImageFileName(document, second, 'png');
      expect(isFirstNameLower).toBe(first < second);
    }),
    { seed: 1 },
  );
});

test('an image is reported as reduced exactly when its full size exceeds the canvas limit', () => {
  const side = fc.integer({ min: 3, max: 14_400 });

  fc.assert(
    fc.property(side, side, (width, height) => {
      const { isReduced } = getImageSize({ width, height }, 2);
      expect(isReduced).toBe(4 * width * height > MAX_CANVAS_PIXELS);
    }),
    { seed: 1 },
  );
});

test.each([
  [[], 'Select the pages to export.'],
  [[LETTER], '1 image of 1224 × 1584 pixels.'],
  [[A5, LETTER], '2 images of up to 1224 × 1584 pixels.'],
  [
    [LETTER, POSTER],
    '2 images of up to 4096 × 4096 pixels. 1 page would be too large at 2x and will be reduced to 4096 × 4096 pixels.',
  ],
])('the pages %j at 2x are described as "%s"', (pageSizes, expected) => {
  const imageSizes = pageSizes.map((pageSize) => getImageSize(pageSize, 2));

  expect(describeImageSizes(imageSizes, 2)).toBe(expected);
});
