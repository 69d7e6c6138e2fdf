import {
  type PDFContext,
  type PDFDocument,
  PDFHeader,
  PDFName,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { lookupElements, lookupValue } from '../document/lookup';
import { mapLeaves } from '../document/reachableObjects';

/** Returns the streams that are reachable from the catalog. */
export function listStreams(context: PDFContext): Map<PDFRef, PDFStream> {
  const streams = new Map<PDFRef, PDFStream>();
  const refs = new Set([context.trailerInfo.Root].filter((root) => root instanceof PDFRef));
  for (const ref of refs) {
    const object = context.lookup(ref);
    if (object === undefined) continue;
    if (object instanceof PDFStream) streams.set(ref, object);
    mapLeaves(object, context, (leaf) => {
      if (leaf instanceof PDFRef) refs.add(leaf);
      return leaf;
    });
  }
  return streams;
}

function deflateStream(stream: PDFStream): PDFStream {
  const hasFilter = ['Filter', 'DecodeParms'].some(
    (key) => lookupElements(stream.dict, key).length > 0,
  );
  // XMP must stay readable by tools that do not parse PDF (ISO 32000-2, 14.3.2).
  if (hasFilter || lookupValue(stream.dict, 'Type') === PDFName.of('Metadata')) return stream;
  const contents = zlibSync(stream.getContents());
  if (contents.length >= stream.getContentsSize()) return stream;
  const dict = stream.dict.clone();
  dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
  return PDFRawStream.of(dict, contents);
}

/** Makes the reductions that lose nothing: compresses plain streams and allows object streams. */
export function compactStructure(
  { context, catalog }: PDFDocument,
  streams: ReadonlyMap<PDFRef, PDFStream>,
): void {
  for (const [ref, stream] of streams) context.assign(ref, deflateStream(stream));
  // An output intent marks PDF/A and PDF/X, whose first parts forbid object streams.
  const hasFixedVersion = catalog.has(PDFName.of('OutputIntents'));
  if (!hasFixedVersion && Number(context.header.getVersionString()) < 1.5) {
    context.header = PDFHeader.forVersion(1, 5);
  }
}
