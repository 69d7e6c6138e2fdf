import { z } from 'zod';

export type ImageFormat = 'jpeg' | 'png' | 'webp' | 'heic';

/** The number of leading bytes that `detectImageFormat` needs. */
export const IMAGE_HEADER_LENGTH = 12;

/** The major brands of HEIF files (ISO/IEC 23008-12). */
const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];

/** Returns the format of the file that starts with `bytes`, or null if it is no supported image. */
export function detectImageFormat(bytes: Uint8Array): ImageFormat | null {
  const header = String.fromCharCode(...bytes.subarray(0, IMAGE_HEADER_LENGTH));
  if (header.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (header.startsWith('\x89PNG\r\n\x1a\n')) return 'png';
  if (header.startsWith('RIFF') && header.slice(8) === 'WEBP') return 'webp';
  if (header.startsWith('ftyp', 4) && HEIF_BRANDS.includes(header.slice(8))) return 'heic';
  return null;
}

export const jpgQualitySchema = z.int().min(1).max(100).default(90);
