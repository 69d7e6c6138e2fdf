import { appendFileSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import { AppError, BYTES_PER_MEGABYTE, MAX_PDF_BYTES } from '@paperdesk/contracts';
import { decodeImage } from '@paperdesk/test-support/decodeImage';
import { getFixturePath } from '@paperdesk/test-support/fixtures';
import { describe, expect, test, vi } from 'vitest';

import { createDocument, createDocuments } from '../../src/library/createDocuments';
import { withStagedFiles } from '../../src/library/images/stagedFiles';
import { importPdf } from '../../src/library/importPdf';
import { putRow } from '../../src/library/rowChanges';
import { DEFAULT_PDF_PATH, PASSWORD, setUpTestLibrary } from './testLibrary';

const context = setUpTestLibrary();
const pdfBytes = readFileSync(DEFAULT_PDF_PATH);
const EMPTY_STATE = { documents: [], files: [] };

describe('importPdf', () => {
  function writeSourceFile(content: Buffer | string) {
    const sourcePath = path.join(context.testDirectory, 'source.pdf');
    writeFileSync(sourcePath, content);
    return sourcePath;
  }

  test('stores the unchanged file with its row', async () => {
    const document = await context.addDocument({ name: 'Lease: 2026.PDF' });

    expect(document).toMatchObject({
      name: 'Lease 2026',
      pageCount: 3,
      sizeBytes: pdfBytes.length,
      source: 'import',
      isProtected: false,
    });
    expect(readFileSync(context.resolvePath(document.filePath))).toEqual(pdfBytes);
    expect(context.listFiles()).toEqual([document.filePath, document.thumbnailPath]);
  });

  test('writes a thumbnail that is 240 pixels long', async () => {
    const { thumbnailPath } = await context.addDocument();

    const { width, height } = await decodeImage(context.resolvePath(thumbnailPath));
    expect(Math.max(width, height)).toBe(240);
  });

  test('gives concurrent imports of one name distinct names', async () => {
    const documents = await Promise.all([1, 2, 3].map(() => context.addDocument()));

    expect(documents.map(({ name }) => name).sort()).toEqual(['Lease', 'Lease (2)', 'Lease (3)']);
  });

  test.each([
    ['an empty file', ''],
    ['a truncated PDF', pdfBytes.subarray(0, 60)],
    ['an HTML page', '<html>Sign in</html>'],
    ['a Word file', readFileSync(getFixturePath('letter.docx'))],
  ])('refuses %s and leaves nothing behind', async (_, content) => {
    const result = context.addDocument({ sourcePath: writeSourceFile(content) });

    await expect(result).rejects.toMatchObject({ code: 'corrupt_file' });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });

  test('refuses a file past the size limit without opening it', async () => {
    const sourcePath = writeSourceFile(pdfBytes);
    truncateSync(sourcePath, MAX_PDF_BYTES + 1);
    vi.spyOn(context.engine, 'call').mockRejectedValue(new Error('the engine is unavailable'));

    const result = context.addDocument({ sourcePath });

    await expect(result).rejects.toMatchObject({ code: 'limit_exceeded' });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });

  test('stores a protected file without a thumbnail or its password', async () => {
    const document = await context.addProtectedDocument();

    expect(document).toMatchObject({ isProtected: true, pageCount: 3, thumbnailPath: null });
    expect(context.listFiles()).toEqual([document.filePath]);
    expect(context.findFilesContaining(PASSWORD)).toEqual([]);
  });

  test('leaves nothing behind if the password prompt is dismissed', async () => {
    const result = context.addDocument({ sourcePath: context.createProtectedPdf() });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });

  test('gives unavailable_file, not storage_full, for an unavailable file among several', async () => {
    const { library, platform, device } = context;
    const pickedFiles = await device.createPickedFiles([DEFAULT_PDF_PATH, DEFAULT_PDF_PATH]);
    const error = new AppError('unavailable_file', 'the provider is offline');
    vi.spyOn(platform.fileSystem, 'importFile').mockRejectedValueOnce(error);

    const result = withStagedFiles(library, pickedFiles, ([file]) => importPdf(library, file, {}));

    await expect(result).rejects.toBe(error);
  });

  test.each(['moveFile', 'writeFile'])('gives storage_full if %s fails', async (methodName) => {
    vi.spyOn(context.platform.fileSystem, methodName).mockRejectedValue(new Error('ENOSPC'));

    await expect(context.addDocument()).rejects.toMatchObject({ code: 'storage_full' });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });
});

describe('createDocuments', () => {
  const PART = { name: 'Part', source: 'split' } as const;
  const writePdf = (outputPath: string) => cp(DEFAULT_PDF_PATH, context.resolvePath(outputPath));

  const writePdfs = (outputs) => Promise.all(outputs.map(({ outputPath }) => writePdf(outputPath)));

  test('adds several documents in order', async () => {
    const documents = await createDocuments(context.library, [PART, PART], writePdfs);

    expect(documents.map(({ name }) => name)).toEqual(['Part', 'Part (2)']);
  });

  test('writes thumbnails only for the first ten documents', async () => {
    const documents = await createDocuments(context.library, Array(11).fill(PART), writePdfs);

    expect(documents.findIndex(({ thumbnailPath }) => thumbnailPath === null)).toBe(10);
  });

  async function createPaddedDocuments(documentCount: number, paddingBytes: number) {
    const document = await PDFDocument.load(pdfBytes);
    document.context.register(document.context.stream(new Uint8Array(paddingBytes)));
    const paddedPath = path.join(context.testDirectory, 'padded.pdf');
    writeFileSync(paddedPath, await document.save());
    return createDocuments(context.library, Array(documentCount).fill(PART), (outputs) =>
      Promise.all(outputs.map(({ outputPath }) => cp(paddedPath, context.resolvePath(outputPath)))),
    );
  }

  test('reads each large file once, for its verification and its thumbnail', async () => {
    const getUri = vi.spyOn(context.engineFileSystem, 'getUri');

    const documents = await createPaddedDocuments(2, 20 * BYTES_PER_MEGABYTE);

    expect(getUri.mock.calls.flat()).toEqual(documents.map(({ filePath }) => filePath));
  });

  test.each([
    [0, 1],
    [200_000, 0],
  ])('verifies files with paddingBytes %i through %i copies', async (paddingBytes, copyCount) => {
    const appendRanges = vi.spyOn(context.platform.fileSystem, 'appendRanges');

    await createPaddedDocuments(5, paddingBytes);

    expect(appendRanges).toHaveBeenCalledTimes(copyCount);
  });

  test.each([2, 40])('adds none if the last of %i files is damaged', async (fileCount) => {
    const result = createDocuments(
      context.library,
      Array(fileCount).fill(PART),
      async (outputs) => {
        await writePdfs(outputs);
        writeFileSync(context.resolvePath(outputs.at(-1).outputPath), 'damaged');
      },
    );

    await expect(result).rejects.toMatchObject({ code: 'corrupt_file' });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });

  test('gives each of many files its own page count, and leaves no other file', async () => {
    const pageCounts = [3, 1, 6, 2, 5, 4];
    const parts = pageCounts.map((pageCount) => ({ ...PART, pageCount }));

    const documents = await createDocuments(context.library, parts, async (outputs) => {
      for (const { outputPath, pageCount } of outputs) {
        const document = await PDFDocument.create();
        while (document.getPageCount() < pageCount) document.addPage();
        const content = await document.saveAsBase64();
        await context.platform.fileSystem.writeFile(outputPath, content, 'base64');
      }
    });

    expect(documents.map(({ pageCount }) => pageCount)).toEqual(pageCounts);
    expect(context.listFiles()).toEqual(
      documents.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath]).sort(),
    );
  });

  test('opens each of many protected files with its password', async () => {
    const sourcePath = context.createProtectedPdf();
    const parts = Array(5).fill({ ...PART, password: PASSWORD });

    const documents = await createDocuments(context.library, parts, (outputs) =>
      Promise.all(outputs.map(({ outputPath }) => cp(sourcePath, context.resolvePath(outputPath)))),
    );

    expect(documents).toMatchObject(Array(5).fill({ isProtected: true, pageCount: 3 }));
  });

  test.each([
    ['missing', 'file_not_found', (filePath) => rmSync(filePath)],
    ['empty', 'corrupt_file', (filePath) => truncateSync(filePath, 0)],
    ['truncated', 'corrupt_file', (filePath) => truncateSync(filePath, 60)],
    [
      'partly updated',
      'corrupt_file',
      (filePath) => appendFileSync(filePath, '9 0 obj ('.padEnd(99)),
    ],
  ])('adds none if a file between complete ones is %s', async (_, code, damageFile) => {
    const result = createDocuments(context.library, Array(5).fill(PART), async (outputs) => {
      await writePdfs(outputs);
      damageFile(context.resolvePath(outputs[2].outputPath));
    });

    await expect(result).rejects.toMatchObject({ code });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });

  test('adds none if it is cancelled after the files are written', async () => {
    const controller = new AbortController();
    const writeAndCancel = (outputPath) => writePdf(outputPath).then(() => controller.abort());

    const result = createDocument(context.library, PART, writeAndCancel, controller);

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(context.getState()).toMatchObject(EMPTY_STATE);
  });

  test('commits other changes with the document', async () => {
    const getChanges = (id) => [putRow('readingPositions', { id, pageIndex: 2 })];

    const { id } = await createDocument(context.library, { ...PART, getChanges }, writePdf);

    expect(context.getState().readingPositions).toEqual([{ id, pageIndex: 2 }]);
  });
});
