/** Draws the app's Skia nodes with CanvasKit. Under Jest, a mounted Canvas draws nothing. */
import type { Bitmap } from '@paperdesk/test-support/bitmap';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import '@shopify/react-native-skia';
import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import type { ReactNode } from 'react';

/** Returns the pixels of `nodes` over white. */
export async function renderNodes(nodes: ReactNode, { width, height }): Promise<Bitmap> {
  const surface = makeOffscreenSurface(width, height);
  const image = await drawOffscreen(surface, nodes);
  const png = Buffer.from(image.encodeToBytes());
  image.dispose();
  surface.dispose();
  return decodeImage(png);
}
