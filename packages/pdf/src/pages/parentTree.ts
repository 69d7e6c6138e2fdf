/** The parent tree leads from content to its structure elements (ISO 32000-2, 14.7.5.4). */
import { PDFArray, PDFDict, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { lookupDict } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { type AssemblyInput, memoizeByInput } from './assemblyInput';
import { readNumberTree } from './keyedTrees';

export function getStructureRoot({ document }: AssemblyInput): PDFDict | undefined {
  return lookupDict(document.catalog, 'StructTreeRoot');
}

export const getParentTree = memoizeByInput((input) =>
  readNumberTree(lookupDict(getStructureRoot(input), 'ParentTree')),
);

/** /StructParent is the key of `owner` itself, and /StructParents that of its marked content. */
export function lookupParentTreeKey(
  owner: PDFObject,
  entryKey: 'StructParent' | 'StructParents',
): number | undefined {
  const dict = owner instanceof PDFStream ? owner.dict : owner;
  return dict instanceof PDFDict ? lookupNumbers(dict, entryKey)[0] : undefined;
}

/** Returns the elements that the parent tree lists for a page, an annotation or an XObject. */
export function listParentElements(input: AssemblyInput, owner: PDFObject): PDFDict[] {
  const { context } = input.document;
  const key =
    lookupParentTreeKey(owner, 'StructParents') ?? lookupParentTreeKey(owner, 'StructParent');
  const value = key === undefined ? undefined : context.lookup(getParentTree(input).get(key));
  return (value instanceof PDFArray ? value.asArray() : [value])
    .map((entry) => context.lookup(entry))
    .filter((element) => element instanceof PDFDict);
}
