import { statSync } from 'node:fs';

import { getPixel } from '@paperdesk/test-support/bitmap';
import { generateScene, measureCornerError } from '@paperdesk/test-support/documentScenes';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { photographPage } from '@paperdesk/test-support/photoPages';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import {
  getColorName,
  getQuadrantColors,
  listEmbeddedImages,
  QUADRANT_COLORS,
} from '@paperdesk/test-support/testImages';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

import { setUpImageEngine } from '../images/imageEngine';

const { engine, writeImage, createPdf, convertImage, detectCorners } = await setUpImageEngine();

function drawImage(shapes) {
  const paper = '<rect width="600" height="800" fill="#dcd6c8"/>';
  return sharp(Buffer.from(`<svg width="600" height="800">${paper}${shapes}</svg>`))
    .jpeg({ quality: 95 })
    .toBuffer();
}

function addExifRotation(jpeg) {
  return sharp(jpeg).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();
}

describe('detectCorners', () => {
  test.each([0, 1, 2, 3])('finds the page of scene %i', async (seed) => {
    const scene = await generateScene(seed);

    expect(measureCornerError(await detectCorners(scene.jpeg), scene)).toBeLessThan(0.01);
  });

  test('applies the EXIF orientation', async () => {
    const scene = await generateScene(3);

    const corners = await detectCorners(await addExifRotation(scene.jpeg));

    expect(measureCornerError(corners, scene)).toBeLessThan(0.01);
  });

  test.each([
    ['a blank surface', ''],
    [
      'a page that extends beyond the image',
      `<rect width="600" height="800" fill="#432"/><path d="M120 100H480L540 800H60Z" fill="#ddd"/>
       <path d="M130 450H470M120 550H480M110 650H490" stroke="#555" stroke-width="16"/>`,
    ],
    ['a round object', '<circle cx="300" cy="400" r="220" fill="white"/>'],
    [
      'a picture on a page that fills the image',
      `<path d="M40 400H560" stroke="black" stroke-width="700" stroke-dasharray="3 15"/>
       <rect x="100" y="200" width="400" height="300" fill="#468"/>`,
    ],
  ])('returns null for %s', async (_, shapes) => {
    expect(await detectCorners(await drawImage(shapes))).toBeNull();
  });
});

describe('perspective correction', async () => {
  const corners = [
    [200, 100],
    [400, 100],
    [550, 700],
    [50, 700],
  ];
  const scan = { corners, filter: 'original' };
  const photo = await drawImage(`
    <path d="M200 100H300V271H157Z" fill="#dc1e1e"/><path d="M400 100H300V271H443Z" fill="#1ea03c"/>
    <path d="M50 700H300V271H157Z" fill="#1e3cc8"/><path d="M550 700H300V271H443Z" fill="#f0dc28"/>`);

  test.each([
    ['an upright photo', photo],
    ['a photo with an EXIF orientation', await addExifRotation(photo)],
  ])('fills the page with the quad of %s', async (_, jpeg) => {
    const page = renderWithPoppler(await convertImage(jpeg, { scan }));

    const cornerColors = [0.03, 0.97].flatMap((y) =>
      [0.03, 0.97].map((x) => getColorName(page, x, y)),
    );
    expect(cornerColors).toEqual(QUADRANT_COLORS);
    expect(getQuadrantColors(page)).toEqual(QUADRANT_COLORS);
  });

  test('precedes the rotation', async () => {
    const page = renderWithPoppler(await convertImage(photo, { scan, rotationDegrees: 90 }));

    expect(getQuadrantColors(page)).toEqual(['blue', 'red', 'yellow', 'green']);
  });

  test('rejects counterclockwise corners, which would mirror the page', async () => {
    const conversion = convertImage(photo, { scan: { ...scan, corners: corners.toReversed() } });

    await expect(conversion).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('filters', async () => {
  const photo = await drawImage(`
    <rect x="50" y="98" width="500" height="4" fill="#222"/>
    <rect x="50" y="198" width="500" height="4" fill="#96928a"/>
    <rect x="60" y="300" width="180" height="150" fill="#1e3cc8"/>
    <rect x="60" y="550" width="180" height="150" fill="#6e6b64"/>
    <rect x="360" y="550" width="180" height="150" fill="#8ca0b4"/>
    <rect x="380" y="598" width="140" height="4" fill="#222"/>
    <rect x="300" width="300" height="800" fill-opacity="0.5"/>`);
  const filters = ['color', 'grayscale', 'blackAndWhite'];
  const pdfPaths = {};
  const pages = {};

  beforeAll(async () => {
    for (const filter of filters) {
      pdfPaths[filter] = await convertImage(photo, { scan: { corners: null, filter } });
      pages[filter] = renderWithPoppler(pdfPaths[filter]);
    }
  });

  test.each(filters)('%s removes a shadow and keeps the ink in it', (filter) => {
    const page = pages[filter];

    expect(Math.min(...getPixel(page, 150, 150), ...getPixel(page, 450, 150))).toBeGreaterThan(250);
    expect(Math.max(...getPixel(page, 450, 100))).toBeLessThan(40);
  });

  test('color does not whiten pictures', () => {
    const page = pages.color;

    expect(getColorName(page, 0.25, 0.47)).toBe('blue');
    expect(Math.max(...getPixel(page, 150, 625))).toBeLessThan(140);
  });

  test('grayscale removes color', () => {
    const page = pages.grayscale;

    expect(new Set(getPixel(page, 150, 375)).size).toBe(1);
  });

  test('blackAndWhite keeps a pencil line', () => {
    const page = pages.blackAndWhite;

    expect(getColorName(page, 0.75, 0.25)).toBe('black');
  });

  test('blackAndWhite keeps the text of a shaded cell readable', () => {
    const page = pages.blackAndWhite;

    expect([0.75, 0.8].map((y) => getColorName(page, 0.75, y))).toEqual(['black', 'white']);
  });

  test('blackAndWhite is stored without JPEG loss', () => {
    const images = listEmbeddedImages(pdfPaths.blackAndWhite);

    expect(images).toMatchObject([{ colorSpace: 'gray', encoding: 'image' }]);
  });

  test.each([
    [1, 1],
    [2000, 1],
  ])('a black image of %i by %i pixels stays black', async (width, height) => {
    const png = await sharp({ create: { width, height, channels: 3, background: 'black' } })
      .png()
      .toBuffer();

    const pdfPath = await convertImage(png, {
      scan: { corners: await detectCorners(png), filter: 'color' },
    });

    expect(getColorName(renderWithPoppler(pdfPath))).toBe('black');
  });
});

describe('presets', async () => {
  const photo = await photographPage(getFixturePath('one-page.pdf'), { scale: 2 });
  const images = Array(5).fill({ path: writeImage(photo) });

  test('low downsamples to 130 pixels per inch of A4', async () => {
    const [image] = listEmbeddedImages(await convertImage(photo, { preset: 'low' }));

    expect(image.height).toBe(1520);
  });

  test.each([null, 'low'])(
    'the estimate for preset %s is within 5 percent of the size',
    async (preset) => {
      const { sizeBytes } = await engine.call('estimatePdfSize', { images, preset });

      expect(sizeBytes / statSync(await createPdf({ images, preset })).size).toBeCloseTo(1, 1);
    },
  );
});
