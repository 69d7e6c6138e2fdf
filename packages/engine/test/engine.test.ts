import { randomBytes } from 'node:crypto';
import { rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_CANVAS_PIXELS, MAX_PDF_BYTES } from '@paperdesk/contracts';
import { startEngine } from '@paperdesk/node-host/engineHost';
import { createNodeFileSystem } from '@paperdesk/node-host/nodeFileSystem';
import { getMeanDifference } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { encryptWithQpdf } from '@paperdesk/test-support/protectedFixture';
import { createTemporaryDirectory, listFiles } from '@paperdesk/test-support/temporaryDirectory';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';

const rootDirectory = createTemporaryDirectory('geometry-matrix.pdf', 'linked-form-a.pdf');
const resolvePath = (name) => path.join(rootDirectory, name);
const fileSystem = createNodeFileSystem(rootDirectory);
const engine = await startEngine(rootDirectory, { fileSystem });
const inputFile = { path: 'geometry-matrix.pdf' };
const renderParams = { inputFile, pageIndex: 0, scale: 1, imageFormat: 'png' };

encryptWithQpdf(resolvePath('linked-form-a.pdf'), resolvePath('protected.pdf'), 'secret');
writeFileSync(resolvePath('empty.pdf'), '');
writeFileSync(resolvePath('oversized.pdf'), '');
truncateSync(resolvePath('oversized.pdf'), MAX_PDF_BYTES + 1);

afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

test.each([...[0, 1, 2, 3, 4, 5, 6, 7].map((pageIndex) => [pageIndex, 'png']), [0, 'jpg']])(
  'pageIndex %i of the geometry matrix as %s matches Poppler',
  async (pageIndex, imageFormat) => {
    const { imageBase64 } = await engine.call('renderPage', {
      ...renderParams,
      pageIndex,
      imageFormat,
    });

    const bitmap = await decodeImage(Buffer.from(imageBase64, 'base64'));
    const expectedBitmap = renderWithPoppler(resolvePath(inputFile.path), { pageIndex });
    expect(getMeanDifference(bitmap, expectedBitmap)).toBeLessThan(0.5);
  },
);

test('an image without its margins has the pixels inside contentBounds', async () => {
  const whole = await engine.call('renderPage', renderParams);

  const trimmed = await engine.call('renderPage', { ...renderParams, trimsMargins: true });

  const { x: left, y: top, width, height } = trimmed.contentBounds;
  const margins = {
    left,
    top,
    right: whole.width - left - width,
    bottom: whole.height - top - height,
  };
  const extendedImage = await sharp(Buffer.from(trimmed.imageBase64, 'base64'))
    .extend({ ...margins, background: 'white' })
    .toBuffer();
  expect(Math.min(...Object.values(margins))).toBeGreaterThan(0);
  expect(
    getMeanDifference(
      await decodeImage(extendedImage),
      await decodeImage(Buffer.from(whole.imageBase64, 'base64')),
    ),
  ).toBe(0);
});

test('a scale above the canvas limit is reduced to the largest that fits', async () => {
  const { width, height } = await engine.call('renderPage', {
    ...renderParams,
    scale: 100,
    imageFormat: 'jpg',
  });

  expect(width * height).toBeLessThanOrEqual(MAX_CANVAS_PIXELS);
  expect((width + 1) * (height + 1)).toBeGreaterThan(MAX_CANVAS_PIXELS);
});

test.each([
  ['file_not_found', { inputFile: { path: 'missing.pdf' } }],
  ['corrupt_file', { inputFile: { path: 'empty.pdf' } }],
  ['limit_exceeded', { inputFile: { path: 'oversized.pdf' } }],
  ['invalid_request', { inputFile: { path: '../outside.pdf' } }],
  ['invalid_request', { pageIndex: 8 }],
  ['invalid_request', { scale: 0 }],
])('renderPage rejects with %s for %j', async (code, params) => {
  await expect(engine.call('renderPage', { ...renderParams, ...params })).rejects.toMatchObject({
    code,
  });
});

test.each([
  [undefined, 'password_required'],
  ['wrong', 'incorrect_password'],
])('a cached protected document refuses the password %s', async (password, code) => {
  await engine.call('inspectDocument', {
    inputFile: { path: 'protected.pdf', password: 'secret' },
  });

  const call = engine.call('inspectDocument', { inputFile: { path: 'protected.pdf', password } });

  await expect(call).rejects.toMatchObject({ code });
});

test('a protected document can be unlocked and closed repeatedly', async () => {
  const params = { inputFile: { path: 'protected.pdf' } };

  for (let cycleIndex = 0; cycleIndex < 5; cycleIndex++) {
    await engine.call('inspectDocument', {
      inputFile: { ...params.inputFile, password: 'secret' },
    });
    await engine.call('closeDocument', params);

    await expect(engine.call('inspectDocument', params)).rejects.toMatchObject({
      code: 'password_required',
    });
  }
});

test('closeDocument removes a file from the cache', async () => {
  const params = { inputFile: { path: 'deleted.pdf' } };
  await fileSystem.copyFile(inputFile.path, 'deleted.pdf');
  await engine.call('inspectDocument', params);
  await fileSystem.deletePath('deleted.pdf');

  await engine.call('closeDocument', params);

  await expect(engine.call('inspectDocument', params)).rejects.toMatchObject({
    code: 'file_not_found',
  });
});

test('an output that replaces its input is not served from the cache', async () => {
  const params = { inputFile: { path: 'replaced.pdf' } };
  await fileSystem.copyFile(inputFile.path, 'replaced.pdf');
  await engine.call('inspectDocument', params);

  await engine.call('encryptDocument', {
    ...params,
    newPassword: 'secret',
    outputPath: 'replaced.pdf',
  });

  await expect(engine.call('inspectDocument', params)).rejects.toMatchObject({
    code: 'password_required',
  });
});

test('a write completes after the process is killed in the middle of it', async () => {
  const attachment = randomBytes(5_000_000);
  writeFileSync(resolvePath('attachment'), attachment);
  const attachArguments = ['--add-attachment', resolvePath('attachment'), '--'];
  runCommand('qpdf', [resolvePath(inputFile.path), ...attachArguments, resolvePath('large.pdf')]);
  await engine.call('inspectDocument', { inputFile });
  const firstPid = await engine.getRendererPid();
  vi.spyOn(fileSystem, 'appendRanges').mockImplementationOnce(engine.terminatePage);

  await engine.call('encryptDocument', {
    inputFile: { path: 'large.pdf' },
    newPassword: 'secret',
    outputPath: 'out.pdf',
  });

  const readArguments = [
    '--password=secret',
    '--show-attachment=attachment',
    resolvePath('out.pdf'),
  ];
  expect(runCommand('qpdf', readArguments).stdout.equals(attachment)).toBe(true);
  expect(await engine.getRendererPid()).not.toBe(firstPid);
  expect(listFiles(resolvePath('engine'))).toEqual([]);
});

test.each([-1, 1])(
  'verifyConcatenation rejects a sizeBytes that differs by %i',
  async (difference) => {
    const parts = [{ sizeBytes: statSync(resolvePath(inputFile.path)).size + difference }];

    const result = engine.call('verifyConcatenation', { path: inputFile.path, parts });

    await expect(result).rejects.toMatchObject({ code: 'corrupt_file' });
  },
);
