import { PDFDict, PDFName, type PDFObject } from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

import { lookupDict } from '../document/lookup';
import { lookupInherited } from '../document/pages';
import type { OutputPart } from './outputParts';
import { getUsedPageResources, getUsedResources } from './usedResources';

const GRAPHICS_CATEGORIES = ['XObject', 'Pattern', 'Shading'];

function listGraphics(resources: PDFObject | undefined): PDFObject[] {
  if (!(resources instanceof PDFDict)) return [];
  return GRAPHICS_CATEGORIES.flatMap(
    (category) => lookupDict(resources, category)?.values() ?? [],
  ).flatMap((value) => resources.context.lookup(value) ?? []);
}

function collectRemovedGraphics({ input, pages }: OutputPart): Set<PDFObject> {
  const retainedPageIndexes = new Set(pages.map(({ pageIndex }) => pageIndex));
  const graphics = new Set(
    input.document
      .getPages()
      .filter((_page, pageIndex) => !retainedPageIndexes.has(pageIndex))
      .map((page) => getUsedPageResources(page) ?? lookupInherited(page, PDFName.Resources))
      .flatMap(listGraphics),
  );
  // Iteration also visits the added elements.
  for (const graphic of graphics) {
    for (const nested of listGraphics(getUsedResources(graphic))) graphics.add(nested);
  }
  return graphics;
}

/**
 * The `resources` of content that cannot be decoded are copied whole. Throws `corrupt_file` if a
 * removed page draws one of them: keeping it could leak that page, and omitting it could lose
 * content.
 */
export function checkUnprunedResources(part: OutputPart, resources: PDFObject | undefined): void {
  const graphics = listGraphics(part.input.document.context.lookup(resources));
  if (graphics.length === 0) return;
  const removedGraphics = collectRemovedGraphics(part);
  if (graphics.some((graphic) => removedGraphics.has(graphic))) {
    throw new AppError('corrupt_file', 'undecodable content shares resources with a removed page');
  }
}
