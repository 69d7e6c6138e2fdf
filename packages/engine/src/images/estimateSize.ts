import { MAX_PDF_BYTES, type ParsedEngineParams } from '@paperdesk/contracts';
import { getEmbeddedSize } from '@paperdesk/pdf/images/sizeBudget';

import type { RequestContext } from '../requestContext';
import { encodePageImage } from './encodePageImage';
import { readImage } from './readImage';

type Params = ParsedEngineParams<'estimatePdfSize'>;

const MAX_SAMPLE_COUNT = 3;
const PAGE_STRUCTURE_BYTES = 600;

/** Encodes a few of the images, spread over the range of file sizes, and extrapolates. */
async function estimateGroupSize(params: Params, context: RequestContext): Promise<number> {
  const images = await Promise.all(
    params.images.map(async (image) => ({
      ...image,
      fileSize: await context.getFileSize(image.path),
    })),
  );
  images.sort((first, second) => first.fileSize - second.fileSize);
  const stratumLength = Math.ceil(images.length / MAX_SAMPLE_COUNT);
  let sizeBytes = 0;
  for (let startIndex = 0; startIndex < images.length; startIndex += stratumLength) {
    await context.reportProgress(startIndex, images.length);
    const stratum = images.slice(startIndex, startIndex + stratumLength);
    const sample = stratum[Math.floor(stratum.length / 2)];
    if (sample === undefined) continue;
    const file = { ...(await readImage(sample.path, context)), scan: sample.scan };
    const ratio = getEmbeddedSize(await encodePageImage(file, params)) / sample.fileSize;
    sizeBytes += ratio * stratum.reduce((sum, { fileSize }) => sum + fileSize, 0);
  }
  return sizeBytes;
}

/** Estimates the images of each filter separately, because they compress very differently. */
export async function estimateSize(params: Params, context: RequestContext): Promise<number> {
  let sizeBytes = PAGE_STRUCTURE_BYTES * params.images.length;
  for (const filter of new Set(params.images.map(({ scan }) => scan.filter))) {
    const images = params.images.filter(({ scan }) => scan.filter === filter);
    sizeBytes += await estimateGroupSize({ ...params, images }, context);
  }
  return Math.min(MAX_PDF_BYTES, Math.round(sizeBytes));
}
