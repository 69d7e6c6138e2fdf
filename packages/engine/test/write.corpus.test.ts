import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getDisplayToPdfMatrix, transformRect } from '@paperdesk/geometry';
import { findChangedRect } from '@paperdesk/test-support/bitmap';
import { runCommand } from '@paperdesk/test-support/command';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { hashPages } from '@paperdesk/test-support/pageHashes';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { renderWithPoppler } from '@paperdesk/test-support/poppler';
import { listWarningKinds, readQpdfJson } from '@paperdesk/test-support/qpdf';
import { beforeAll, describe, expect, test } from 'vitest';
import { setUpEngine } from './support/setUpEngine';

const NEW_PASSWORD = 'clé secrète';
/** Not an integer: decryption rounds page boxes to 32-bit floats, and Poppler rounds sizes up. */
const SHORT_SIDE_PIXELS = 199.37;
const SIGNATURE_PIXEL_RECT = { x: 10, y: 10, width: 150, height: 60 };
/** The stroke's overhang and antialiasing, on both sides. */
const TOLERANCE_PIXELS = 4;

const { engine, rootDirectory } = await setUpEngine();

function resolvePath(file) {
  return path.join(rootDirectory, file.path);
}

function runQpdf(file, ...args) {
  const inputArgs = [`--password=${file.password ?? ''}`, '--warning-exit-0', resolvePath(file)];
  return runCommand('qpdf', [...inputArgs, ...args]).stdout.toString();
}

function hashFilePages(file) {
  return hashPages(resolvePath(file), file.password);
}

/**
 * Returns a copy whose real numbers outside streams are 32-bit floats. Decryption rounds them so,
 * and that can move an edge that Poppler snaps to the pixel grid.
 */
function roundRealNumbers(file) {
  const roundedFile = { path: `rounded-${file.path}` };
  const jsonPath = `${resolvePath(roundedFile)}.json`;
  const objects = JSON.parse(
    runQpdf(file, '--json-output', '--json-stream-data=none'),
    (_key, value) =>
      typeof value === 'number' && !Number.isInteger(value) ? Math.fround(value) : value,
  );
  writeFileSync(jsonPath, JSON.stringify(objects));
  runQpdf(
    file,
    '--decrypt',
    '--stream-data=preserve',
    `--update-from-json=${jsonPath}`,
    resolvePath(roundedFile),
  );
  return roundedFile;
}

function listSignatureStatuses(file) {
  const { stdout } = runCommand('pdfsig', ['-nocert', resolvePath(file)], [0, 1]);
  return stdout.toString().match(/Signature Validation: .*/g);
}

describe.each(listCorpusFiles('pdf'))('$path', (corpusFile) => {
  const { absolutePath, password, isEncrypted, needsPassword, signatureCount } = corpusFile;
  const inputFile = { path: path.basename(absolutePath), password };
  const signedFile = { path: `signed-${inputFile.path}`, password };
  const protectedFile = { path: `protected-${inputFile.path}`, password: NEW_PASSWORD };
  const unprotectedFile = { path: `unprotected-${inputFile.path}` };
  const hasForm = corpusFile.formFieldCount > 0;
  let scale, info, source;

  function renderPage(file) {
    return renderWithPoppler(resolvePath(file), { scale, password: file.password });
  }

  function readStructure(file) {
    const { fields, ...structure } = readPdfStructure(resolvePath(file), { ...file, hasForm });
    return { ...structure, fieldNames: fields.map(({ name }) => name) };
  }

  function compareWithSource(file) {
    return {
      structure: readStructure(file),
      newWarnings: listWarningKinds(resolvePath(file), file).filter(
        (kind) => !source.warningKinds.includes(kind),
      ),
      changedRect: findChangedRect(source.page, renderPage(file)),
    };
  }

  beforeAll(async () => {
    copyFileSync(absolutePath, resolvePath(inputFile));
    info = await engine.call('inspectDocument', { inputFile });
    const [page] = info.pages;
    scale = SHORT_SIDE_PIXELS / Math.min(page.width, page.height);
    source = {
      structure: readStructure(inputFile),
      pageHashes: hashFilePages(inputFile),
      page: renderPage(inputFile),
      warningKinds: listWarningKinds(resolvePath(inputFile), inputFile),
    };
    expect(source.pageHashes).toHaveLength(corpusFile.pageCount);

    const displayRect = transformRect(SIGNATURE_PIXEL_RECT, [1 / scale, 0, 0, 1 / scale, 0, 0]);
    const signature = {
      pageIndex: 0,
      rect: transformRect(displayRect, getDisplayToPdfMatrix(page)),
      svgPath: 'M0 0V10H30V0Q15 10 0 0',
      color: '#c000c0',
      strokeWidth: 2 / scale,
    };
    await engine.call('applySignatures', {
      inputFile,
      signatures: [signature],
      outputPath: signedFile.path,
    });
    await engine.call('encryptDocument', {
      inputFile,
      newPassword: NEW_PASSWORD,
      outputPath: protectedFile.path,
    });
    await engine.call('decryptDocument', {
      inputFile: protectedFile,
      outputPath: unprotectedFile.path,
    });
  });

  test('signing changes only the pixels of the signature', () => {
    const { changedRect, ...result } = compareWithSource(signedFile);

    expect(result).toEqual({ structure: source.structure, newWarnings: [] });
    expect(hashFilePages(signedFile).slice(1)).toEqual(source.pageHashes.slice(1));
    for (const [key, expected] of Object.entries(SIGNATURE_PIXEL_RECT)) {
      expect(Math.abs(changedRect[key] - expected), key).toBeLessThanOrEqual(TOLERANCE_PIXELS);
    }
  });

  test.each([
    ['protected', protectedFile, { encrypted: true, parameters: { R: 6 } }],
    ['unprotected', unprotectedFile, { encrypted: false }],
  ])('the %s copy matches the source', (_name, file, encrypt) => {
    expect(readQpdfJson(resolvePath(file), 'encrypt', file)).toMatchObject(encrypt);
    expect(compareWithSource(file)).toEqual({
      structure: source.structure,
      newWarnings: [],
      changedRect: null,
    });
  });

  test('protecting changes no pixel of any page', () => {
    expect(hashFilePages(protectedFile)).toEqual(source.pageHashes);
  });

  test('unprotecting changes no pixel of any page', () => {
    expect(hashFilePages(roundRealNumbers(unprotectedFile))).toEqual(
      hashFilePages(roundRealNumbers(inputFile)),
    );
  });

  if (isEncrypted) {
    test('signing keeps the protection', async () => {
      const signedInfo = await engine.call('inspectDocument', { inputFile: signedFile });

      expect(signedInfo).toMatchObject({
        isEncrypted,
        needsPassword,
        permissions: info.permissions,
      });
    });
  } else if (signatureCount > 0) {
    test('signing keeps the validity of certificate signatures', () => {
      const statuses = listSignatureStatuses(signedFile);

      expect(statuses).not.toBeNull();
      expect(statuses).toEqual(listSignatureStatuses(inputFile));
    });
  }
});
