import {
  type PDFContext,
  type PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  type PDFRawStream,
  type PDFRef,
  PDFStream,
  typedArrayFor,
} from '@cantoo/pdf-lib';
import { zlibSync } from 'fflate';

import { FileWriter } from './fileWriter';
import { formatObject } from './formatObject';
import { type IndirectObject, mapDict, mapLeaves, ObjectNumbering } from './reachableObjects';
import { createTrailer } from './trailer';

const MIN_OBJECT_STREAM_VERSION = 1.5;
const MAX_OBJECT_STREAM_MEMBER_COUNT = 200;
/** Dictionaries are so repetitive that a higher level gains little. */
const OBJECT_STREAM_DEFLATE_LEVEL = 1;
/** A shorter object stream gains a few hundred bytes, and Deflate allocates its tables anew. */
const MIN_COMPRESSED_BYTES = 1024;
const MAX_BATCH_OBJECT_COUNT = 200;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

export interface Encryptor {
  /** The trailer's /Encrypt. */
  dictionary: PDFDict;
  /** Returns a copy of an indirect object with its strings and stream contents encrypted. */
  encryptObject(object: PDFObject): Promise<PDFObject>;
}

function* splitIntoBatches(objects: Iterable<IndirectObject>): Generator<IndirectObject[]> {
  let batch: IndirectObject[] = [];
  let batchBytes = 0;
  for (const [ref, object] of objects) {
    batch.push([ref, object]);
    if (object instanceof PDFStream) batchBytes += object.getContentsSize();
    if (batch.length === MAX_BATCH_OBJECT_COUNT || batchBytes >= MAX_BATCH_BYTES) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

/** ISO 32000-2, 7.5.7. The values of `members` are formatted objects. */
function createObjectStream(members: Map<PDFRef, string>, context: PDFContext): PDFRawStream {
  let [header, body] = ['', ''];
  for (const [ref, text] of members) {
    header += `${ref.objectNumber} ${body.length} `;
    body += `${text}\n`;
  }
  const contents = typedArrayFor(header + body);
  const entries = { Type: 'ObjStm', N: members.size, First: header.length };
  if (contents.length < MIN_COMPRESSED_BYTES) return context.stream(contents, entries);
  const compressedContents = zlibSync(contents, { level: OBJECT_STREAM_DEFLATE_LEVEL });
  return context.stream(compressedContents, { ...entries, Filter: 'FlateDecode' });
}

/** Encrypts concurrently, because the latency of a WebCrypto call exceeds a small stream's work. */
function encryptBatch(batch: IndirectObject[], encryptor: Encryptor): Promise<IndirectObject[]> {
  return Promise.all(
    batch.map(async ([ref, object]): Promise<IndirectObject> => [
      ref,
      await encryptor.encryptObject(object),
    ]),
  );
}

/**
 * Yields a complete file with only the reachable objects of `document`. The contents of a large
 * unencrypted stream are yielded as they are, so a view of an input file stays a view.
 */
export async function* serializeDocument(
  document: PDFDocument,
  encryptor?: Encryptor,
): AsyncGenerator<Uint8Array> {
  await document.flush();
  const { context } = document;
  const numbering = new ObjectNumbering(context);
  const trailer = mapDict(createTrailer(context).asMap(), context, numbering.renumberLeaf);

  const writer = new FileWriter(0);
  writer.writeText(`${context.header.toString()}\n`);
  if (encryptor) {
    const encryptRef = numbering.allocateRef();
    trailer.set(PDFName.of('Encrypt'), encryptRef);
    writer.writeObject(encryptRef, encryptor.dictionary);
  }

  // The catalog stays uncompressed, as it does in the encrypted files that qpdf writes.
  const catalogRef = trailer.get(PDFName.of('Root'));
  const hasObjectStreams = Number(context.header.getVersionString()) >= MIN_OBJECT_STREAM_VERSION;
  const members = new Map<PDFRef, string>();

  function takeObjectStream(): IndirectObject {
    const streamRef = numbering.allocateRef();
    const stream = createObjectStream(members, context);
    writer.addCompressedEntries(streamRef, [...members.keys()]);
    members.clear();
    return [streamRef, stream];
  }

  /** It is lazy, so that the app writes the first objects while later ones are formatted. */
  function* generateTopLevelObjects(): Generator<IndirectObject> {
    for (const [ref, object] of numbering.objects) {
      if (hasObjectStreams && ref !== catalogRef && !(object instanceof PDFStream)) {
        members.set(ref, formatObject(object, numbering.renumberLeaf));
        if (members.size === MAX_OBJECT_STREAM_MEMBER_COUNT) yield takeObjectStream();
      } else {
        yield [ref, mapLeaves(object, context, numbering.renumberLeaf)];
      }
    }
    if (members.size > 0) yield takeObjectStream();
  }

  for (const batch of splitIntoBatches(generateTopLevelObjects())) {
    const outputObjects = encryptor ? await encryptBatch(batch, encryptor) : batch;
    for (const [ref, object] of outputObjects) writer.writeObject(ref, object);
    yield* writer.takeChunks();
  }
  const sectionKind = hasObjectStreams ? 'stream' : 'table';
  writer.writeCrossReference(sectionKind, trailer, numbering.nextObjectNumber);
  yield* writer.takeChunks();
}
