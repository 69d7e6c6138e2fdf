import type { ScanSettings } from '@paperdesk/contracts';
import { limitPixelSize } from '@paperdesk/geometry';
import type { Bytes } from '@paperdesk/pdf/images/imageBytes';
import { getUprightSize, UPRIGHT, type Orientation } from '@paperdesk/pdf/images/orientation';

import { changesPixels, scanImage } from '../scan/scanImage';
import { drawUpright } from './canvas';
import { withBitmap, withDecodedImage } from './decodeImage';
import { drawJpeg } from './encodeJpeg';
import type { ImageFile } from './readImage';

const PREVIEW_JPG_QUALITY = 80;

/** Returns an upright JPEG of the scan, of at most `maxLength` pixels on its longer side. */
export async function renderPreview(
  file: ImageFile,
  scan: ScanSettings,
  maxLength: number,
): Promise<Bytes> {
  function encodePreview(bitmap: ImageBitmap, orientation: Orientation): Bytes {
    const size = limitPixelSize(getUprightSize(bitmap, orientation), Infinity, maxLength);
    return drawJpeg(size, PREVIEW_JPG_QUALITY, (context) =>
      drawUpright(context, bitmap, orientation, size),
    );
  }

  if (!changesPixels(scan)) {
    return withDecodedImage(file, (bitmap) => encodePreview(bitmap, file.orientation));
  }
  const pixels = await scanImage(file, scan, maxLength);
  return withBitmap(await createImageBitmap(pixels), (bitmap) => encodePreview(bitmap, UPRIGHT));
}
