import { PDFHexString, PDFName, type PDFDocument } from '@cantoo/pdf-lib';

import { listFields } from './readForm';
import { getXfaKind, readXfaTemplate } from './xfa';

/**
 * Copies missing labels to /TU from the XFA template, which is the only place where IRS forms have
 * them, and which `fillForm` removes. The caller supplies the XML parser.
 */
export function copyXfaLabels(
  document: PDFDocument,
  parseLabels: (xmlBytes: Uint8Array) => (fieldName: string) => string | undefined,
): void {
  if (getXfaKind(document) !== 'hybrid') return;
  const unlabeledFields = listFields(document).filter(({ field }) => field.label === '');
  const template = unlabeledFields.length > 0 && readXfaTemplate(document);
  if (!template) return;

  const findLabel = parseLabels(template);
  for (const { field, widgets } of unlabeledFields) {
    const label = findLabel(field.name);
    if (label === undefined) continue;
    const labelString = PDFHexString.fromText(label);
    for (const { fieldDict } of widgets) fieldDict.set(PDFName.of('TU'), labelString);
  }
}
