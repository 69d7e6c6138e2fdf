import { clampValue, type Size } from '@paperdesk/geometry';

/** Opaque RGBA pixels, as in `ImageData`. */
export interface RgbaImage extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** One channel of a small image, in rows from the top left. */
export interface Plane extends Size {
  values: Float32Array;
}

export type Triple<Value> = [Value, Value, Value];

export function mapTriple<Input, Output>(
  [first, second, third]: Triple<Input>,
  mapValue: (value: Input) => Output,
): Triple<Output> {
  return [mapValue(first), mapValue(second), mapValue(third)];
}

/** ITU-R BT.601. */
export function getLuma(red: number, green: number, blue: number): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

export function createPlane({ width, height }: Size, getValue: (index: number) => number): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) values[index] = getValue(index);
  return { width, height, values };
}

export function readValue({ values }: Plane, index: number): number {
  return values[index] ?? 0;
}

/** Returns the index of the pixel nearest to a position, which may be outside the image. */
export function getPixelIndex({ width, height }: Size, x: number, y: number): number {
  return clampValue(Math.round(y), 0, height - 1) * width + clampValue(Math.round(x), 0, width - 1);
}

export function getLumaPlane([red, green, blue]: Triple<Plane>): Plane {
  return createPlane(red, (index) =>
    getLuma(readValue(red, index), readValue(green, index), readValue(blue, index)),
  );
}

export function getQuantile(values: Float32Array, fraction: number): number {
  return values.slice().sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}

type Statistic = 'min' | 'max' | 'mean';

/** Filters each row and transposes the result, so two calls apply a square window. */
function filterRows({ width, height, values }: Plane, statistic: Statistic, radius: number): Plane {
  const output = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let min = Infinity;
      let max = -Infinity;
      let sum = 0;
      for (let column = x - radius; column <= x + radius; column++) {
        const value = values[y * width + clampValue(column, 0, width - 1)] ?? 0;
        if (value < min) min = value;
        if (value > max) max = value;
        sum += value;
      }
      const extreme = statistic === 'min' ? min : max;
      output[x * height + y] = statistic === 'mean' ? sum / (2 * radius + 1) : extreme;
    }
  }
  return { width: height, height: width, values: output };
}

export function filterPlane(plane: Plane, statistic: Statistic, radius: number): Plane {
  return filterRows(filterRows(plane, statistic, radius), statistic, radius);
}

/** Morphological closing: removes dark detail such as text, and keeps the edges of larger areas. */
export function closePlane(plane: Plane, radius: number): Plane {
  return filterPlane(filterPlane(plane, 'max', radius), 'min', radius);
}
