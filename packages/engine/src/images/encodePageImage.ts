import type { QualityPreset, ScanSettings } from '@paperdesk/contracts';
import {
  getFullPageLength,
  getJpegSettings,
  PRESET_LEVELS,
  type JpegSettings,
} from '@paperdesk/pdf/compression/qualityLevels';
import { parseJpeg } from '@paperdesk/pdf/images/parseJpeg';
import { getEmbeddedSize } from '@paperdesk/pdf/images/sizeBudget';
import type { EmbeddableImage } from '@paperdesk/pdf/images/sourceImage';

import { changesPixels, getScanSize, scanImage } from '../scan/scanImage';
import { decodeImage, getScaleForLength } from './decodeImage';
import { encodeBilevel } from './encodeBilevel';
import { encodeJpeg } from './encodeJpeg';
import { encodeLossless } from './encodeLossless';
import { convertToBitmap, withBitmap } from './imageBitmaps';
import type { ImageFile } from './readImage';

export interface PageImageFile extends ImageFile {
  scan: ScanSettings;
}

interface QualityOptions {
  jpgQuality: number;
  preset: QualityPreset | null;
}

function chooseJpegSettings(
  file: PageImageFile,
  { preset, jpgQuality }: QualityOptions,
): JpegSettings {
  if (preset === null) return { maxLength: Infinity, jpgQuality };
  const settings = getJpegSettings(
    PRESET_LEVELS[preset],
    getFullPageLength(getScanSize(file, file.scan)),
  );
  return { ...settings, jpgQuality: Math.min(settings.jpgQuality, jpgQuality) };
}

/**
 * Returns the image of one page, in at most `maxBytes`. A scan is upright; any other image is as
 * stored, and is decoded only if a PDF cannot store its data or it must become smaller.
 */
export async function encodePageImage(
  file: PageImageFile,
  options: QualityOptions,
  maxBytes = Infinity,
): Promise<EmbeddableImage> {
  const { maxLength, jpgQuality } = chooseJpegSettings(file, options);
  const encodeLossy = async (bitmap: ImageBitmap): Promise<EmbeddableImage> =>
    parseJpeg(await encodeJpeg(bitmap, jpgQuality, { maxBytes, maxLength })).embeddable;

  if (changesPixels(file.scan)) {
    const pixels = await scanImage(file, file.scan, maxLength);
    const bilevel = file.scan.filter === 'blackAndWhite' ? await encodeBilevel(pixels) : null;
    if (bilevel && getEmbeddedSize(bilevel) <= maxBytes) return bilevel;
    return withBitmap(await convertToBitmap(pixels), encodeLossy);
  }

  const reduceImage = async (): Promise<EmbeddableImage> =>
    withBitmap(await decodeImage(file, getScaleForLength(file, maxLength)), encodeLossy);
  if (file.embeddable === null && file.isLossy) return reduceImage();
  const original =
    file.embeddable ?? (await withBitmap(await decodeImage(file, 1), encodeLossless));
  if (options.preset === null && getEmbeddedSize(original) <= maxBytes) return original;
  const reduced = await reduceImage();
  return getEmbeddedSize(reduced) < getEmbeddedSize(original) ? reduced : original;
}
