import { PDFDict, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { lookupNumbers } from '../document/lookupGeometry';
import { getPage } from '../document/pages';
import { findPageIndex, getAnnotationPageIndexes, memoizeByInput } from './assemblyInput';
import { readNumberTree } from './keyedTrees';
import { TreeIndex, type TreeNode } from './treeIndex';

export type StructureItem =
  | { element: PDFDict }
  /** A marked-content identifier, a marked-content reference or an object reference. */
  | { content: PDFObject; parentTreeKey: number | undefined };

function findParentTreeKey(reference: PDFDict | undefined, page: PDFDict): number | undefined {
  const referencedObject = lookupValue(reference, 'Obj');
  const owner = referencedObject ?? lookupValue(reference, 'Stm') ?? page;
  const dict = owner instanceof PDFStream ? owner.dict : owner;
  if (!(dict instanceof PDFDict)) return undefined;
  return lookupNumbers(dict, referencedObject ? 'StructParent' : 'StructParents')[0];
}

/** Indexes the structure tree (ISO 32000-2, 14.7). */
export const getStructureIndex = memoizeByInput((input) => {
  const { document } = input;
  const root = lookupDict(document.catalog, 'StructTreeRoot');
  const tree = new TreeIndex<StructureItem>();
  const elements = new Set(root && [root]);
  let previousPageIndex = 0;

  function addContent(
    content: PDFObject,
    parent: TreeNode<StructureItem> | undefined,
    declaredPageIndex: number | undefined,
  ): void {
    const reference = content instanceof PDFDict ? content : undefined;
    const annotationPageIndexes = getAnnotationPageIndexes(input).get(lookupDict(reference, 'Obj'));
    const pageIndex = annotationPageIndexes?.[0] ?? declaredPageIndex;
    const page = pageIndex === undefined ? undefined : getPage(document, pageIndex).node;
    const parentTreeKey = page && findParentTreeKey(reference, page);
    const node = tree.addNode({ content, parentTreeKey }, parent);
    if (pageIndex === undefined) return;
    tree.addOwner(node, pageIndex);
    previousPageIndex = pageIndex;
  }

  function addKids(
    parentDict: PDFDict | undefined,
    parent?: TreeNode<StructureItem>,
    parentPage?: PDFObject,
  ): void {
    for (const entry of lookupElements(parentDict, 'K')) {
      const kid = document.context.lookup(entry);
      const dict = kid instanceof PDFDict ? kid : undefined;
      const page = lookupValue(dict, 'Pg') ?? parentPage;
      const pageIndex = findPageIndex(input, page);
      if (!dict?.has(getName('S'))) {
        if (kid) addContent(kid, parent, pageIndex);
      } else if (!elements.has(dict)) {
        elements.add(dict);
        const node = tree.addNode({ element: dict }, parent);
        addKids(dict, node, page);
        // An empty element, such as a table cell, stays with the content before it.
        if (node.childCount === 0) tree.addOwner(node, pageIndex ?? previousPageIndex);
      }
    }
  }

  addKids(root);
  return { tree, elements, parentTree: readNumberTree(lookupDict(root, 'ParentTree')) };
});
