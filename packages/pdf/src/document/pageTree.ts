import {
  PDFArray,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFPageLeaf,
  PDFPageTree,
  PDFRef,
} from '@cantoo/pdf-lib';
import { AppError } from '@paperdesk/contracts';

const KIDS = PDFName.of('Kids');
const PAGES = PDFName.of('Pages');

/**
 * Makes pdf-lib find each page at the index that PDFium gives it. PDFium ignores /Type, accepts
 * direct and repeated kids, and counts a missing kid as a page. A valid tree is left unchanged.
 */
export function normalizePageTree({ context, catalog }: PDFDocument): void {
  const visitedRefs = new Set<PDFRef>();

  function normalizeNode(entry: PDFObject | undefined, parentRef?: PDFRef): PDFRef {
    const object = context.lookup(entry);
    const node =
      object instanceof PDFDict ? object : context.obj({ Type: 'Page', Parent: parentRef });
    const isRepeated = entry instanceof PDFRef && visitedRefs.has(entry);
    const ref = entry instanceof PDFRef && !isRepeated ? entry : context.nextRef();
    visitedRefs.add(ref);

    const kids = node.lookup(KIDS);
    if (!(kids instanceof PDFArray)) {
      const isValid = ref === entry && node instanceof PDFPageLeaf;
      if (!isValid) context.assign(ref, PDFPageLeaf.fromMapWithContext(node.asMap(), context));
      return ref;
    }
    if (isRepeated) throw new AppError('corrupt_file', `the page tree repeats node ${entry.tag}`);
    context.assign(ref, PDFPageTree.fromMapWithContext(node.asMap(), context));
    kids.asArray().forEach((kid, index) => kids.set(index, normalizeNode(kid, ref)));
    return ref;
  }

  const rootRef = normalizeNode(catalog.get(PAGES));
  const root = context.lookup(rootRef);
  catalog.set(PAGES, rootRef);
  if (root instanceof PDFPageLeaf) {
    const tree = PDFPageTree.withContext(context);
    const treeRef = context.register(tree);
    tree.pushLeafNode(rootRef);
    root.setParent(treeRef);
    catalog.set(PAGES, treeRef);
  }
}
