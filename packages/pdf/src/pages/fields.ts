import {
  PDFArray,
  type PDFDict,
  PDFHexString,
  PDFName,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { isPdfString, lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { getAcroForm, getFieldIndex } from './fieldIndex';
import type { Entries } from './objectCopier';
import type { OutputPart } from './outputParts';
import { reserveNames } from './reserveNames';
import type { SelectedNode } from './treeIndex';

type FieldNode = SelectedNode<PDFDict>;
type Renames = ReadonlyMap<string, string>;

/** A partial name must not contain a period, but some do, and viewers then split it there. */
const FIRST_NAME_COMPONENT = /^[^.]*/;

function getPartialName({ value }: FieldNode): string | undefined {
  const name = lookupValue(value, 'T');
  return isPdfString(name) ? name.decodeText() : undefined;
}

/** Returns the first component of every fully qualified name in the trees of `nodes`. */
function listTopLevelNames(nodes: readonly FieldNode[]): string[] {
  return nodes.flatMap(
    (node) => getPartialName(node)?.match(FIRST_NAME_COMPONENT) ?? listTopLevelNames(node.children),
  );
}

function renameField(name: PDFObject | undefined, renames: Renames): PDFObject | undefined {
  if (!isPdfString(name) || renames.size === 0) return name;
  const text = name.decodeText();
  const newText = text.replace(FIRST_NAME_COMPONENT, (first) => renames.get(first) ?? first);
  return newText === text ? name : PDFHexString.fromText(newText);
}

/** Reset, submit and lock dictionaries can list fields by name. */
function renameFieldReferences({ input, copier }: OutputPart, renames: Renames): void {
  copier.setEntryRule('Fields', (value) => {
    const array = input.document.context.lookup(value);
    if (!(array instanceof PDFArray)) return copier.copyObject(value);
    const elements = copier.copyObjects(array.asArray());
    return copier.outputContext.obj(elements.map((element) => renameField(element, renames)));
  });
}

/** Removes the export values of a button field's removed widgets (ISO 32000-2, 12.7.5.2). */
function getButtonOverrides({ copier }: OutputPart, node: FieldNode): Entries {
  const { value: dict, children, childCount } = node;
  if (children.length === childCount || lookupValue(dict, 'FT') !== PDFName.of('Btn')) return {};
  const states = children.flatMap(
    ({ value }) => lookupDict(lookupDict(value, 'AP'), 'N')?.keys() ?? [],
  );
  const options = lookupElements(dict, 'Opt');
  const retainedOptions = children.flatMap(({ siblingIndex }) => options[siblingIndex] ?? []);
  return {
    V: states.find((state) => state === lookupValue(dict, 'V')),
    DV: states.find((state) => state === lookupValue(dict, 'DV')),
    Opt:
      options.length > 0
        ? copier.outputContext.obj(copier.copyObjects(retainedOptions))
        : undefined,
  };
}

/**
 * Copies the fields that have a widget in `part`, and renames those whose top-level name is in
 * `usedNames`. Returns the part's elements of /Fields. `getRootOverrides` applies to each of them.
 */
export function copyFields(
  part: OutputPart,
  usedNames: Set<string>,
  getRootOverrides: (root: PDFDict) => Entries,
): { fieldRefs: PDFRef[]; hasRenames: boolean } {
  const { input, copier } = part;
  const { tree, isListed } = getFieldIndex(input);
  const roots = tree.selectNodes(part);
  const renames = reserveNames(listTopLevelNames(roots), usedNames);
  renameFieldReferences(part, renames);

  function copyField(node: FieldNode, parentRef?: PDFRef, hasNamedAncestor = false): PDFRef {
    const dict = node.value;
    const name = lookupValue(dict, 'T');
    const kidRefs: PDFRef[] = [];
    const ref = copier.addDict(dict, () => ({
      ...(parentRef ? {} : getRootOverrides(dict)),
      ...getButtonOverrides(part, node),
      T: hasNamedAncestor ? copier.copyObject(name) : renameField(copier.copyObject(name), renames),
      Parent: parentRef,
      Kids: kidRefs.length > 0 ? copier.outputContext.obj(kidRefs) : undefined,
    }));
    for (const child of node.children) {
      kidRefs.push(copyField(child, ref, hasNamedAncestor || isPdfString(name)));
    }
    return ref;
  }

  // Quartz writes each widget twice, for /Fields and for /Annots. Only one of them may be listed.
  const listedNames = new Set(roots.filter(({ value }) => isListed(value)).map(getPartialName));
  const fieldRefs = roots.flatMap((root) => {
    const ref = copyField(root);
    return isListed(root.value) || !listedNames.has(getPartialName(root)) ? ref : [];
  });
  return { fieldRefs: getAcroForm(input) ? fieldRefs : [], hasRenames: renames.size > 0 };
}
