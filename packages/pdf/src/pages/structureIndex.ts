/** Indexes the structure tree (ISO 32000-2, 14.7), which is most of a tagged file's objects. */
import { PDFBool, PDFDict, type PDFObject } from '@cantoo/pdf-lib';

import { getName } from '../document/internedObjects';
import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { getPage } from '../document/pages';
import {
  type AssemblyInput,
  findPageIndex,
  getAnnotationPageIndexes,
  memoizeByInput,
} from './assemblyInput';
import { getStructureRoot, lookupParentTreeKey } from './parentTree';
import { TreeIndex, type TreeNode } from './treeIndex';

const STRUCTURE_TYPE = getName('S');
/** The entries of an element that hold text or lead to other elements. */
const ELEMENT_KEYS = ['P', 'K', 'Pg', 'Ref', 'ID', 'T', 'Alt', 'ActualText', 'E', 'A', 'AF'];

export type StructureItem =
  | { element: PDFDict }
  /** A marked-content identifier, a marked-content reference or an object reference. */
  | { content: PDFObject; parentTreeKey: number | undefined };

export interface StructureIndex {
  tree: TreeIndex<StructureItem>;
  /** The elements whose kids are in `tree`. */
  elements: Set<PDFDict>;
}

/** `pageIndex` is that of the element's /Pg, and `previousPageIndex` that of the content before it. */
type ElementFilter = (
  element: PDFDict,
  pageIndex: number | undefined,
  previousPageIndex: number,
) => boolean;

function findParentTreeKey(reference: PDFDict | undefined, page: PDFDict): number | undefined {
  const referencedObject = lookupValue(reference, 'Obj');
  return referencedObject
    ? lookupParentTreeKey(referencedObject, 'StructParent')
    : lookupParentTreeKey(lookupValue(reference, 'Stm') ?? page, 'StructParents');
}

/** An element that `isIncluded` rejects is on no page, and its descendants are not parsed. */
export function createStructureIndex(
  input: AssemblyInput,
  isIncluded: ElementFilter,
): StructureIndex {
  const { document } = input;
  const root = getStructureRoot(input);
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
      if (!dict?.has(STRUCTURE_TYPE)) {
        if (kid) addContent(kid, parent, pageIndex);
      } else {
        const node = tree.addNode({ element: dict }, parent);
        // A repeated element counts as a removed child, so its parent loses its descriptions.
        if (elements.has(dict) || !isIncluded(dict, pageIndex, previousPageIndex)) continue;
        elements.add(dict);
        addKids(dict, node, page);
        // An empty element, such as a table cell, stays with the content before it.
        if (node.childCount === 0) tree.addOwner(node, pageIndex ?? previousPageIndex);
      }
    }
  }

  addKids(root);
  return { tree, elements };
}

export const getStructureIndex = memoizeByInput((input) => createStructureIndex(input, () => true));

/** Actions, border styles and transparency groups have an /S too, and a group has a boolean /K. */
function hasElementEntries(dict: PDFDict): boolean {
  return (
    dict.has(STRUCTURE_TYPE) &&
    ELEMENT_KEYS.some((key) => {
      const value = lookupValue(dict, key);
      return value !== undefined && !(value instanceof PDFBool);
    })
  );
}

/** Returns true if `dict` is the root or an element of the structure tree of `input`. */
export function isInStructureTree(input: AssemblyInput, dict: PDFDict): boolean {
  if (dict === getStructureRoot(input)) return true;
  // An editor can detach an element from its parent, but leave other references to it.
  if (dict.has(STRUCTURE_TYPE) && dict.has(getName('Pg'))) return true;
  return hasElementEntries(dict) && getStructureIndex(input).elements.has(dict);
}
