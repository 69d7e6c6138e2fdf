import { PDFDict, type PDFDocument, PDFName, type PDFObject, PDFStream } from '@cantoo/pdf-lib';

import { lookupDict, lookupValue } from '../document/lookup';
import type { StoredImage } from './storedImages';

/** Returns the indexes of the pages whose resources include any of `images`, also through forms. */
export function findImagePages(document: PDFDocument, images: readonly StoredImage[]): number[] {
  const { context } = document;
  const results = new Map<PDFObject, boolean>(images.map(({ ref }) => [ref, true]));

  function leadsToImage(xObject: PDFObject): boolean {
    if (!results.has(xObject)) {
      // Set first, because a form can be among its own resources.
      results.set(xObject, false);
      const form = context.lookup(xObject);
      results.set(
        xObject,
        form instanceof PDFStream && includesImage(lookupValue(form.dict, 'Resources')),
      );
    }
    return results.get(xObject) === true;
  }

  function includesImage(resources: PDFObject | undefined): boolean {
    const xObjects = resources instanceof PDFDict ? lookupDict(resources, 'XObject') : undefined;
    return xObjects?.values().some(leadsToImage) ?? false;
  }

  return document
    .getPages()
    .flatMap(({ node }, pageIndex) =>
      includesImage(context.lookup(node.getInheritableAttribute(PDFName.Resources)))
        ? pageIndex
        : [],
    );
}
