/** `String.fromCharCode` takes its input as arguments, whose count the call stack limits. */
const MAX_ARGUMENT_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array & { toBase64?: () => string }): string {
  // Available from Safari 18.2 and Chrome 140.
  if (bytes.toBase64) return bytes.toBase64();
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    const charCodes = bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT);
    binary += Reflect.apply(String.fromCharCode, null, charCodes);
  }
  return btoa(binary);
}
