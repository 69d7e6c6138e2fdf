import { PDFArray, PDFDict, type PDFObject, type PDFRef, PDFStream } from '@cantoo/pdf-lib';

import { lookupDict, lookupValue } from '../document/lookup';
import { createNameTree, createNumberTree, decodeByteString } from './keyedTrees';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';
import { getRetainedResources } from './pageResources';
import { getParentTree, getStructureRoot } from './parentTree';
import type { StructureItem } from './structureIndex';
import { selectStructureNodes } from './structureSelection';
import type { SelectedNode } from './treeIndex';

/** These entries describe all of an element's content, so they can quote a removed page. */
const OMITTED_DESCRIPTIONS: Entries = Object.fromEntries(
  ['T', 'Alt', 'ActualText', 'E', 'A', 'AF'].map((key) => [key, undefined]),
);

/**
 * Returns true if `content` refers to an XObject that no page of `part` draws. The /Pg of a reference
 * does not show that, because it can be inherited or wrong.
 */
function refersToRemovedXObject(part: OutputPart, content: PDFObject): boolean {
  const reference = content instanceof PDFDict ? content : undefined;
  const target = lookupValue(reference, 'Stm') ?? lookupValue(reference, 'Obj') ?? content;
  return target instanceof PDFStream && !getRetainedResources(part).has(target);
}

/** Returns true if everything under `node` is known to be on the pages of `part`. */
function isFullySelected(part: OutputPart, node: SelectedNode<StructureItem>): boolean {
  const { value, children, childCount } = node;
  if ('content' in value) return !refersToRemovedXObject(part, value.content);
  if (childCount === 0) return lookupValue(value.element, 'Pg') !== undefined;
  return children.length === childCount && children.every((child) => isFullySelected(part, child));
}

function copyParentTree({ input, copier }: OutputPart, keys: ReadonlySet<number>): PDFRef {
  const { context } = input.document;
  const parentTree = getParentTree(input);
  const getElementRef = (entry?: PDFObject): PDFRef | undefined =>
    copier.getOutputRef(context.lookup(entry));
  const entries = new Map<number, PDFObject>();
  for (const key of keys) {
    const value = context.lookup(parentTree.get(key));
    const copy =
      value instanceof PDFArray
        ? copier.outputContext.obj(value.asArray().map(getElementRef))
        : getElementRef(value);
    if (copy) entries.set(key, copy);
  }
  return createNumberTree(copier.outputContext, entries);
}

function copyPrunedTree(part: OutputPart, root: PDFDict): PDFRef | undefined {
  const { copier } = part;
  const context = copier.outputContext;
  const parentTreeKeys = new Set<number>();
  const idEntries: [string, PDFObject][] = [];

  function copyNode(node: SelectedNode<StructureItem>, parent: PDFDict): PDFObject | undefined {
    const item = node.value;
    if ('content' in item) {
      if (refersToRemovedXObject(part, item.content)) return undefined;
      if (item.parentTreeKey !== undefined) parentTreeKeys.add(item.parentTreeKey);
      return copier.copyObject(item.content);
    }
    const kids = node.children.flatMap((child) => copyNode(child, item.element) ?? []);
    const ref = copier.addDict(item.element, () => ({
      ...(isFullySelected(part, node) ? {} : OMITTED_DESCRIPTIONS),
      P: copier.getOutputRef(parent),
      K: context.obj(kids),
    }));
    const id = decodeByteString(lookupValue(item.element, 'ID'));
    if (id !== undefined) idEntries.push([id, ref]);
    return ref;
  }

  const nodes = selectStructureNodes(part);
  if (nodes.length === 0) return undefined;
  const kids = nodes.map((node) => copyNode(node, root));
  return copier.addDict(root, () => ({
    K: context.obj(kids),
    ParentTree: copyParentTree(part, parentTreeKeys),
    IDTree: createNameTree(context, idEntries),
    AF: undefined,
  }));
}

/** Returns the catalog entries for the tags of the part's pages, which must have been added. */
export function copyStructureTree(part: OutputPart): Entries {
  const { copier, isComplete } = part;
  const { catalog } = part.input.document;
  const root = getStructureRoot(part.input);
  const rootRef = root && (isComplete ? copier.copyAsIndirect(root) : copyPrunedTree(part, root));
  const markInfo = rootRef || isComplete ? lookupDict(catalog, 'MarkInfo') : undefined;
  return { StructTreeRoot: rootRef, MarkInfo: copier.copyObject(markInfo) };
}
