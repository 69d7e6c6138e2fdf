import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startEngine } from '@paperdesk/node-host/engineHost';
import { getPixel } from '@paperdesk/test-support/bitmap';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { Group, Image, Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

import { PageHighlights, PageMarks } from '../../src/features/annotate/PageAnnotations';
import { loadTextOutlines } from '../../src/features/annotate/useTextOutlines';
import {
  createHighlight,
  createInk,
  createNote,
  createTextBox,
  getPage,
} from '../../src/library/annotations/annotationContent';
import { fitText } from '../../src/library/annotations/fitText';
import { renderNodes } from './renderNodes';

const PIXELS_PER_POINT = 2;
/** Per channel: the two rasterizers cover the edge pixels of thin shapes differently. */
const ANTIALIASING_TOLERANCE = 96;
const TEXT = 'Wrapped at the edge: Zoë Привет 签名 서명 किताब น้ำ and more\nשלום مرحبا 12';

const rootDirectory = createTemporaryDirectory();
const inputFile = { path: 'geometry-matrix.pdf' };
let engine;
let pages;

beforeAll(async () => {
  // Skia's reconciler schedules its own updates, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  copyFileSync(getFixturePath(inputFile.path), path.join(rootDirectory, inputFile.path));
  engine = await startEngine(rootDirectory);
  ({ pages } = await engine.call('inspectDocument', { inputFile }));
});

afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

/** Each type has its own `region`, and a `solidPoint` that it covers fully, in display points. */
const CASES = [
  { type: 'highlight', region: { x: 90, y: 40, width: 140, height: 60 }, solidPoint: [210, 55] },
  { type: 'ink', region: { x: 20, y: 100, width: 140, height: 80 }, solidPoint: [30, 110] },
  { type: 'note', region: { x: 270, y: 100, width: 60, height: 60 }, solidPoint: [294, 126] },
  { type: 'text', region: { x: 10, y: 180, width: 390, height: 200 }, solidPoint: [46, 202] },
];

async function createAnnotations(page) {
  const textBox = {
    ...createTextBox(page, [40, 200], []),
    text: `■ ${TEXT}`,
    fontSize: 24,
    color: '#1546D2',
  };
  return [
    createHighlight(page, { x: 100, y: 50, width: 120, height: 40 }, '#0000FF'),
    createInk(
      page,
      [
        [30, 110],
        [40, 170],
        [90, 120],
        [150, 160],
      ],
      { color: '#D62718', strokeWidth: 5 },
    ),
    { ...createNote(page, [300, 140]), text: 'Note' },
    (await fitText(engine, textBox, page)).annotation,
  ].map((annotation) => ({ ...annotation, id: annotation.type }));
}

function renderPdf(relativePath, pageIndex) {
  return renderWithPoppler(path.join(rootDirectory, relativePath), {
    pageIndex,
    scale: PIXELS_PER_POINT,
  });
}

async function renderOverlay(annotations, page, { data, width, height }) {
  const png = await sharp(data, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
  const pageImage = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  const textOutlines = await loadTextOutlines(engine, annotations.slice(-1), pages);
  return renderNodes(
    <>
      <Image image={pageImage} width={width} height={height} />
      <Group transform={[{ scale: PIXELS_PER_POINT }]}>
        <PageHighlights annotations={annotations} page={page} />
        <PageMarks annotations={annotations} page={page} textOutlines={textOutlines} />
      </Group>
    </>,
    { width, height },
  );
}

/** Returns whether `color` lies between the colors that `bitmap` has within 1 point of a pixel. */
function hasColorNearby(bitmap, x, y, color) {
  const neighbors = [];
  for (let deltaY = -PIXELS_PER_POINT; deltaY <= PIXELS_PER_POINT; deltaY++) {
    for (let deltaX = -PIXELS_PER_POINT; deltaX <= PIXELS_PER_POINT; deltaX++) {
      if (Math.hypot(deltaX, deltaY) <= PIXELS_PER_POINT)
        neighbors.push(getPixel(bitmap, x + deltaX, y + deltaY));
    }
  }
  return color.every(
    (value, channel) =>
      neighbors.some((neighbor) => neighbor[channel] <= value + ANTIALIASING_TOLERANCE) &&
      neighbors.some((neighbor) => neighbor[channel] >= value - ANTIALIASING_TOLERANCE),
  );
}

/** Counts the pixels of `region` whose color in one bitmap is not within 1 point in the other. */
function countMismatches(first, second, region) {
  const { x: left, y: top, width, height } = region;
  let mismatchCount = 0;
  for (let y = top * PIXELS_PER_POINT; y < (top + height) * PIXELS_PER_POINT; y++) {
    for (let x = left * PIXELS_PER_POINT; x < (left + width) * PIXELS_PER_POINT; x++) {
      const [firstColor, secondColor] = [getPixel(first, x, y), getPixel(second, x, y)];
      if (firstColor.every((value, channel) => value === secondColor[channel])) continue;
      if (!hasColorNearby(second, x, y, firstColor) || !hasColorNearby(first, x, y, secondColor))
        mismatchCount++;
    }
  }
  return mismatchCount;
}

describe.each([0, 1, 2, 3, 4, 5, 6, 7])('geometry-matrix.pdf, pageIndex %i', (pageIndex) => {
  let original;
  let overlay;
  let flattened;

  beforeAll(async () => {
    const page = getPage(pages, pageIndex);
    const annotations = await createAnnotations(page);
    const outputPath = `flattened-${pageIndex}.pdf`;
    await engine.call('flattenAnnotations', { inputFile, annotations, outputPath });
    original = renderPdf(inputFile.path, pageIndex);
    flattened = renderPdf(outputPath, pageIndex);
    overlay = await renderOverlay(annotations, page, original);
  });

  test.each(CASES)('the overlay and Poppler draw $type within 1 point', ({ region }) => {
    expect(countMismatches(original, flattened, region)).toBeGreaterThan(100);
    expect(countMismatches(overlay, flattened, region)).toBe(0);
  });

  test.each(CASES)('the overlay and Poppler draw $type in one color', ({ solidPoint: [x, y] }) => {
    const [background, actual, expected] = [original, overlay, flattened].map((bitmap) =>
      getPixel(bitmap, x * PIXELS_PER_POINT, y * PIXELS_PER_POINT),
    );

    expect(actual).not.toEqual(background);
    const differences = actual.map((value, channel) => Math.abs(value - expected[channel]));
    expect(Math.max(...differences)).toBeLessThanOrEqual(2);
  });
});
