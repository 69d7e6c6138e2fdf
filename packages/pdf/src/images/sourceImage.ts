import type { Size } from '@paperdesk/geometry';

import type { Bytes } from './imageBytes';
import type { Orientation } from './orientation';

export type ComponentCount = 1 | 3 | 4;

/** Compressed samples in a form that a PDF stores as it is. */
export interface EmbeddableImage extends Size {
  /** `png` is a zlib stream of filtered rows, as in IDAT chunks. */
  compression: 'jpeg' | 'png';
  chunks: Bytes[];
  bitsPerComponent: number;
  /** Components per color. With a `palette`, each sample is one index into it. */
  componentCount: ComponentCount;
  palette?: Bytes;
  /** The ICC profile. */
  profileChunks?: Bytes[];
  isInvertedCmyk?: boolean;
}

/** A parsed image file. Its size is as stored, before `orientation`. */
export interface SourceImage extends Size {
  mimeType: string;
  orientation: Orientation;
  isLossy: boolean;
  /**
   * The file without its metadata, for a decoder. Browsers disagree about the EXIF orientation of
   * PNG and WebP, so none of them is given one.
   */
  fileChunks: Bytes[];
  /** Null if the image must be decoded before it can be embedded. */
  embeddable: EmbeddableImage | null;
}
