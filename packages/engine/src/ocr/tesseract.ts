import { gunzipSync } from 'fflate';
import createTesseractCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';

import { freeBytes } from '../freeBytes';
import type { GrayImage } from './grayImage';

/** Two points, in pixels from the top left. */
interface PointPair {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

export interface TesseractLine {
  bbox: PointPair;
  baseline: PointPair;
  rowAttributes: { rowHeight: number };
  /** `confidence` is from 0 to 100. */
  words: { text: string; bbox: PointPair; confidence: number }[];
}

interface TesseractPage {
  blocks: { paragraphs: { lines: TesseractLine[] }[] }[];
}

export interface TesseractAssets {
  wasmBinary: Uint8Array<ArrayBuffer>;
  /** A gzipped `.traineddata` file. */
  model: Uint8Array<ArrayBuffer>;
}

/** `blocks` finds columns and the reading order. `sparse` finds words wherever they are. */
const SEGMENTATION_MODES = { blocks: '3', sparse: '11' };
export type Layout = keyof typeof SEGMENTATION_MODES;

/** Sauvola's local threshold reads through shadows, which the default global one turns black. */
const THRESHOLD_VARIABLES = {
  thresholding_method: '2',
  // In inches, at the 70 pixels per inch that Tesseract assumes until it has measured the text.
  thresholding_window_size: '1.4',
  // The default of 0.34 loses faded print.
  thresholding_kfactor: '0.22',
};

/** Takes ownership of the samples of `image`. */
export type ReadLines = (image: GrayImage, layout: Layout) => TesseractLine[];

function encodePgm({ width, height, samples }: GrayImage): Uint8Array<ArrayBuffer> {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + samples.length);
  file.set(header);
  file.set(samples, header.length);
  return file;
}

function assertSuccess(methodName: string, status: number): void {
  if (status !== 0) throw new Error(`TessBaseAPI.${methodName} returned status ${status}`);
}

/** Uses tesseract.js's core without its wrapper, which needs `fetch` and `importScripts`. */
export async function loadTesseract(
  { wasmBinary, model }: TesseractAssets,
  onProgress: () => void,
): Promise<ReadLines> {
  const core = await createTesseractCore({ wasmBinary, TesseractProgress: onProgress });
  freeBytes(wasmBinary);

  /** Provides `content` at `path` for the duration of `readFile`, and then frees it. */
  function withFile(path: string, content: Uint8Array<ArrayBuffer>, readFile: () => void): void {
    core.FS.writeFile(path, content, { canOwn: true });
    readFile();
    core.FS.unlink(path);
    freeBytes(content);
  }

  const api = new core.TessBaseAPI();
  const trainedData = gunzipSync(model) as Uint8Array<ArrayBuffer>;
  freeBytes(model);
  withFile('/model.traineddata', trainedData, () => assertSuccess('Init', api.Init('/', 'model')));
  for (const [name, value] of Object.entries(THRESHOLD_VARIABLES)) api.SetVariable(name, value);

  return (image, layout) => {
    api.SetVariable('tessedit_pageseg_mode', SEGMENTATION_MODES[layout]);
    withFile('/input', encodePgm(image), () =>
      assertSuccess('SetImageFile', api.SetImageFile(1, 0)),
    );
    freeBytes(image.samples);
    assertSuccess('Recognize', api.Recognize(null));
    const { blocks } = JSON.parse(api.GetJSONText()) as TesseractPage;
    return blocks.flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
  };
}
