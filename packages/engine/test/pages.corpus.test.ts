import { copyFileSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { listCorpusFiles } from '@paperdesk/test-support/corpus';
import { hashPages } from '@paperdesk/test-support/pageHashes';
import { readPdfStructure } from '@paperdesk/test-support/pdfStructure';
import { listWarningKinds } from '@paperdesk/test-support/qpdf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { setUpEngine } from './support/setUpEngine';

const FORM_FILE = { path: 'linked-form-a.pdf' };
const FORM_COUNTS = { pageCount: 3, fieldCount: 2, outlineCount: 3 };

const { engine, resolvePath } = await setUpEngine(FORM_FILE.path);

function listPages(inputIndex, pageCount) {
  return Array.from({ length: pageCount }, (_, pageIndex) => ({ inputIndex, pageIndex }));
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
      const pdfPath = resolvePath(relativePath);
      return {
        ...readPdfStructure(pdfPath, { password, hasForm: formFieldCount > 0 }),
        pageHashes: hashPages(pdfPath, password),
        warnings: listWarningKinds(pdfPath, { password }),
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
      mkdirSync(resolvePath(directory));
      copyFileSync(absolutePath, resolvePath(inputFile.path));
      source = inspectFile(inputFile.path);
      expect(source.pageHashes).toHaveLength(pageCount);
    });
    afterAll(() => rmSync(resolvePath(directory), { recursive: true }));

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
