import { mergeUint8Arrays } from '@cantoo/pdf-lib';

export async function collectBytes(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const collectedChunks: Uint8Array[] = [];
  for await (const chunk of chunks) collectedChunks.push(chunk);
  return mergeUint8Arrays(collectedChunks);
}
