import { PDFName, type PDFDocument } from '@cantoo/pdf-lib';

import { encodeText } from '../document/objectText';
import { listFields } from './readForm';
import { getXfaKind, readXfaTemplate } from './xfa';

/**
 * Copies missing labels to /TU from the XFA template, which is the only place where IRS forms have
 * them, and which `fillForm` removes. `readLabels` returns them by fully qualified field name.
 */
export function copyXfaLabels(
  document: PDFDocument,
  readLabels: (readTemplate: () => Uint8Array | undefined) => ReadonlyMap<string, string>,
): void {
  if (getXfaKind(document) !== 'hybrid') return;
  const unlabeledFields = listFields(document).filter(({ field }) => field.label === '');
  if (unlabeledFields.length === 0) return;

  const labels = readLabels(() => readXfaTemplate(document));
  for (const { field, widgets } of unlabeledFields) {
    const label = labels.get(field.name);
    if (label === undefined) continue;
    const labelString = encodeText(label);
    for (const { fieldDict } of widgets) fieldDict.set(PDFName.of('TU'), labelString);
  }
}
