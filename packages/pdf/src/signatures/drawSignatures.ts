import { type PDFDocument, type PDFOperator, stroke } from '@cantoo/pdf-lib';
import type { SignaturePlacement } from '@paperdesk/contracts';
import { inflateRect } from '@paperdesk/geometry';

import { appendMarks } from '../annotations/appendMarks';
import { setRoundStroke } from '../annotations/drawShapes';
import { getPage, readPageGeometry } from '../document/pages';
import { traceSignaturePath } from './signaturePath';

function strokeSignature(signature: SignaturePlacement, rotationDegrees: number): PDFOperator[] {
  return [
    ...setRoundStroke(signature.color, signature.strokeWidth),
    ...traceSignaturePath(signature.svgPath, signature.rect, rotationDegrees),
    stroke(),
  ];
}

/** Adds `signatures` as vectors. Throws `invalid_request` for a bad `svgPath` or `pageIndex`. */
export function drawSignatures(
  document: PDFDocument,
  signatures: readonly SignaturePlacement[],
): void {
  for (const pageIndex of new Set(signatures.map((signature) => signature.pageIndex))) {
    const page = getPage(document, pageIndex);
    const { rotationDegrees } = readPageGeometry(page);
    const marks = signatures
      .filter((signature) => signature.pageIndex === pageIndex)
      .map((signature) => ({
        bounds: inflateRect(signature.rect, signature.strokeWidth),
        operators: strokeSignature(signature, rotationDegrees),
      }));
    appendMarks(page, marks);
  }
}
