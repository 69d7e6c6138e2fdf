import { writeFileSync } from 'node:fs';

import { generateScene, measureCornerError } from '@paperdesk/test-support/documentScenes';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { getCoarseDifference, getColorName } from '@paperdesk/test-support/testImages';
import { expect, test } from 'vitest';

import { createImagePdf, IMAGE_VARIANTS } from '../compression/imageVariants';
import { setUpWebKitEngine } from '../support/setUpEngine';

const { engine, resolvePath } = await setUpWebKitEngine();
const scene = await generateScene(3);
writeFileSync(resolvePath('scene.jpg'), scene.jpeg);

test('WebKit detects corners', async () => {
  const { corners } = await engine.call('detectCorners', { imagePath: 'scene.jpg' });

  expect(measureCornerError(corners, scene)).toBeLessThan(0.01);
});

test.each(['color', 'blackAndWhite'])('WebKit scans with the %s filter', async (filter) => {
  const images = [{ path: 'scene.jpg', scan: { corners: scene.corners, filter } }];
  const outputPath = `${filter}.pdf`;

  await engine.call('createFromImages', { images, pageSize: 'Fit', marginPoints: 0, outputPath });

  const page = renderWithPoppler(resolvePath(outputPath));
  expect(page.width / page.height / scene.pageAspectRatio).toBeCloseTo(1, 1);
  expect(getColorName(page, 0.1, 0.97)).toBe('white');
});

test.each(['RGB JPEG', 'CMYK JPEG'])('WebKit reduces the %s variant', async (variantName) => {
  const inputFile = { path: `${variantName}.pdf` };
  const outputPath = `reduced ${inputFile.path}`;
  writeFileSync(resolvePath(inputFile.path), await createImagePdf(IMAGE_VARIANTS[variantName]));

  const { sizeBytes } = await engine.call('compressDocument', {
    inputFile,
    maxBytes: 20_000,
    outputPath,
  });

  const pages = [inputFile.path, outputPath].map((name) => renderWithPoppler(resolvePath(name)));
  expect(sizeBytes).toBeLessThanOrEqual(20_000);
  expect(await getCoarseDifference(...pages)).toBeLessThan(8);
});
