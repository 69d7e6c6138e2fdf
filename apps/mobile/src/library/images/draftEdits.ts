import { normalizeRotation } from '@paperdesk/geometry';

import type { DraftEdit } from './imageDraft';

/** Rotates the image at `path` clockwise by 90 degrees. */
export function rotateImage(path: string): DraftEdit {
  return ({ images }) => ({
    images: images.map((image) =>
      image.path === path
        ? { ...image, rotationDegrees: normalizeRotation(image.rotationDegrees + 90) }
        : image,
    ),
  });
}

export function removeImage(path: string): DraftEdit {
  return ({ images }) => ({ images: images.filter((image) => image.path !== path) });
}

export function moveImage(path: string, targetIndex: number): DraftEdit {
  return ({ images }) => {
    const reorderedImages = images.filter((image) => image.path !== path);
    reorderedImages.splice(targetIndex, 0, ...images.filter((image) => image.path === path));
    return { images: reorderedImages };
  };
}
