/** The start of a REF field for a bookmark that the author named. Word's own names begin with `_`. */
const NAMED_REFERENCE_PATTERN = /(<\w+:instrText[^<>]*> *|instr=" *)REF(?= +[^\s_])/g;

/**
 * LibreOffice evaluates REF fields, so one that displays a hidden bookmark would be empty after
 * `removeHiddenContent`. It prints the stored result of an unknown field. Returns the changed `parts`.
 */
export function freezeReferenceFields(parts: Map<string, Buffer>): Map<string, Buffer> {
  const hasHiddenText = ['word/document.xml', 'word/styles.xml'].some((partName) =>
    parts.get(partName)?.includes('vanish'),
  );
  const changedParts = new Map<string, Buffer>();
  if (!hasHiddenText) return changedParts;
  for (const [partName, content] of parts) {
    if (!/^word\/.*\.xml$/.test(partName) || !content.includes('REF ')) continue;
    const xml = content.toString('latin1');
    const rewrittenXml = xml.replace(NAMED_REFERENCE_PATTERN, '$1STOREDREF');
    if (rewrittenXml !== xml) changedParts.set(partName, Buffer.from(rewrittenXml, 'latin1'));
  }
  return changedParts;
}
