import { extractText } from '@paperdesk/test-support/poppler';
import { readQpdfJson } from '@paperdesk/test-support/qpdf';

import { loadDocument } from '../../src/document/loadDocument';
import { reconcileAppearances } from '../../src/forms/reconcileAppearances';
import { assembleDocument } from '../../src/pages/assembleDocument';
import { loadFont } from '../annotations/flattenPdf';
import { readSource, writePdf } from '../support/pdfFiles';
import {
  buildPdf,
  formatPage,
  formatPageTree,
  formatStream,
  formatText,
  writeRawPdf,
} from '../support/rawPdf';

export const FONTS = '/Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>';

/** Each of `pages` is `[inputIndex, pageIndex, rotationDegrees?]`. Returns the output's path. */
export async function assemblePdf(inputPaths, pages, { password, ...options } = {}) {
  const inputs = await Promise.all(
    inputPaths.map((inputPath) => loadDocument(readSource(inputPath, password))),
  );
  await reconcileAppearances(
    inputs.map(({ document }) => document),
    loadFont,
  );
  const references = pages.map(([inputIndex, pageIndex, rotationDegrees = 0]) => ({
    inputIndex,
    pageIndex,
    rotationDegrees,
  }));
  return writePdf(await assembleDocument(inputs, { pages: references, ...options }));
}

export function selectPages(inputPath, pageIndexes, options?) {
  return assemblePdf(
    [inputPath],
    pageIndexes.map((pageIndex) => [0, pageIndex]),
    options,
  );
}

export function mergePdfs(inputPaths, pageCount = 2, options?) {
  const pages = inputPaths.flatMap((_path, inputIndex) =>
    Array.from({ length: pageCount }, (_, pageIndex) => [inputIndex, pageIndex]),
  );
  return assemblePdf(inputPaths, pages, options);
}

export function formatForm(contents, entries = '') {
  return formatStream(
    contents,
    `/Subtype/Form/BBox[0 0 300 300]/Length ${contents.length}${entries}`,
  );
}

/**
 * Writes a PDF whose first page (object 3) says "original" and whose second (object 7) says
 * "SECRET". Both inherit the resources in object 5. Numbers from 10 are free for `objects`.
 */
export function writeTwoPagePdf({
  catalog = '',
  firstPage = '',
  secondPage = '',
  firstContent = '',
  secondContent = '',
  resources = '',
  objects = {},
} = {}) {
  return writeRawPdf(
    buildPdf({
      1: `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
      2: formatPageTree('3 0 R 7 0 R', 2),
      3: formatPage(`/Contents 4 0 R${firstPage}`),
      4: formatStream(`${formatText('original')} ${firstContent}`),
      5: `<<${FONTS}${resources}>>`,
      7: formatPage(`/Contents 8 0 R${secondPage}`),
      8: formatStream(`${formatText('SECRET')} ${secondContent}`),
      ...objects,
    }),
  );
}

export function listFirstLines(pdfPath, options?) {
  const pageTexts = extractText(pdfPath, options).split('\f').slice(0, -1);
  return pageTexts.map((text) => text.split('\n')[0]);
}

/** Returns qpdf's JSON of the trailer with references resolved and without the prefixes of keys and text. */
export function readTrailer(pdfPath) {
  const [, objects] = readQpdfJson(pdfPath, 'qpdf');
  const copies = new Map();
  function resolveValue(value) {
    if (typeof value === 'string') {
      const object = objects[`obj:${value}`];
      return object ? resolveValue(object.stream?.dict ?? object.value) : value.replace(/^u:/, '');
    }
    if (typeof value !== 'object' || value === null) return value;
    if (!copies.has(value)) {
      copies.set(value, Array.isArray(value) ? [] : {});
      for (const [key, child] of Object.entries(value)) {
        copies.get(value)[key.replace('/', '')] = resolveValue(child);
      }
    }
    return copies.get(value);
  }
  return resolveValue(objects.trailer.value);
}

/** Returns the 1-based target page of each link on the page at `pageIndex`, or null for none. */
export function listLinkTargets(pdfPath, pageIndex) {
  const { Pages, Names } = readTrailer(pdfPath).Root;
  const names = Names?.Dests.Names;
  const links = Pages.Kids[pageIndex].Annots.filter(({ Subtype }) => Subtype === '/Link');
  return links.map((link) => {
    const entry = link.Dest ?? link.A?.D;
    const destination = typeof entry === 'string' ? names[names.indexOf(entry) + 1] : entry;
    return destination ? Pages.Kids.indexOf(destination[0]) + 1 : null;
  });
}
