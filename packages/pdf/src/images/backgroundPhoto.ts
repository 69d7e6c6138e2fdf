/** Finds the photo of a scanned page, which a browser decodes several times as fast as PDFium. */
import {
  mergeUint8Arrays,
  type PDFDocument,
  PDFDict,
  PDFName,
  PDFRawStream,
} from '@cantoo/pdf-lib';
import type { Matrix, Size } from '@paperdesk/geometry';

import { supportsIncrementalUpdate } from '../document/crossReference';
import { decodeStream } from '../document/decodeStream';
import { loadDocument } from '../document/loadDocument';
import { lookupDict, lookupElements, lookupValue } from '../document/lookup';
import { getPage, lookupInherited } from '../document/pages';
import type { PdfiumDocument } from '../pdfium/openDocument';
import { readBottomImage } from '../pdfium/pageImages';
import type { Bytes } from './imageBytes';
import { removeColorProfile } from './parseJpeg';
import { readStoredJpeg } from './storedJpeg';

/** PDFium decodes a shorter image in less time than the browser's setup takes. */
const MIN_PHOTO_BYTES = 100_000;
/** WebKit decodes a photo whole, at 4 bytes a pixel. PDFium reads a larger one row by row. */
const MAX_PHOTO_PIXELS = 25_000_000;
/** A browser reduces both axes alike, and so skips pixels along one of a much higher resolution. */
const MAX_PIXEL_ASPECT_RATIO = 1.2;
/** With one of these entries, an image can be partly or wholly invisible. */
const VISIBILITY_KEYS = ['Mask', 'SMask', 'ImageMask', 'OC'];
const TRANSFER_FUNCTION_KEYS = ['TR', 'TR2'];
/** These replace the device color spaces (ISO 32000-2, 8.6.5.6). */
const DEFAULT_COLOR_SPACE_KEYS = ['DefaultGray', 'DefaultRGB'];
/** These give the same color on the white pixels around the photo as on an empty page. */
const SUPPORTED_BLEND_MODES = ['/Normal', '/Compatible', '/Multiply', '/Darken'];
const DEVICE_COMPONENT_COUNTS: Record<string, number> = { '/DeviceGray': 1, '/DeviceRGB': 3 };

export interface BackgroundPhoto extends Size {
  /** A JPEG file without an orientation. */
  fileChunks: Bytes[];
  /** From the image's unit square to PDF user space. */
  matrix: Matrix;
}

/** PDFium does not expose an image's dictionary, so pdf-lib reads it. */
const loadedDocuments = new WeakMap<
  PdfiumDocument,
  Promise<{ document: PDFDocument }> | undefined
>();

/** Returns undefined for an encrypted or damaged file, which loading would rewrite in memory. */
function loadCachedDocument(
  source: PdfiumDocument,
): Promise<{ document: PDFDocument }> | undefined {
  if (!loadedDocuments.has(source)) {
    const isLoadable = supportsIncrementalUpdate(source.bytes);
    loadedDocuments.set(
      source,
      isLoadable ? loadDocument(source, { hasLazyPageTree: true }) : undefined,
    );
  }
  return loadedDocuments.get(source);
}

function hasAnyKey(dict: PDFDict, keys: readonly string[]): boolean {
  return keys.some((key) => dict.has(PDFName.of(key)));
}

function listResources(resources: PDFDict, category: string): unknown[] {
  const values = lookupDict(resources, category)?.values() ?? [];
  return values.map((value) => resources.context.lookup(value));
}

function listXObjects(resources: PDFDict): PDFRawStream[] {
  return listResources(resources, 'XObject').filter((xObject) => xObject instanceof PDFRawStream);
}

function isUnsupportedState(state: unknown): boolean {
  if (!(state instanceof PDFDict)) return false;
  const blendMode = String(lookupValue(state, 'BM') ?? '/Normal');
  return hasAnyKey(state, TRANSFER_FUNCTION_KEYS) || !SUPPORTED_BLEND_MODES.includes(blendMode);
}

/** Includes the graphics states of the form XObjects in `pageResources`, at any depth. */
function listGraphicsStates(pageResources: PDFDict): unknown[] {
  const resourceDicts = new Set([pageResources]);
  for (const resources of resourceDicts) {
    for (const { dict } of listXObjects(resources)) {
      resourceDicts.add(lookupDict(dict, 'Resources') ?? pageResources);
    }
  }
  return [...resourceDicts].flatMap((resources) => listResources(resources, 'ExtGState'));
}

function hasUnsupportedResource(resources: PDFDict): boolean {
  const colorSpaces = lookupDict(resources, 'ColorSpace');
  if (colorSpaces && hasAnyKey(colorSpaces, DEFAULT_COLOR_SPACE_KEYS)) return true;
  return listGraphicsStates(resources).some(isUnsupportedState);
}

/** Returns the only stream of `sizeBytes` among the page's XObjects, if it is fully visible. */
function findPlainImage(resources: PDFDict, sizeBytes: number): PDFRawStream | undefined {
  const [stream, ...otherStreams] = listXObjects(resources).filter(
    (xObject) => xObject.getContentsSize() === sizeBytes,
  );
  if (stream === undefined || otherStreams.length > 0) return undefined;
  return hasAnyKey(stream.dict, VISIBILITY_KEYS) ? undefined : stream;
}

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** A PDF reader takes the colors from /ColorSpace, and a browser from the JPEG's own profile. */
function readPhotoFile(stream: PDFRawStream): Omit<BackgroundPhoto, 'matrix'> | null {
  const [family, profile] = lookupElements(stream.dict, 'ColorSpace').map((element) =>
    stream.dict.context.lookup(element),
  );
  if (family === PDFName.of('ICCBased') && profile instanceof PDFRawStream) {
    const jpeg = readStoredJpeg(stream, 3);
    const ownProfile = mergeUint8Arrays(jpeg?.profileChunks ?? []);
    const hasSameProfile = jpeg && areBytesEqual(ownProfile, decodeStream(profile));
    return hasSameProfile ? { ...jpeg, fileChunks: jpeg.chunks } : null;
  }
  const componentCount = DEVICE_COMPONENT_COUNTS[String(family)];
  const jpeg = componentCount === undefined ? null : readStoredJpeg(stream, componentCount);
  return jpeg && { ...jpeg, fileChunks: removeColorProfile(jpeg.chunks) };
}

function hasSquarePixels({ width, height }: Size, [a, b, c, d]: Matrix): boolean {
  const pixelSides = [Math.hypot(a, b) / width, Math.hypot(c, d) / height];
  return Math.max(...pixelSides) < MAX_PIXEL_ASPECT_RATIO * Math.min(...pixelSides);
}

/**
 * Returns the first object of the page, if it is a large, opaque JPEG. `pageHandle` is used only
 * before the first `await`.
 */
export async function findBackgroundPhoto(
  source: PdfiumDocument,
  { pageIndex, pageHandle }: { pageIndex: number; pageHandle: number },
): Promise<BackgroundPhoto | null> {
  const image = readBottomImage(source.pdfium, pageHandle);
  if (image === null || image.sizeBytes < MIN_PHOTO_BYTES) return null;
  const loaded = await loadCachedDocument(source);
  if (loaded === undefined) return null;

  const resources = lookupInherited(getPage(loaded.document, pageIndex), PDFName.Resources);
  if (!(resources instanceof PDFDict) || hasUnsupportedResource(resources)) return null;
  const stream = findPlainImage(resources, image.sizeBytes);
  const file = stream && readPhotoFile(stream);
  if (!file || file.width * file.height > MAX_PHOTO_PIXELS) return null;
  return hasSquarePixels(file, image.matrix) ? { ...file, matrix: image.matrix } : null;
}
