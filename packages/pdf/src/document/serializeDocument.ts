import {
  type PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFStream,
} from '@cantoo/pdf-lib';

import { FileWriter } from './fileWriter';
import { ObjectStreamBuilder } from './objectStreamBuilder';
import { type IndirectObject, mapDict, mapLeaves, ObjectNumbering } from './reachableObjects';
import { createTrailer } from './trailer';

const MIN_OBJECT_STREAM_VERSION = 1.5;
const MAX_OBJECT_STREAM_MEMBER_COUNT = 200;
const MAX_BATCH_OBJECT_COUNT = 200;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

export interface Encryptor {
  /** The trailer's /Encrypt. */
  dictionary: PDFDict;
  /** Returns a copy of an indirect object with its strings and stream contents encrypted. */
  encryptObject(object: PDFObject): Promise<PDFObject>;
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
  const builder = new ObjectStreamBuilder(context);

  function takeObjectStream(): IndirectObject {
    const streamRef = numbering.allocateRef();
    writer.addCompressedEntries(streamRef, builder.memberRefs);
    return [streamRef, builder.takeStream()];
  }

  /** The leaves of each yielded object must be renumbered before the next one is requested. */
  function* generateTopLevelObjects(): Generator<IndirectObject> {
    for (const [ref, object] of numbering.objects) {
      if (hasObjectStreams && ref !== catalogRef && !(object instanceof PDFStream)) {
        builder.addObject(ref, object, numbering.renumberLeaf);
        if (builder.memberRefs.length === MAX_OBJECT_STREAM_MEMBER_COUNT) yield takeObjectStream();
      } else {
        yield [ref, object];
      }
    }
    if (builder.memberRefs.length > 0) yield takeObjectStream();
  }

  const plaintextObjects: IndirectObject[] = [];
  async function writeEncryptedObjects(): Promise<void> {
    const objects = encryptor ? await encryptBatch(plaintextObjects.splice(0), encryptor) : [];
    for (const [ref, object] of objects) writer.writeObject(ref, object);
  }

  // Each batch is yielded at once, so that the app writes it while the next one is formatted.
  let [batchObjectCount, batchBytes] = [0, 0];
  for (const [ref, object] of generateTopLevelObjects()) {
    if (encryptor) plaintextObjects.push([ref, mapLeaves(object, context, numbering.renumberLeaf)]);
    else writer.writeObject(ref, object, numbering.renumberLeaf);
    if (object instanceof PDFStream) batchBytes += object.getContentsSize();
    if (++batchObjectCount < MAX_BATCH_OBJECT_COUNT && batchBytes < MAX_BATCH_BYTES) continue;
    await writeEncryptedObjects();
    yield* writer.takeChunks();
    [batchObjectCount, batchBytes] = [0, 0];
  }
  await writeEncryptedObjects();
  const sectionKind = hasObjectStreams ? 'stream' : 'table';
  writer.writeCrossReference(sectionKind, trailer, numbering.nextObjectNumber);
  yield* writer.takeChunks();
}
