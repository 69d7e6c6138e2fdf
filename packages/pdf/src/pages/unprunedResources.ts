import { PDFDict, PDFName, type PDFObject, type PDFPage, PDFRef } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

import { lookupDict } from '../document/lookup';
import { lookupInherited } from '../document/pages';
import { appendToGroup, memoizeByInput } from './assemblyInput';
import type { OutputPart } from './outputParts';
import { getUsedPageResources, getUsedResources, UNPRUNED_CATEGORIES } from './usedResources';

const GRAPHICS_CATEGORIES = ['XObject', 'Pattern', 'Shading'];

function listGraphics(resources: PDFObject | undefined): PDFObject[] {
  if (!(resources instanceof PDFDict)) return [];
  return GRAPHICS_CATEGORIES.flatMap(
    (category) => lookupDict(resources, category)?.values() ?? [],
  ).flatMap((value) => resources.context.lookup(value) ?? []);
}

/** Returns the XObjects, patterns and shadings that `page` draws, nested ones included. */
export function collectGraphics(page: PDFPage): Set<PDFObject> {
  const resources = getUsedPageResources(page) ?? lookupInherited(page, PDFName.Resources);
  const graphics = new Set(listGraphics(resources));
  // Iteration also visits the added elements.
  for (const graphic of graphics) {
    for (const nested of listGraphics(getUsedResources(graphic))) graphics.add(nested);
  }
  return graphics;
}

const getPagesByGraphic = memoizeByInput(({ document }) => {
  const pagesByGraphic = new Map<PDFObject, PDFPage[]>();
  for (const page of document.getPages()) {
    for (const graphic of collectGraphics(page)) appendToGroup(pagesByGraphic, graphic, page);
  }
  return pagesByGraphic;
});

/**
 * The `resources` of content that cannot be decoded are copied whole. Throws `corrupt_file` if a
 * removed page draws one of them: keeping it could leak that page, and omitting it could lose
 * content.
 */
export function checkUnprunedResources(
  { input, copier }: OutputPart,
  resources: PDFObject | undefined,
): void {
  const isOnRemovedPage = (graphic: PDFObject): boolean =>
    (getPagesByGraphic(input).get(graphic) ?? []).some(({ node }) => !copier.getOutputRef(node));
  if (listGraphics(input.document.context.lookup(resources)).some(isOnRemovedPage)) {
    throw new AppError('corrupt_file', 'undecodable content shares resources with a removed page');
  }
}

/**
 * Returns true if the output already has every object that pruning could remove from `resources`.
 * That holds for most pages of a long text, whose content then need not be decoded.
 */
export function hasAllResources({ copier }: OutputPart, resources: PDFObject | undefined): boolean {
  if (!(resources instanceof PDFDict)) return false;
  const isInOutput = (value: PDFObject): boolean =>
    value instanceof PDFRef && copier.getOutputRef(resources.context.lookup(value)) !== undefined;
  return resources.keys().every((category) => {
    if (UNPRUNED_CATEGORIES.includes(category)) return true;
    const entries = resources.lookup(category);
    // In a dictionary that all pages share, the entries that are still missing are the last ones.
    return entries instanceof PDFDict && entries.values().reverse().every(isInOutput);
  });
}
