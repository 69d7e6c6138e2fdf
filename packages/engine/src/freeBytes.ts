/** A smaller buffer is left to the garbage collector. */
const MIN_FREED_BYTES = 2 ** 17;

/**
 * Frees the view's whole buffer now, by transferring it in a message that is never delivered.
 * `buffer.transfer(0)` frees nothing while Chromium has its own reference, as after a file read.
 */
export function freeBytes({ buffer }: ArrayBufferView<ArrayBuffer>): void {
  if (buffer.byteLength < MIN_FREED_BYTES) return;
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [buffer]);
  port1.close();
  port2.close();
}
