import sharp, { type Sharp } from 'sharp';

import { getMeanDifference, getPixel, type Bitmap, type RgbColor } from './bitmap';
import { runCommand } from './command';

const COLORS = {
  red: [220, 30, 30],
  green: [30, 160, 60],
  blue: [30, 60, 200],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
} satisfies Record<string, RgbColor>;

/** The colors of `createQuadrantImage`: top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = ['red', 'green', 'blue', 'yellow'] as const;

/** Returns an image that looks different in each of the eight orientations. */
export function createQuadrantImage(width = 120, height = 80): Sharp {
  const pixels = Buffer.from(QUADRANT_COLORS.flatMap((name) => COLORS[name]));
  const image = sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } });
  return image.resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

export function createSolidImage(colorName: keyof typeof COLORS): Sharp {
  const [r, g, b] = COLORS[colorName];
  return sharp({ create: { width: 60, height: 80, channels: 3, background: { r, g, b } } });
}

/** Returns the name of the color nearest to the pixel at the given fractions of the size. */
export function getColorName(bitmap: Bitmap, xFraction = 0.5, yFraction = 0.5): string {
  const [red, green, blue] = getPixel(bitmap, xFraction * bitmap.width, yFraction * bitmap.height);
  const distances = Object.entries(COLORS).map(([name, [r, g, b]]) => ({
    name,
    distance: Math.hypot(r - red, g - green, b - blue),
  }));
  return distances.reduce((nearest, next) => (next.distance < nearest.distance ? next : nearest))
    .name;
}

export function getQuadrantColors(bitmap: Bitmap): string[] {
  const fractions = [0.4, 0.6];
  return fractions.flatMap((y) => fractions.map((x) => getColorName(bitmap, x, y)));
}

async function downsampleBitmap({ data, width, height }: Bitmap): Promise<Bitmap> {
  const size = { width: 16, height: 16 };
  const image = sharp(data, { raw: { width, height, channels: 3 } });
  return { ...size, data: await image.resize({ ...size, fit: 'fill' }).toBuffer() };
}

/** Compares colors and composition, from 0 to 255, whatever the resolution and resampling. */
export async function getCoarseDifference(first: Bitmap, second: Bitmap): Promise<number> {
  return getMeanDifference(await downsampleBitmap(first), await downsampleBitmap(second));
}

interface EmbeddedImage {
  width: number;
  height: number;
  colorSpace: string | undefined;
  encoding: string | undefined;
}

/** Returns the rows of `pdfimages -list`. */
export function listEmbeddedImages(pdfPath: string): EmbeddedImage[] {
  const lines = runCommand('pdfimages', ['-list', pdfPath]).stdout.toString().trim().split('\n');
  return lines.slice(2).map((line) => {
    const [, , , width, height, colorSpace, , , encoding] = line.trim().split(/\s+/);
    return { width: Number(width), height: Number(height), colorSpace, encoding };
  });
}
