const PROPERTY_KEYS = ['Title', 'Author', 'Subject', 'Keywords'];

/**
 * Overwrites the source document's properties in LibreOffice's `pdf` with spaces, which keeps all
 * offsets valid. Clearing them before the export would also clear the fields that display them.
 */
export function eraseDocumentProperties(pdf: Buffer): void {
  const end = pdf.lastIndexOf('/Producer<');
  const information = pdf.subarray(pdf.lastIndexOf(' obj\n', end), end);
  for (const key of PROPERTY_KEYS) {
    const start = information.indexOf(`/${key}<`);
    if (start !== -1) information.fill(' ', start, information.indexOf('>', start) + 1);
  }
}
