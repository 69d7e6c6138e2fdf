/** Revision 6 of the standard security handler (ISO 32000-2, 7.6.4). */
import { mergeUint8Arrays, type PDFContext, type PDFDict, PDFHexString } from '@cantoo/pdf-lib';
import { MAX_PASSWORD_BYTES } from '@paperdesk/contracts';

import { AES_BLOCK_BYTES, encryptUnpadded, generateRandomBytes, importAesKey } from './aes';
import { preparePassword } from './preparePassword';

const KEY_BYTES = 32;
const SALT_BYTES = 8;
const MIN_HASH_ROUND_COUNT = 64;
const HASH_INPUT_REPEAT_COUNT = 64;
const ZERO_IV = new Uint8Array(AES_BLOCK_BYTES);

/** Bits 3 to 6 and 9 to 12 of /P (table 22). */
export const ALL_PERMISSIONS = 0b1111_0011_1100;
/** Bits 7, 8 and 13 to 32 of /P must be 1. */
const RESERVED_PERMISSION_BITS = 0xffff_f0c0;

export interface Protection {
  /** Empty for a file that opens without a password. */
  password: string;
  permissionFlags: number;
}

async function computeSha2(bitCount: number, data: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest(`SHA-${bitCount}`, data as BufferSource));
}

/** Algorithm 2.B. `userEntry` is /U for the owner password, and empty for the user password. */
async function hashPassword(
  password: Uint8Array,
  salt: Uint8Array,
  userEntry: Uint8Array,
): Promise<Uint8Array> {
  let hash = await computeSha2(256, mergeUint8Arrays([password, salt, userEntry]));
  for (let roundCount = 1; ; roundCount++) {
    const sequence = mergeUint8Arrays([password, hash, userEntry]);
    const ciphertext = await encryptUnpadded(
      await importAesKey(hash.subarray(0, AES_BLOCK_BYTES)),
      hash.subarray(AES_BLOCK_BYTES, 2 * AES_BLOCK_BYTES),
      mergeUint8Arrays(Array<Uint8Array>(HASH_INPUT_REPEAT_COUNT).fill(sequence)),
    );
    // 256 is congruent to 1 modulo 3, so the byte sum has the remainder of the 128-bit integer.
    const remainder = ciphertext.subarray(0, AES_BLOCK_BYTES).reduce((sum, byte) => sum + byte) % 3;
    hash = await computeSha2(256 + 128 * remainder, ciphertext);
    const lastByte = ciphertext.at(-1) ?? 0;
    if (roundCount >= MIN_HASH_ROUND_COUNT && lastByte <= roundCount - 32) {
      return hash.subarray(0, KEY_BYTES);
    }
  }
}

/** Algorithms 8 and 9: returns /U and /UE, or /O and /OE if `userEntry` is given. */
async function computePasswordEntries(
  password: Uint8Array,
  fileKey: Uint8Array,
  userEntry: Uint8Array = new Uint8Array(),
): Promise<{ verifier: Uint8Array; wrappedKey: Uint8Array }> {
  const validationSalt = generateRandomBytes(SALT_BYTES);
  const keySalt = generateRandomBytes(SALT_BYTES);
  const [validationHash, wrappingKey] = await Promise.all([
    hashPassword(password, validationSalt, userEntry),
    hashPassword(password, keySalt, userEntry).then(importAesKey),
  ]);
  return {
    verifier: mergeUint8Arrays([validationHash, validationSalt, keySalt]),
    wrappedKey: await encryptUnpadded(wrappingKey, ZERO_IV, fileKey),
  };
}

/** Algorithm 10: returns /Perms. `T` states that metadata is encrypted. */
function encryptPermissions(key: CryptoKey, permissionFlags: number): Promise<Uint8Array> {
  const block = generateRandomBytes(AES_BLOCK_BYTES);
  new DataView(block.buffer).setBigInt64(0, BigInt(permissionFlags), true);
  block.set(new TextEncoder().encode('Tadb'), BigInt64Array.BYTES_PER_ELEMENT);
  return encryptUnpadded(key, ZERO_IV, block);
}

function encodePassword(password: string): Uint8Array {
  return new TextEncoder().encode(password).subarray(0, MAX_PASSWORD_BYTES);
}

/**
 * The owner password lifts restrictions, so a restricted file gets a random one. Otherwise it is
 * the password as typed, which opens the file in readers that omit SASLprep.
 */
function chooseOwnerPassword({ password, permissionFlags }: Protection): Uint8Array {
  const isRestricted = (permissionFlags & ALL_PERMISSIONS) !== ALL_PERMISSIONS;
  return isRestricted || password === ''
    ? generateRandomBytes(KEY_BYTES)
    : encodePassword(password);
}

/** Generates a random file encryption key and the /Encrypt dictionary that wraps it. */
export async function createSecurityHandler(
  context: PDFContext,
  protection: Protection,
): Promise<{ key: CryptoKey; dictionary: PDFDict }> {
  const fileKey = generateRandomBytes(KEY_BYTES);
  const key = await importAesKey(fileKey);
  const userPassword = encodePassword(preparePassword(protection.password));
  const ownerPassword = chooseOwnerPassword(protection);
  const user = await computePasswordEntries(userPassword, fileKey);
  const owner = await computePasswordEntries(ownerPassword, fileKey, user.verifier);
  const permissionFlags = (protection.permissionFlags & ALL_PERMISSIONS) | RESERVED_PERMISSION_BITS;

  const dictionary = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 6,
    Length: KEY_BYTES * 8,
    CF: { StdCF: { CFM: 'AESV3', AuthEvent: 'DocOpen', Length: KEY_BYTES } },
    StmF: 'StdCF',
    StrF: 'StdCF',
    U: PDFHexString.fromBytes(user.verifier),
    UE: PDFHexString.fromBytes(user.wrappedKey),
    O: PDFHexString.fromBytes(owner.verifier),
    OE: PDFHexString.fromBytes(owner.wrappedKey),
    P: permissionFlags,
    Perms: PDFHexString.fromBytes(await encryptPermissions(key, permissionFlags)),
  });
  return { key, dictionary };
}
