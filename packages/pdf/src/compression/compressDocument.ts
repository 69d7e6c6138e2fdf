import type { QualityPreset } from '@paperdesk/contracts';

import { loadDocument, type PdfSource } from '../document/loadDocument';
import { serializeDocument } from '../document/serializeDocument';
import { serializeEncrypted } from '../encryption/serializeEncrypted';
import { compactStructure, listStreams } from './compactStructure';
import { findImagePages } from './findImagePages';
import { reduceImages, restoreQuality, type ReducerServices } from './imageReducer';
import type { OpenJpegEncoder } from './imageSource';
import { LOWEST_LEVEL, PRESET_LEVELS } from './qualityLevels';
import { measureReadingLengths } from './readingLengths';
import { listStoredImages, type StoredImage } from './storedImages';

interface CompressionOptions {
  maxBytes?: number;
  /** Applies only without `maxBytes`. */
  preset: QualityPreset;
  openJpegEncoder: OpenJpegEncoder;
  /** Receives the completed fraction. It cancels the work by throwing. */
  onProgress: (fraction: number) => Promise<void>;
}

/** Covers the longer numbers in an image's dictionary and the padding of its encryption. */
const RESERVED_BYTES_PER_IMAGE = 32;

/** Reduces every image to the legibility limit, and then uses what remains of `maxBytes`. */
async function fitImages(
  services: ReducerServices,
  images: readonly StoredImage[],
  maxBytes: number,
  measureSize: () => Promise<number>,
): Promise<void> {
  const getPassServices = (passIndex: number): ReducerServices => ({
    ...services,
    onProgress: (fraction) => services.onProgress((passIndex + fraction) / 2),
  });
  const reductions = await reduceImages(getPassServices(0), images, LOWEST_LEVEL);
  let spareBytes = maxBytes - (await measureSize()) - RESERVED_BYTES_PER_IMAGE * reductions.length;
  for (;;) {
    await restoreQuality(getPassServices(1), reductions, spareBytes);
    // A restored original brings back its palette or profile, which its share did not include.
    const excessBytes = (await measureSize()) - maxBytes;
    if (excessBytes <= 0 || spareBytes <= 0) return;
    spareBytes = Math.floor(0.9 * spareBytes - Math.min(excessBytes, spareBytes / 2));
  }
}

/**
 * Returns the chunks of a smaller file with the same encryption, or of the source itself if it is
 * within `maxBytes` or cannot be reduced. Only images lose anything.
 */
export async function compressDocument(
  source: PdfSource,
  { maxBytes, preset, openJpegEncoder, onProgress }: CompressionOptions,
): Promise<Iterable<Uint8Array> | AsyncIterable<Uint8Array>> {
  if (maxBytes !== undefined && source.bytes.length <= maxBytes) return [source.bytes];
  const { document, protection } = await loadDocument(source);
  const { context } = document;
  const serialize = (): AsyncIterable<Uint8Array> =>
    protection ? serializeEncrypted(document, protection) : serializeDocument(document);
  async function measureSize(): Promise<number> {
    let sizeBytes = 0;
    for await (const chunk of serialize()) sizeBytes += chunk.length;
    return sizeBytes;
  }

  const streams = listStreams(context);
  const images = listStoredImages(streams);
  await onProgress(0);
  compactStructure(document, streams);
  if (images.length > 0 && (maxBytes === undefined || (await measureSize()) > maxBytes)) {
    const pageIndexes = findImagePages(document, images);
    const getReadingLength = await measureReadingLengths(source, pageIndexes, () => onProgress(0));
    const services = {
      context,
      pdfium: source.pdfium,
      openJpegEncoder,
      getReadingLength,
      onProgress,
    };
    if (maxBytes === undefined) await reduceImages(services, images, PRESET_LEVELS[preset]);
    else await fitImages(services, images, maxBytes, measureSize);
  }
  return (await measureSize()) < source.bytes.length ? serialize() : [source.bytes];
}
