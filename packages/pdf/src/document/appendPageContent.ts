/**
 * A page can share its /Contents, /Resources and /Annots with other pages, so these functions
 * give the page modified copies and never change the originals.
 */
import {
  CharCodes,
  mergeUint8Arrays,
  PDFContentStream,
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

import { analyzeNesting } from './contentNesting';
import { decodeStream } from './decodeStream';
import { lookupElements } from './lookup';
import { lookupInherited, readPageGeometry } from './pages';

const STREAM_SEPARATOR = Uint8Array.of(CharCodes.Newline);

function decodeContentStream(stream: PDFObject | undefined): Uint8Array {
  if (stream instanceof PDFContentStream) return stream.getUnencodedContents();
  try {
    return stream instanceof PDFRawStream ? decodeStream(stream) : new Uint8Array();
  } catch {
    // An undecodable stream stays in the page and is taken to be balanced.
    return new Uint8Array();
  }
}

/** Returns the page's content streams, wrapped so that they restore the initial graphics state. */
function isolateContents({ node }: PDFPage): PDFObject[] {
  const { context } = node;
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

function addXObject(page: PDFPage, xObjectRef: PDFRef): PDFName {
  const { context } = page.doc;
  const resources = copyDict(lookupInherited(page, PDFName.Resources), context);
  const xObjects = copyDict(resources.lookup(PDFName.XObject), context);
  const name = xObjects.uniqueKey('Overlay');
  xObjects.set(name, xObjectRef);
  resources.set(PDFName.XObject, xObjects);
  page.node.set(PDFName.Resources, resources);
  return name;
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
  const { x, y, width, height } = readPageGeometry(page).cropBox;
  const form = context.formXObject(operators, {
    BBox: [x, y, x + width, y + height],
    Resources: resources ?? {},
  });
  const formName = addXObject(page, context.register(form));
  const invocationRef = context.register(context.stream(`${formName.asString()} Do\n`));
  page.node.set(PDFName.Contents, context.obj([...isolateContents(page), invocationRef]));
}

export function appendPageAnnotation({ node }: PDFPage, annotationRef: PDFRef): void {
  node.set(PDFName.Annots, node.context.obj([...lookupElements(node, 'Annots'), annotationRef]));
}
