import type { Rect } from '@paperdesk/contracts';

import type { ImageRequest } from './pageWindow';

export const MAX_CACHE_BYTES = 24_000_000;

export interface PageImage {
  request: ImageRequest;
  /** A data URI: a page image is never written to disk. */
  uri: string;
  /** The size of the requested area, in pixels. */
  width: number;
  height: number;
  /** The pixels that `uri` has, if not all. The others are white. */
  contentBounds?: Rect;
}

/** Encoded page images in memory, evicted in least recently used order. */
export interface PageImageCache {
  getImage(path: string, request: ImageRequest): PageImage | undefined;
  listImages(path: string): PageImage[];
  /** Does nothing unless the file at `path` is retained. */
  addImage(path: string, image: PageImage): void;
  /**
   * Returns the function that releases the file. Its images are removed with the last release, so
   * none outlives the views of a document that is locked, deleted or replaced.
   */
  retainFile(path: string): () => void;
  clearImages(): void;
  getSizeBytes(): number;
}

export function getRequestKey({ pageIndex, scale, region }: ImageRequest): string {
  return JSON.stringify([pageIndex, scale, region]);
}

export function createPageImageCache(): PageImageCache {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const entries = new Map<string, { path: string; image: PageImage }>();
  const referenceCounts = new Map<string, number>();
  let sizeBytes = 0;

  function removeEntry(key: string): void {
    sizeBytes -= entries.get(key)?.image.uri.length ?? 0;
    entries.delete(key);
  }

  function releaseFile(path: string): void {
    const referenceCount = (referenceCounts.get(path) ?? 0) - 1;
    if (referenceCount > 0) {
      referenceCounts.set(path, referenceCount);
      return;
    }
    referenceCounts.delete(path);
    for (const [key, entry] of entries) {
      if (entry.path === path) removeEntry(key);
    }
  }

  return {
    getImage(path, request) {
      const key = path + getRequestKey(request);
      const entry = entries.get(key);
      if (entry === undefined) return undefined;
      entries.delete(key);
      entries.set(key, entry);
      return entry.image;
    },
    listImages: (path) =>
      [...entries.values()].filter((entry) => entry.path === path).map(({ image }) => image),
    addImage(path, image) {
      if (!referenceCounts.has(path)) return;
      const key = path + getRequestKey(image.request);
      removeEntry(key);
      entries.set(key, { path, image });
      sizeBytes += image.uri.length;
      for (const oldestKey of entries.keys()) {
        if (sizeBytes <= MAX_CACHE_BYTES) break;
        removeEntry(oldestKey);
      }
    },
    retainFile(path) {
      referenceCounts.set(path, (referenceCounts.get(path) ?? 0) + 1);
      return () => releaseFile(path);
    },
    clearImages() {
      entries.clear();
      sizeBytes = 0;
    },
    getSizeBytes: () => sizeBytes,
  };
}
