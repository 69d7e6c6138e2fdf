import type { Matrix } from '@paperdesk/geometry';

import { withMemory } from './memory';
import type { Pdfium } from './pdfium';

type SixNumbers = [number, number, number, number, number, number];

const BYTE_COUNTS = { i32: 4, float: 4, double: 8 };

/** Calls `fill` with pointers to six consecutive values of `type`, and returns those values. */
export function readNumbers(
  pdfium: Pdfium,
  type: keyof typeof BYTE_COUNTS,
  fill: (...pointers: SixNumbers) => unknown,
): SixNumbers {
  return withMemory(pdfium, 6 * BYTE_COUNTS[type], (start) => {
    const pointers = [0, 1, 2, 3, 4, 5].map((index) => start + index * BYTE_COUNTS[type]);
    fill(...(pointers as SixNumbers));
    return pointers.map((pointer) => pdfium.pdfium.getValue(pointer, type)) as SixNumbers;
  });
}

/** Returns the FS_MATRIX that `fill` writes. */
export function readMatrix(pdfium: Pdfium, fill: (pointer: number) => unknown): Matrix {
  return readNumbers(pdfium, 'float', fill);
}
