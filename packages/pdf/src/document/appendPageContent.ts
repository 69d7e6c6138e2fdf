/**
 * A page can share its /Contents, /Resources and /Annots with other pages, so these functions
 * give the page modified copies and never change the originals.
 */
import {
  CharCodes,
  mergeUint8Arrays,
  type PDFContext,
  PDFDict,
  PDFName,
  type PDFObject,
  type PDFOperator,
  type PDFPage,
  PDFRawStream,
  type PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import type { Rect } from '@paperdesk/contracts';

import { analyzeNesting } from './contentNesting';
import { decodeContentStream } from './decodeStream';
import { deflateQuickly } from './deflate';
import { lookupDict, lookupElements } from './lookup';
import { lookupInherited, readPageGeometry } from './pages';

const STREAM_SEPARATOR = Uint8Array.of(CharCodes.Newline);
/**
 * Some producers list the images of all pages in one dictionary. A copy for each edited page would
 * make the file grow quadratically, so those pages share one copy of a dictionary above this size.
 */
const MAX_UNSHARED_XOBJECT_COUNT = 32;

/** The shared copy of each such dictionary. A copy maps to itself, so all additions go to one. */
const sharedCopyRefs = new WeakMap<PDFDict, PDFRef>();

/** Returns the page's content streams, wrapped so that they restore the initial graphics state. */
function isolateContents({ node }: PDFPage): PDFObject[] {
  const { context } = node;
  // An undecodable stream stays in the page and is taken to be balanced.
  const streams = lookupElements(node, 'Contents')
    .filter((ref) => context.lookup(ref) instanceof PDFStream)
    .map((ref) => ({ ref, bytes: decodeContentStream(context.lookup(ref)) }));
  const content = mergeUint8Arrays(streams.flatMap(({ bytes }) => [bytes, STREAM_SEPARATOR]));
  const { missingOperators, unmatchedRestoreOffsets } = analyzeNesting(content);

  // PDFium ignores an unmatched Q. It would match the added q, so its stream is replaced.
  for (const offset of unmatchedRestoreOffsets) content[offset] = CharCodes.Space;
  let end = 0;
  const balancedRefs = streams.map(({ ref, bytes }) => {
    const start = end;
    end += bytes.length + STREAM_SEPARATOR.length;
    const isModified = unmatchedRestoreOffsets.some((offset) => offset >= start && offset < end);
    return isModified ? context.register(context.flateStream(content.subarray(start, end))) : ref;
  });

  return [
    context.register(context.stream('q\n')),
    ...balancedRefs,
    context.register(context.stream(`\n${[...missingOperators, 'Q'].join('\n')}\n`)),
  ];
}

function copyDict(object: PDFObject | undefined, context: PDFContext): PDFDict {
  return object instanceof PDFDict ? object.clone() : context.obj({});
}

/** Returns a copy of the /XObject entry of `resources`, or a reference to one. */
function copyXObjects(resources: PDFDict): PDFDict | PDFRef {
  const { context } = resources;
  const original = lookupDict(resources, 'XObject');
  if (original === undefined || original.keys().length <= MAX_UNSHARED_XOBJECT_COUNT) {
    return copyDict(original, context);
  }
  const ref = sharedCopyRefs.get(original) ?? context.register(original.clone());
  sharedCopyRefs.set(original, ref).set(context.lookup(ref, PDFDict), ref);
  return ref;
}

function addXObject(page: PDFPage, xObjectRef: PDFRef): PDFName {
  const resources = copyDict(lookupInherited(page, PDFName.Resources), page.doc.context);
  resources.set(PDFName.XObject, copyXObjects(resources));
  const xObjects = resources.lookup(PDFName.XObject, PDFDict);
  const name = xObjects.uniqueKey('Overlay');
  xObjects.set(name, xObjectRef);
  page.node.set(PDFName.Resources, resources);
  return name;
}

/** Returns a form XObject that draws `operators`, clipped to `box`, and has `entries`. */
export function registerForm(
  context: PDFContext,
  operators: PDFOperator[],
  box: Rect,
  entries: Parameters<PDFContext['formXObject']>[1],
): PDFRef {
  const BBox = [box.x, box.y, box.x + box.width, box.y + box.height];
  const form = context.formXObject(operators, { BBox, ...entries });
  // Compressing now releases the operators, which take far more memory.
  return context.register(PDFRawStream.of(form.dict, deflateQuickly(form.getUnencodedContents())));
}

/**
 * Draws `operators` over the page, in default user space. They become a form XObject, so the
 * names in `resources` cannot collide with the page's.
 */
export function appendPageContent(
  page: PDFPage,
  operators: PDFOperator[],
  resources?: PDFDict,
): void {
  const { context } = page.doc;
  const { cropBox } = readPageGeometry(page);
  const formRef = registerForm(context, operators, cropBox, { Resources: resources ?? {} });
  const formName = addXObject(page, formRef);
  const invocationRef = context.register(context.stream(`${formName.asString()} Do\n`));
  page.node.set(PDFName.Contents, context.obj([...isolateContents(page), invocationRef]));
}

export function appendPageAnnotation({ node }: PDFPage, annotationRef: PDFRef): void {
  node.set(PDFName.Annots, node.context.obj([...lookupElements(node, 'Annots'), annotationRef]));
}
