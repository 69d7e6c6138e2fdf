import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ImageConverter } from '@paperdesk/mobile/platform/imageConverter';
import convertHeic from 'heic-convert';

export function createNodeImageConverter(rootDirectory: string): ImageConverter {
  return {
    async convertToJpeg(inputPath, outputPath, jpgQuality) {
      const buffer = await readFile(path.join(rootDirectory, inputPath));
      const jpeg = await convertHeic({ buffer, format: 'JPEG', quality: jpgQuality / 100 });
      const absoluteOutputPath = path.join(rootDirectory, outputPath);
      await mkdir(path.dirname(absoluteOutputPath), { recursive: true });
      await writeFile(absoluteOutputPath, new Uint8Array(jpeg));
    },
  };
}
