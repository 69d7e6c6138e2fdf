import { readPdfStructure } from './pdfStructure';

/** Returns each field's /V by fully qualified name. */
export function readValuesWithQpdf(pdfPath: string, password?: string): Record<string, unknown> {
  const { fields } = readPdfStructure(pdfPath, { password });
  return Object.fromEntries(fields.map(({ name, value }) => [name, value]));
}
