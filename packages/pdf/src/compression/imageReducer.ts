import { mergeUint8Arrays, type PDFContext, PDFStream } from '@cantoo/pdf-lib';
import { getErrorCode } from '@paperdesk/contracts';

import type { Bytes } from '../images/imageBytes';
import { parseJpeg, removeColorProfile } from '../images/parseJpeg';
import type { Pdfium } from '../pdfium/pdfium';
import { readImageSource, type OpenJpegEncoder } from './imageSource';
import { getJpegSettings, getLevelAt, type QualityLevel } from './qualityLevels';
import type { GetReadingLength } from './readingLengths';
import { searchLevel } from './searchLevel';
import { createJpegStream, type StoredImage } from './storedImages';

export interface ReducerServices {
  context: PDFContext;
  pdfium: Pdfium;
  openJpegEncoder: OpenJpegEncoder;
  getReadingLength: GetReadingLength;
  /** Receives the completed fraction of one call of `reduceImages` or `restoreQuality`. */
  onProgress(fraction: number): Promise<void>;
}

interface Reduction {
  image: StoredImage;
  original: PDFStream;
  reduced: PDFStream;
}

/** A smaller saving is not worth a generation of JPEG loss. */
const MAX_SIZE_RATIO = 0.9;
const INITIAL_SEARCH_POSITION = 0.3;

/** Holds one decoded image at a time. Resolves with null if the image cannot be decoded. */
async function withEncoder<Result>(
  services: ReducerServices,
  image: StoredImage,
  callback: (encodeAt: (level: QualityLevel) => Promise<Bytes>) => Promise<Result>,
): Promise<Result | null> {
  const encoder = services.openJpegEncoder(await readImageSource(services.pdfium, image));
  const lengthPoints = services.getReadingLength(image);
  try {
    return await callback(async (level) => {
      const { fileChunks } = parseJpeg(await encoder.encode(getJpegSettings(level, lengthPoints)));
      // The encoder labels its output as sRGB, which would contradict /ColorSpace.
      return mergeUint8Arrays(removeColorProfile(fileChunks)) as Bytes;
    });
  } catch (error) {
    if (getErrorCode(error) === 'unreadable_image') return null;
    throw error;
  } finally {
    encoder.close();
  }
}

/** Replaces each of `images` that is smaller at `level`, and returns those replacements. */
export async function reduceImages(
  services: ReducerServices,
  images: readonly StoredImage[],
  level: QualityLevel,
): Promise<Reduction[]> {
  const reductions: Reduction[] = [];
  for (const [index, image] of images.entries()) {
    const original = services.context.lookup(image.ref, PDFStream);
    const jpeg = await withEncoder(services, image, (encodeAt) => encodeAt(level));
    if (jpeg && jpeg.length <= MAX_SIZE_RATIO * original.getContentsSize()) {
      const reduced = createJpegStream(image, jpeg);
      services.context.assign(image.ref, reduced);
      reductions.push({ image, original, reduced });
    }
    await services.onProgress((index + 1) / images.length);
  }
  return reductions;
}

/**
 * Distributes at most `spareBytes` over the reduced images, in proportion to their reduced sizes,
 * which measure their detail. The order is by ascending ratio of original to reduced size, so the
 * unused bytes of a restored original are available to the later images.
 */
export async function restoreQuality(
  services: ReducerServices,
  reductions: readonly Reduction[],
  spareBytes: number,
): Promise<void> {
  let position = INITIAL_SEARCH_POSITION;
  async function findBestStream(
    { image, original, reduced }: Reduction,
    maxBytes: number,
  ): Promise<PDFStream> {
    if (original.getContentsSize() <= maxBytes) return original;
    const match = await withEncoder(services, image, (encodeAt) =>
      searchLevel((candidate) => encodeAt(getLevelAt(candidate)), maxBytes, position),
    );
    if (match === null) return reduced;
    position = match.position;
    return createJpegStream(image, match.result);
  }

  const getRatio = ({ original, reduced }: Reduction): number =>
    original.getContentsSize() / reduced.getContentsSize();
  const queue = [...reductions].sort((first, second) => getRatio(first) - getRatio(second));
  let remainingWeight = queue.reduce((sum, { reduced }) => sum + reduced.getContentsSize(), 0);
  let remainingBytes = remainingWeight + spareBytes;
  for (const [index, reduction] of queue.entries()) {
    const weight = reduction.reduced.getContentsSize();
    const stream =
      spareBytes > 0
        ? await findBestStream(reduction, (remainingBytes * weight) / remainingWeight)
        : reduction.reduced;
    services.context.assign(reduction.image.ref, stream);
    remainingBytes -= stream.getContentsSize();
    remainingWeight -= weight;
    await services.onProgress((index + 1) / queue.length);
  }
}
