/** Sizes are decimal, as phones display them. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_PDF_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 5_000;
export const MAX_IMAGE_COUNT = 100;
export const MAX_NAME_LENGTH = 120;

/** iOS refuses to allocate a larger canvas. */
export const MAX_CANVAS_PIXELS = 16_777_216;

export const MAX_SIGNATURE_COUNT = 5;
export const MIN_SIGNATURE_STROKE_COUNT = 2;
export const MIN_SIGNATURE_WIDTH_POINTS = 40;

export const MIN_MERGE_FILE_COUNT = 2;
export const MAX_MERGE_FILE_COUNT = 20;
