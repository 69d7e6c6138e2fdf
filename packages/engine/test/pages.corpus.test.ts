import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { startEngine } from '@paperdesk/node-host/engineHost';
import { runCommand } from '@paperdesk/test-support/command';
import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { getQpdfWarnings } from '@paperdesk/test-support/qpdf';
import { createTemporaryDirectory } from '@paperdesk/test-support/temporaryDirectory';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const FORM_FILE = { path: 'linked-form-a.pdf' };
const FORM_COUNTS = { pageCount: 3, fieldCount: 2, outlineCount: 3 };
const IMAGE_SIDE_PIXELS = 128;
const IMAGE_BYTES =
  `P6\n${IMAGE_SIDE_PIXELS} ${IMAGE_SIDE_PIXELS}\n255\n`.length + 3 * IMAGE_SIDE_PIXELS ** 2;

const rootDirectory = createTemporaryDirectory(FORM_FILE.path);
const engine = await startEngine(rootDirectory);
afterAll(async () => {
  await engine.close();
  rmSync(rootDirectory, { recursive: true });
});

function listPages(inputIndex, pageCount) {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({ inputIndex, pageIndex }));
}

/** Renders all pages in one process and returns a hash of the pixels of each. */
function hashPages(pdfPath, password = '') {
  const size = String(IMAGE_SIDE_PIXELS);
  const args = ['-cropbox', '-scale-to-x', size, '-scale-to-y', size, '-upw', password, pdfPath];
  const { stdout } = runCommand('pdftoppm', args);
  return Array.from({ length: stdout.length / IMAGE_BYTES }, (_, pageIndex) => {
    const image = stdout.subarray(pageIndex * IMAGE_BYTES, (pageIndex + 1) * IMAGE_BYTES);
    return createHash('sha256').update(image).digest('base64');
  });
}

function listFieldNames(...files) {
  return new Set(files.flatMap(({ fields }) => fields.map(({ name }) => name)));
}

function listOutlineTitles(...files) {
  return new Set(files.flatMap(({ outline }) => outline.map(({ title }) => title)));
}

describe.each(listCorpusFiles('pdf'))(
  '$path',
  ({ absolutePath, password, pageCount, formFieldCount }) => {
    const directory = path.basename(absolutePath);
    const inputFile = { path: `${directory}/input.pdf`, password };
    const pages = listPages(1, pageCount);
    let outputCount = 0;
    let source;

    function inspectFile(relativePath) {
      const pdfPath = path.join(rootDirectory, relativePath);
      return {
        ...readPdfStructure(pdfPath, { password, hasForm: formFieldCount > 0 }),
        pageHashes: hashPages(pdfPath, password),
        // Without file names, offsets and object numbers, which a rewrite changes.
        warnings: getQpdfWarnings(pdfPath, { password }).map((text) =>
          text.replace(/^.*: |\d+/g, ''),
        ),
      };
    }

    async function assembleFiles(...pageLists) {
      const outputs = pageLists.map((pages) => ({
        path: `${directory}/${outputCount++}.pdf`,
        pages,
      }));
      await engine.call('assemblePages', { inputFiles: [FORM_FILE, inputFile], outputs });
      const files = outputs.map((output) => inspectFile(output.path));
      expect(source.warnings).toEqual(
        expect.arrayContaining(files.flatMap(({ warnings }) => warnings)),
      );
      return files;
    }

    beforeAll(() => {
      mkdirSync(path.join(rootDirectory, directory));
      copyFileSync(absolutePath, path.join(rootDirectory, inputFile.path));
      source = inspectFile(inputFile.path);
      expect(source.pageHashes).toHaveLength(pageCount);
    });
    afterAll(() => rmSync(path.join(rootDirectory, directory), { recursive: true }));

    test('a merge keeps its pages, fields and outline', async () => {
      const [merged] = await assembleFiles([...listPages(0, FORM_COUNTS.pageCount), ...pages]);

      const addedFieldCount = formFieldCount > 0 ? FORM_COUNTS.fieldCount : 0;
      expect(merged.pageHashes.slice(FORM_COUNTS.pageCount)).toEqual(source.pageHashes);
      expect(listFieldNames(merged).size).toBe(listFieldNames(source).size + addedFieldCount);
      expect(merged.outline).toHaveLength(source.outline.length + FORM_COUNTS.outlineCount);
    });

    test('a reversal keeps its pages, fields and outline', async () => {
      const [reversed] = await assembleFiles(pages.toReversed());

      expect(reversed.pageHashes.toReversed()).toEqual(source.pageHashes);
      expect(listFieldNames(reversed)).toEqual(listFieldNames(source));
      expect(reversed.outline).toMatchObject(
        source.outline.map(({ pageNumber, ...item }) =>
          pageNumber === null ? item : { ...item, pageNumber: pageCount + 1 - pageNumber },
        ),
      );
    });

    // The only split of a single page is the reversal above.
    if (pageCount > 1) {
      test('a split into odd and even pages keeps them, their fields and their outline', async () => {
        const splitByParity = (items) =>
          [0, 1].map((parity) => items.filter((_item, index) => index % 2 === parity));

        const parts = await assembleFiles(...splitByParity(pages));

        expect(parts.map(({ pageHashes }) => pageHashes)).toEqual(splitByParity(source.pageHashes));
        expect(listFieldNames(...parts)).toEqual(listFieldNames(source));
        expect(listOutlineTitles(...parts)).toEqual(listOutlineTitles(source));
      });
    }
  },
);
