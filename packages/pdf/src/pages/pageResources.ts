/** Relates resources to the pages that draw them. */
import { PDFDict, PDFName, type PDFObject, type PDFPage, PDFStream } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

import { lookupDict, lookupValue } from '../document/lookup';
import { lookupInherited } from '../document/pages';
import { appendToGroup, memoizeByInput } from './assemblyInput';
import { memoizeByPart, type OutputPart } from './outputParts';
import { getUsedPageResources, getUsedResources, listPageAppearances } from './usedResources';

const CONTENT_CATEGORIES = ['XObject', 'Pattern', 'Shading', 'ColorSpace', 'Properties'];

function listCategory(resources: PDFDict, category: string): PDFObject[] {
  const values = lookupDict(resources, category)?.values() ?? [];
  return values.flatMap((value) => resources.context.lookup(value) ?? []);
}

/** Returns the resources that can hold content. Of a graphics state, that is its soft mask. */
function listContentResources(resources: PDFObject | undefined): PDFObject[] {
  if (!(resources instanceof PDFDict)) return [];
  const softMasks = listCategory(resources, 'ExtGState')
    .filter((state) => state instanceof PDFDict)
    .flatMap((state) => lookupValue(lookupDict(state, 'SMask'), 'G') ?? []);
  return CONTENT_CATEGORIES.flatMap((category) => listCategory(resources, category))
    .filter((resource) => !(resource instanceof PDFName))
    .concat(softMasks);
}

/**
 * Returns the content resources that `page` draws, or lists if it is undecodable, its appearance
 * streams, and the resources that all of these draw.
 */
export function collectContentResources(page: PDFPage): Set<PDFObject> {
  const pageResources = getUsedPageResources(page) ?? lookupInherited(page, PDFName.Resources);
  const resources = new Set([...listContentResources(pageResources), ...listPageAppearances(page)]);
  // The iteration also visits the resources that it adds.
  for (const resource of resources) {
    for (const nested of listContentResources(getUsedResources(resource))) resources.add(nested);
  }
  return resources;
}

function collectResourcesOfPages(pages: readonly PDFPage[]): Set<PDFObject> {
  return new Set(pages.flatMap((page) => [...collectContentResources(page)]));
}

/** Returns true if one of `pages`, or a form that they draw, lists a stream that none of them draws. */
export function listsUndrawnStream(pages: readonly PDFPage[]): boolean {
  const drawnResources = collectResourcesOfPages(pages);
  const decodableForms = [...drawnResources]
    .filter((resource) => resource instanceof PDFStream)
    .filter(getUsedResources);
  const resourceDicts = new Set([
    ...pages.map((page) => lookupInherited(page, PDFName.Resources)),
    ...decodableForms.map(({ dict }) => lookupDict(dict, 'Resources')),
  ]);
  return [...resourceDicts]
    .flatMap(listContentResources)
    .some((resource) => resource instanceof PDFStream && !drawnResources.has(resource));
}

const getPagesByResource = memoizeByInput(({ document }) => {
  const pagesByResource = new Map<PDFObject, PDFPage[]>();
  for (const page of document.getPages()) {
    for (const resource of collectContentResources(page)) {
      appendToGroup(pagesByResource, resource, page);
    }
  }
  return pagesByResource;
});

const getRetainedPages = memoizeByPart(({ pages }) => new Set(pages.map(({ page }) => page)));

/** Returns the union of `collectContentResources` over the pages of a part. */
export const getRetainedResources = memoizeByPart((part) =>
  collectResourcesOfPages([...getRetainedPages(part)]),
);

const getDrawnResources = memoizeByPart((part) =>
  collectResourcesOfPages([...getRetainedPages(part)].filter(getUsedPageResources)),
);

/** Returns true if a removed page draws `resource`, and no page of `part` is known to. */
function isRemovedResource(part: OutputPart, resource: PDFObject): boolean {
  if (getDrawnResources(part).has(resource)) return false;
  const pages = getPagesByResource(part.input).get(resource) ?? [];
  return pages.some((page) => !getRetainedPages(part).has(page));
}

/**
 * The `resources` of content that cannot be decoded are copied whole. Throws `corrupt_file` if one
 * of them belongs to a removed page: keeping it could leak that page, and omitting it could lose
 * content.
 */
export function checkUnprunedResources(part: OutputPart, resources: PDFObject | undefined): void {
  // The first part of the same input has these pages too, and all other retained ones.
  if (part.isRepetition) return;
  const contentResources = listContentResources(part.input.document.context.lookup(resources));
  if (contentResources.some((resource) => isRemovedResource(part, resource))) {
    throw new AppError('corrupt_file', 'undecodable content shares resources with a removed page');
  }
}
