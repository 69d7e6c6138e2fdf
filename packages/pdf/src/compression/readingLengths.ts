import type { Size } from '@paperdesk/geometry';

import type { PdfSource } from '../document/loadDocument';
import { appendToGroup } from '../pages/assemblyInput';
import { getPageGeometry } from '../pdfium/pageGeometry';
import { listPageImages } from '../pdfium/pageImages';
import { withTextPage } from '../pdfium/textPage';
import { visitPages } from '../pdfium/visitPages';
import { getFullPageLength, POINTS_PER_INCH } from './qualityLevels';
import type { StoredImage } from './storedImages';

interface Placement {
  page: Size;
  /** The image's displayed width and height in points. */
  size: Size;
}

/** Returns the longer side, in points, of an image at the largest size at which it is read. */
export type GetReadingLength = (image: StoredImage) => number;

/** A page that is sized by its photo's pixels has 72 or 96 per inch, and no real paper size. */
const MAX_NOMINAL_PIXELS_PER_INCH = 100;

function getPlacementLength(image: Size, { page, size }: Placement): number {
  const pointsPerPixel = Math.max(size.width / image.width, size.height / image.height);
  const length = pointsPerPixel * Math.max(image.width, image.height);
  const pageLength = Math.max(page.width, page.height);
  // A sheet that lies across its page was reduced to fit, and is read enlarged.
  const enlargedLength = Math.max(length, Math.min(Math.SQRT2 * length, pageLength));
  const hasPaperSize = POINTS_PER_INCH / pointsPerPixel > MAX_NOMINAL_PIXELS_PER_INCH;
  const pageScale = hasPaperSize ? 1 : Math.min(1, getFullPageLength(page) / pageLength);
  return pageScale * enlargedLength;
}

/** An image that only an annotation or a pattern draws counts as a full page. */
export async function measureReadingLengths(
  source: PdfSource,
  pageIndexes: readonly number[],
  onPageParsed: () => Promise<void>,
): Promise<GetReadingLength> {
  const placements = new Map<string, Placement[]>();
  await visitPages(source, pageIndexes, async (document, pageIndex) => {
    const { cropBox } = getPageGeometry(document, pageIndex);
    const images = withTextPage(document, pageIndex, (page) => listPageImages(page, cropBox));
    for (const { fingerprint, matrix } of images) {
      const [a, b, c, d] = matrix;
      const size = { width: Math.hypot(a, b), height: Math.hypot(c, d) };
      appendToGroup(placements, fingerprint, { page: cropBox, size });
    }
    await onPageParsed();
  });
  return (image) =>
    placements
      .get(`${image.width} ${image.height} ${image.stream.getContentsSize()}`)
      ?.reduce((length, placement) => Math.max(length, getPlacementLength(image, placement)), 0) ??
    getFullPageLength(image);
}
