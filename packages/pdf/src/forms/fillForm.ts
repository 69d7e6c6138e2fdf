import { AcroFieldFlags, PDFName, PDFNumber, type PDFDocument } from '@cantoo/pdf-lib';
import type { FormEdit, SignaturePlacement } from '@paperdesk/contracts';
import { getDistanceToRect, getRectCenter } from '@paperdesk/geometry';

import { drawAnnotations, type DrawOptions } from '../annotations/drawAnnotations';
import { drawSignatures } from '../signatures/drawSignatures';
import { findNumber } from './fieldEntries';
import { fillFields } from './fillFields';
import { registerOrphanFields } from './orphanFields';
import { listFields, type StoredField } from './readForm';
import { removeXfa } from './xfa';

function containsSignature(
  { widgets }: StoredField,
  { pageIndex, rect }: SignaturePlacement,
): boolean {
  return widgets.some(
    ({ widget }) =>
      widget.pageIndex === pageIndex && getDistanceToRect(getRectCenter(rect), widget.rect) === 0,
  );
}

/** Other signature fields are left for other signers. */
function makeReadOnly(fields: readonly StoredField[], signatures: SignaturePlacement[]): void {
  const key = PDFName.of('Ff');
  for (const stored of fields) {
    const isSigned = signatures.some((signature) => containsSignature(stored, signature));
    if (stored.field.type === 'signature' && !isSigned) continue;
    for (const { dict, fieldDict, fieldAncestry } of stored.widgets) {
      const flags = findNumber(fieldAncestry, 'Ff') ?? 0;
      const readOnlyFlags = PDFNumber.of(flags | AcroFieldFlags.ReadOnly);
      fieldDict.set(key, readOnlyFlags);
      if (dict.has(key)) dict.set(key, readOnlyFlags);
    }
  }
}

/**
 * Writes field values, then text stamps and signatures. Throws `invalid_request` for an unknown or
 * read-only field or an invalid value, `unsupported_character`, and `unsupported` for dynamic XFA.
 */
export async function fillForm(
  document: PDFDocument,
  { fieldValues, textStamps, signatures, makesReadOnly }: FormEdit,
  options: DrawOptions,
): Promise<void> {
  removeXfa(document);
  if (Object.keys(fieldValues).length > 0 || makesReadOnly) {
    const fields = listFields(document);
    registerOrphanFields(document, fields);
    await fillFields(document, fields, fieldValues, options.loadFont);
    if (makesReadOnly) makeReadOnly(fields, signatures);
  }
  if (textStamps.length > 0) {
    const textBox = { type: 'text', strokeWidth: null, points: null } as const;
    const annotations = textStamps.map((stamp) => ({ ...textBox, ...stamp }));
    await drawAnnotations(document, annotations, options);
  }
  drawSignatures(document, signatures);
}
