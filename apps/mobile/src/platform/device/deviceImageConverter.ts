import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageConverter } from '../imageConverter';
import { deviceFileSystem } from './deviceFileSystem';

export const deviceImageConverter: ImageConverter = {
  async convertToJpeg(inputPath, outputPath, jpgQuality) {
    const context = ImageManipulator.manipulate(deviceFileSystem.getUri(inputPath));
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: jpgQuality / 100,
      });
      await deviceFileSystem.importFile(uri, outputPath);
    } finally {
      // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
      image?.release();
      context.release();
    }
  },
};
