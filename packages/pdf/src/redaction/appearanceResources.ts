/**
 * An appearance stream can use the resources of its page (ISO 32000-2, 7.8.3). Redaction reads
 * appearances without their page, and moves annotations to pages that have other resources.
 */
import { PDFDict, PDFName, type PDFPage, type PDFRef, type PDFStream } from '@cantoo/pdf-lib';

import { replaceAppearances } from '../annotations/appearances';
import { lookupDict, lookupDicts } from '../document/lookup';
import { decodeName } from '../document/objectText';
import { lookupInherited } from '../document/pages';
import { DEFAULT_COLOR_SPACE_NAMES } from '../pages/colorSpaceNames';
import { getUsage } from '../pages/usedResources';

function usesPageResources(appearance: PDFStream, pageResources: PDFDict): boolean {
  return getUsage(appearance).inheritedNames.some(
    ([category, name]) =>
      !DEFAULT_COLOR_SPACE_NAMES.includes(name) && lookupDict(pageResources, category)?.has(name),
  );
}

/** Returns a copy of `appearance`, which other pages may share. Its own entries take precedence. */
function addResources(appearance: PDFStream, pageResources: PDFDict): PDFRef {
  const { context } = pageResources;
  const resources = lookupDict(appearance.dict, 'Resources')?.clone() ?? context.obj({});
  for (const category of pageResources.keys()) {
    const entries = [pageResources, resources].flatMap(
      (dict) => lookupDict(dict, decodeName(category))?.entries() ?? [],
    );
    if (entries.length === 0) continue;
    resources.set(category, PDFDict.fromMapWithContext(new Map(entries), context));
  }
  const copy = appearance.clone();
  copy.dict.set(PDFName.Resources, resources);
  return context.register(copy);
}

/** Gives the resources of `page` to each appearance that uses one. Assembly prunes the unused ones. */
export function copyResourcesToAppearances(page: PDFPage): void {
  const resources = lookupInherited(page, PDFName.Resources);
  if (!(resources instanceof PDFDict)) return;
  for (const annotation of lookupDicts(page.node, 'Annots')) {
    replaceAppearances(annotation, (appearance) =>
      usesPageResources(appearance, resources) ? addResources(appearance, resources) : undefined,
    );
  }
}
