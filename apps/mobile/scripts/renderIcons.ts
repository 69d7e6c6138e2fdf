import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../assets');
const CANVAS_SIZE = 1024;
const BACKGROUND_COLOR = '#17553B';
/** Keeps the artwork inside the circle of 66/108 that no Android launcher mask crops. */
const ADAPTIVE_ARTWORK_SIZE = 640;

function renderArtwork(svg: string, artworkSize: number): Sharp {
  const padding = (CANVAS_SIZE - artworkSize) / 2;
  const edges = { top: padding, bottom: padding, left: padding, right: padding };
  return sharp(Buffer.from(svg))
    .resize(artworkSize)
    .extend({ ...edges, background: 'transparent' });
}

/** Android tints a themed icon by its alpha channel, so dark areas become transparent. */
async function renderMonochrome(svg: string): Promise<Sharp> {
  const artwork = await renderArtwork(svg, ADAPTIVE_ARTWORK_SIZE).png().toBuffer();
  const alpha = await sharp(artwork).flatten().greyscale().linear(1.5, -125).png().toBuffer();
  const size = { width: CANVAS_SIZE, height: CANVAS_SIZE };
  return sharp({ create: { ...size, channels: 3, background: 'white' } }).joinChannel(
    await sharp(alpha).extractChannel(0).png().toBuffer(),
  );
}

const svg = await readFile(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
const images = {
  'icon.png': sharp(Buffer.from(svg)).flatten({ background: BACKGROUND_COLOR }),
  'adaptive-icon.png': renderArtwork(svg, ADAPTIVE_ARTWORK_SIZE),
  'monochrome-icon.png': await renderMonochrome(svg),
};
for (const [fileName, image] of Object.entries(images)) {
  await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
}
