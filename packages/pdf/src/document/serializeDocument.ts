import {
  type PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFObjectStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { FileWriter } from './fileWriter';
import { copyReachableObjects, type IndirectObject } from './reachableObjects';
import { createTrailer } from './trailer';

const MIN_OBJECT_STREAM_VERSION = 1.5;
const MAX_BATCH_OBJECT_COUNT = 200;
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

export interface Encryptor {
  /** The trailer's /Encrypt. */
  dictionary: PDFDict;
  /** Returns a copy of an indirect object with its strings and stream contents encrypted. */
  encryptObject(object: PDFObject): Promise<PDFObject>;
}

function* splitIntoBatches(objects: readonly IndirectObject[]): Generator<IndirectObject[]> {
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
  const { trailer, objects } = copyReachableObjects(createTrailer(context));
  let nextObjectNumber = objects.length + 1;

  const writer = new FileWriter(0);
  writer.writeText(`${context.header.toString()}\n`);
  if (encryptor) {
    const encryptRef = PDFRef.of(nextObjectNumber++);
    trailer.set(PDFName.of('Encrypt'), encryptRef);
    writer.writeObject(encryptRef, encryptor.dictionary);
  }

  // The catalog stays uncompressed, as it does in the encrypted files that qpdf writes.
  const catalogRef = trailer.get(PDFName.of('Root'));
  const hasObjectStreams = Number(context.header.getVersionString()) >= MIN_OBJECT_STREAM_VERSION;
  const isCompressed = ([ref, object]: IndirectObject): boolean =>
    hasObjectStreams && ref !== catalogRef && !(object instanceof PDFStream);

  const topLevelObjects = objects.filter((entry) => !isCompressed(entry));
  for (const members of splitIntoBatches(objects.filter(isCompressed))) {
    const streamRef = PDFRef.of(nextObjectNumber++);
    const memberRefs = members.map(([ref]) => ref);
    writer.addCompressedEntries(streamRef, memberRefs);
    topLevelObjects.push([streamRef, PDFObjectStream.withContextAndObjects(context, members)]);
  }

  for (const batch of splitIntoBatches(topLevelObjects)) {
    const outputObjects = encryptor ? await encryptBatch(batch, encryptor) : batch;
    for (const [ref, object] of outputObjects) writer.writeObject(ref, object);
    yield* writer.takeChunks();
  }
  writer.writeCrossReference(hasObjectStreams ? 'stream' : 'table', trailer, nextObjectNumber);
  yield* writer.takeChunks();
}
