import type { ScanFilter } from '@paperdesk/contracts';
import { clampValue } from '@paperdesk/geometry';

import { estimateBackground } from './estimateBackground';
import { getLuma, getQuantile, readValue, type Plane, type RgbaImage } from './plane';

/** The fractions of the paper's lightness that become black and white. */
const BLACK_POINT = 0.15;
const WHITE_POINT = 0.92;
/** Limits the amplification of noise in an image that is dark throughout. */
const MIN_BACKGROUND_LEVEL = 32;
/** High enough to keep pencil and faded receipts. */
const BLACK_THRESHOLD = 208;
/** Black and white must whiten a shaded table cell, or its text would be black on black. */
const BILEVEL_FILL_RATIO = 0.5;
/** The fraction of the pixels that stands for the darkest ink. */
const INK_QUANTILE = 0.004;
const MAX_CONTRAST_GAIN = 2.2;
/** A prime, so that the sampled pixels do not line up in columns. */
const SAMPLE_STEP_PIXELS = 101;

/** Writes the reciprocal of the background at the fractional `row` into `gains`. */
function interpolateGains(background: Plane, row: number, gains: Float32Array): void {
  const { width } = background;
  for (let index = 0; index < gains.length; index++) {
    const column = Math.min(index, width - 1);
    const upper = readValue(background, Math.floor(row) * width + column);
    const lower = readValue(background, Math.ceil(row) * width + column);
    gains[index] = 1 / Math.max(MIN_BACKGROUND_LEVEL, upper + (lower - upper) * (row % 1));
  }
}

function divideChannel(
  { data, width, height }: RgbaImage,
  channelIndex: number,
  background: Plane,
): void {
  const getCellPosition = (pixelIndex: number, pixelCount: number, cellCount: number): number =>
    clampValue(((pixelIndex + 0.5) * cellCount) / pixelCount - 0.5, 0, cellCount - 1);
  const columns = Float32Array.from({ length: width }, (_, x) =>
    getCellPosition(x, width, background.width),
  );
  const gains = new Float32Array(background.width + 1);
  const contrast = 255 / (WHITE_POINT - BLACK_POINT);
  for (let y = 0; y < height; y++) {
    interpolateGains(background, getCellPosition(y, height, background.height), gains);
    for (let x = 0; x < width; x++) {
      const position = columns[x] ?? 0;
      const column = position | 0;
      const leftGain = gains[column] ?? 0;
      const gain = leftGain + ((gains[column + 1] ?? 0) - leftGain) * (position - column);
      const offset = 4 * (y * width + x) + channelIndex;
      data[offset] = ((data[offset] ?? 0) * gain - BLACK_POINT) * contrast;
    }
  }
}

/** Darkens a page whose darkest ink is gray. */
function stretchContrast({ data, width, height }: RgbaImage): void {
  const length = Math.ceil((width * height) / SAMPLE_STEP_PIXELS);
  const samples = Float32Array.from({ length }, (_, index) => {
    const offset = 4 * SAMPLE_STEP_PIXELS * index;
    return Math.min(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0);
  });
  const gain = Math.min(MAX_CONTRAST_GAIN, 255 / (255 - getQuantile(samples, INK_QUANTILE)));
  const levels = Uint8ClampedArray.from({ length: 256 }, (_, level) => 255 - gain * (255 - level));
  for (let offset = 0; offset < data.length; offset++)
    data[offset] = levels[data[offset] ?? 0] ?? 0;
}

function removeColor({ data }: RgbaImage, isBilevel: boolean): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    let luma = getLuma(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0);
    if (isBilevel) luma = luma < BLACK_THRESHOLD ? 0 : 255;
    data[offset] = data[offset + 1] = data[offset + 2] = luma;
  }
}

/** Modifies `image`. Dividing by the background removes both shadows and the light's tint. */
export function applyFilter(image: RgbaImage, filter: ScanFilter): void {
  if (filter === 'original') return;
  const isBilevel = filter === 'blackAndWhite';
  estimateBackground(image, isBilevel ? BILEVEL_FILL_RATIO : 1).forEach(
    (background, channelIndex) => divideChannel(image, channelIndex, background),
  );
  stretchContrast(image);
  if (filter !== 'color') removeColor(image, isBilevel);
}
