export const AES_BLOCK_BYTES = 16;

/** WebCrypto copies its input and output. A copy of this size reuses memory and stays in cache. */
const SLICE_BYTES = 512 * 1024;

export function generateRandomBytes(byteCount: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(byteCount));
}

export function importAesKey(keyBytes: Uint8Array): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', keyBytes as BufferSource, 'AES-CBC', false, ['encrypt']);
}

async function encryptPadded(
  key: CryptoKey,
  iv: Uint8Array,
  data: Uint8Array,
): Promise<Uint8Array> {
  const algorithm = { name: 'AES-CBC', iv };
  return new Uint8Array(await crypto.subtle.encrypt(algorithm, key, data as BufferSource));
}

/** AES-CBC of whole blocks. WebCrypto always appends a padding block, which this discards. */
export async function encryptUnpadded(
  key: CryptoKey,
  iv: Uint8Array,
  data: Uint8Array,
): Promise<Uint8Array> {
  return (await encryptPadded(key, iv, data)).subarray(0, data.length);
}

/** Returns a random IV followed by the padded ciphertext, in chunks (ISO 32000-2, 7.6.3.3). */
export async function encryptData(key: CryptoKey, data: Uint8Array): Promise<Uint8Array[]> {
  let iv = generateRandomBytes(AES_BLOCK_BYTES);
  const chunks = [iv];
  let offset = 0;
  for (; data.length - offset > SLICE_BYTES; offset += SLICE_BYTES) {
    const chunk = await encryptUnpadded(key, iv, data.subarray(offset, offset + SLICE_BYTES));
    chunks.push(chunk);
    iv = chunk.subarray(-AES_BLOCK_BYTES);
  }
  chunks.push(await encryptPadded(key, iv, data.subarray(offset)));
  return chunks;
}
