const ZERO_SIZE_PREFIXES = [' width="0', ' ht="0'];
/** The tag of a column, or of a row with a custom height, whose size is 0. */
const COLLAPSED_TAG_PATTERN =
  /<(\w+:)?(col|row(?=[^<>]*\scustomHeight="[1t]))\s[^<>]*?\b(width|ht)="0(\.0*)?"[^<>]*>/g;

/** Returns `tag` with the attribute `hidden` set. */
function hideTag(tag: string): string {
  return tag.replace(/\shidden="\w*"/, '').replace(/\s/, ' hidden="1" ');
}

/**
 * Hides the rows and columns of size 0, to which LibreOffice would give the default size. Returns
 * the changed `parts`.
 */
export function hideCollapsedCells(parts: Map<string, Buffer>): Map<string, Buffer> {
  const changedParts = new Map<string, Buffer>();
  for (const [partName, content] of parts) {
    if (!/^xl\/.*\.xml$/.test(partName)) continue;
    if (!ZERO_SIZE_PREFIXES.some((prefix) => content.includes(prefix))) continue;
    const xml = content.toString('latin1');
    const rewrittenXml = xml.replace(COLLAPSED_TAG_PATTERN, hideTag);
    if (rewrittenXml !== xml) changedParts.set(partName, Buffer.from(rewrittenXml, 'latin1'));
  }
  return changedParts;
}
