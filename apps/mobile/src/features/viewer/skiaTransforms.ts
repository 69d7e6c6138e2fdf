import type { Matrix } from '@paperdesk/geometry';
import type { Transforms3d } from '@shopify/react-native-skia';

/** Converts a page matrix, which is a uniform scale and a translation. */
export function convertToSkiaTransform(pageMatrix: Matrix): Transforms3d {
  'worklet';
  const [scale, , , , translateX, translateY] = pageMatrix;
  return [{ translateX }, { translateY }, { scale }];
}

/** Returns the 3 by 3 matrix in row-major order. */
export function convertToSkiaMatrix([a, b, c, d, e, f]: Matrix): number[] {
  return [a, c, e, b, d, f, 0, 0, 1];
}
