/** Destinations and go-to actions (ISO 32000-2, 12.3.2 and 12.6.4.2). */
import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  type PDFObject,
  type PDFRef,
} from '@cantoo/pdf-lib';

import { lookupDict, lookupValue } from '../document/lookup';
import { getPage } from '../document/pages';
import { appendToGroup, type AssemblyInput, findPageIndex, memoizeByInput } from './assemblyInput';
import { decodeByteString, encodeByteString, readNameTree } from './keyedTrees';
import type { OutputPart } from './outputParts';
import { reserveNames } from './reserveNames';

const ACTION_TYPE = PDFName.of('S');
const GO_TO = PDFName.of('GoTo');

interface Destination {
  pageIndex: number;
  /** The elements after the page, such as `/XYZ left top zoom`. */
  view: PDFObject[];
  name?: string;
}

function parseExplicitDestination(
  input: AssemblyInput,
  entry: PDFObject | undefined,
): Destination | undefined {
  const { context } = input.document;
  const value = context.lookup(entry);
  const array = value instanceof PDFDict ? lookupValue(value, 'D') : value;
  if (!(array instanceof PDFArray)) return undefined;
  const target = array.lookup(0);
  // Only a remote destination may have a page number, but viewers accept one everywhere.
  const page =
    target instanceof PDFNumber ? input.document.getPages()[target.asNumber()]?.node : target;
  const pageIndex = findPageIndex(input, page);
  return pageIndex === undefined ? undefined : { pageIndex, view: array.asArray().slice(1) };
}

/** Joins the name tree and the /Dests dictionary of PDF 1.1, as viewers do. */
const getNamedDestinations = memoizeByInput((input) => {
  const { catalog } = input.document;
  const entries = readNameTree(lookupDict(lookupDict(catalog, 'Names'), 'Dests'));
  for (const [key, value] of lookupDict(catalog, 'Dests')?.entries() ?? []) {
    entries.push([key.decodeText(), value]);
  }
  const byName = new Map<string, Destination>();
  const byPageIndex = new Map<number, Required<Destination>[]>();
  for (const [name, value] of entries) {
    const explicitDestination = parseExplicitDestination(input, value);
    if (explicitDestination === undefined || byName.has(name)) continue;
    const destination = { ...explicitDestination, name };
    byName.set(name, destination);
    appendToGroup(byPageIndex, destination.pageIndex, destination);
  }
  return { byName, byPageIndex };
});

function resolveDestination(
  input: AssemblyInput,
  entry: PDFObject | undefined,
): Destination | undefined {
  const name = decodeByteString(input.document.context.lookup(entry));
  return name === undefined
    ? parseExplicitDestination(input, entry)
    : getNamedDestinations(input).byName.get(name);
}

function isGoToAction(object: PDFObject | undefined): object is PDFDict {
  return object instanceof PDFDict && object.get(ACTION_TYPE) === GO_TO;
}

/** Returns the index of the page that a link annotation or an outline item leads to. */
export function findTargetPageIndex(input: AssemblyInput, item: PDFDict): number | undefined {
  const action = lookupValue(item, 'A');
  const entry = isGoToAction(action) ? lookupValue(action, 'D') : lookupValue(item, 'Dest');
  return entry && resolveDestination(input, entry)?.pageIndex;
}

function getPageRef({ input, copier }: OutputPart, pageIndex: number): PDFRef | undefined {
  return copier.getOutputRef(getPage(input.document, pageIndex).node);
}

/** Returns true if the output has neither the page nor a replacement for it. */
export function isPageRemoved(part: OutputPart, pageIndex: number | undefined): boolean {
  if (pageIndex === undefined) return false;
  return !getPageRef(part, pageIndex) && !part.replacementRefs.has(pageIndex);
}

function createExplicitDestination(part: OutputPart, { pageIndex, view }: Destination): PDFArray {
  const { copier, replacementRefs } = part;
  const pageRef = getPageRef(part, pageIndex) ?? replacementRefs.get(pageIndex);
  return copier.outputContext.obj([pageRef, ...view.map((element) => copier.copyObject(element))]);
}

/** Returns undefined if `entry` does not lead to a page of the output. */
export function copyDestination(
  part: OutputPart,
  entry: PDFObject | undefined,
): PDFObject | undefined {
  const destination = entry && resolveDestination(part.input, entry);
  if (destination === undefined || isPageRemoved(part, destination.pageIndex)) return undefined;
  const { pageIndex, name } = destination;
  return name !== undefined && getPageRef(part, pageIndex)
    ? encodeByteString(part.destinationRenames.get(name) ?? name)
    : createExplicitDestination(part, destination);
}

/** Makes the part's go-to actions follow their pages, and omits those without a target. */
export function addActionRules(part: OutputPart): void {
  const { copier, isComplete, isPrimary } = part;
  copier.addExclusionRule(
    (dict) => isGoToAction(dict) && !copyDestination(part, lookupValue(dict, 'D')),
  );
  copier.setEntryRule('D', (value, owner) =>
    isGoToAction(owner) ? copyDestination(part, value) : copier.copyObject(value),
  );
  if (isComplete && isPrimary) return;
  // A structure destination is optional, and its element may be absent.
  copier.setEntryRule('SD', (value, owner) =>
    isGoToAction(owner) ? undefined : copier.copyObject(value),
  );
}

/** Returns the entries of the output's /Dests name tree, and records the renames in `parts`. */
export function copyNamedDestinations(parts: readonly OutputPart[]): [string, PDFObject][] {
  const usedNames = new Set<string>();
  return parts.flatMap((part) => {
    const { byPageIndex } = getNamedDestinations(part.input);
    const destinations = part.pages.flatMap(({ pageIndex }) => byPageIndex.get(pageIndex) ?? []);
    const names = destinations.map(({ name }) => name);
    for (const [name, newName] of reserveNames(names, usedNames)) {
      part.destinationRenames.set(name, newName);
    }
    return destinations.map((destination): [string, PDFObject] => [
      part.destinationRenames.get(destination.name) ?? destination.name,
      createExplicitDestination(part, destination),
    ]);
  });
}
