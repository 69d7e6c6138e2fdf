import type { ScanSettings } from '@paperdesk/contracts';
import { limitPixelSize } from '@paperdesk/geometry';
import type { Bytes } from '@paperdesk/pdf/images/imageBytes';
import { getUprightSize, UPRIGHT } from '@paperdesk/pdf/images/orientation';

import { changesPixels, scanImage } from '../scan/scanImage';
import { drawUpright } from './canvas';
import { decodeImage, getScaleForLength } from './decodeImage';
import { drawJpeg } from './encodeJpeg';
import { convertToBitmap, withBitmap } from './imageBitmaps';
import type { ImageFile } from './readImage';

const PREVIEW_JPG_QUALITY = 80;

/** Returns an upright JPEG of the scan, of at most `maxLength` pixels on its longer side. */
export async function renderPreview(
  file: ImageFile,
  scan: ScanSettings,
  maxLength: number,
): Promise<Bytes> {
  const [bitmap, orientation] = changesPixels(scan)
    ? [await convertToBitmap(await scanImage(file, scan, maxLength)), UPRIGHT]
    : [await decodeImage(file, getScaleForLength(file, maxLength)), file.orientation];
  const size = limitPixelSize(getUprightSize(bitmap, orientation), Infinity, maxLength);
  return withBitmap(bitmap, () =>
    drawJpeg(size, PREVIEW_JPG_QUALITY, (context) =>
      drawUpright(context, bitmap, orientation, size),
    ),
  );
}
