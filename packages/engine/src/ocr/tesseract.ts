import createTesseractCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';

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

export type ReadLines = (image: GrayImage) => TesseractLine[];

function encodePgm({ width, height, samples }: GrayImage): Uint8Array {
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
  const modelStream = new Blob([model]).stream().pipeThrough(new DecompressionStream('gzip'));
  const trainedData = new Uint8Array(await new Response(modelStream).arrayBuffer());
  core.FS.writeFile('/model.traineddata', trainedData);
  const api = new core.TessBaseAPI();
  assertSuccess('Init', api.Init('/', 'model'));
  // Finds columns and blocks, as the command line does. The API's default assumes one block.
  api.SetVariable('tessedit_pageseg_mode', '3');

  return (image) => {
    core.FS.writeFile('/input', encodePgm(image));
    assertSuccess('SetImageFile', api.SetImageFile(1, 0));
    assertSuccess('Recognize', api.Recognize(null));
    const { blocks } = JSON.parse(api.GetJSONText()) as TesseractPage;
    return blocks.flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
  };
}
