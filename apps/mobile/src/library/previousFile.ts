import type { Library } from './library';
import { changeDirectory } from './paths';
import type { VersionRow } from './schema';

/** The operations that only add to the pages, and leave their order and geometry as they are. */
const ADDITIVE_OPERATIONS: VersionRow['operation'][] = ['sign', 'flatten', 'fill', 'recognize'];

/** Returns the path that the document had before its latest edit, if that edit kept its pages. */
export function findPathBeforeAdditiveEdit({ store }: Library, documentId: string): string | null {
  const version = store.getDocumentRows('versions', documentId).at(-1);
  if (version === undefined || !ADDITIVE_OPERATIONS.includes(version.operation)) return null;
  return changeDirectory(version.filePath, 'documents');
}
