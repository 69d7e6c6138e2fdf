import type { Bytes } from '@paperdesk/pdf/images/imageBytes';

import { freeBytes } from '../freeBytes';

/** Returns the zlib stream of the concatenation of `buffers`, and frees each of them. */
export async function deflateBuffers(buffers: Iterable<Bytes>): Promise<Bytes> {
  const { readable, writable } = new CompressionStream('deflate');
  async function writeBuffers(): Promise<void> {
    const writer = writable.getWriter();
    for (const buffer of buffers) {
      await writer.write(buffer);
      freeBytes(buffer);
    }
    await writer.close();
  }
  const [output] = await Promise.all([new Response(readable).arrayBuffer(), writeBuffers()]);
  return new Uint8Array(output);
}
