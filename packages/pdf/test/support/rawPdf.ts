/** Builds PDF syntax as Latin-1 text, for file structures that no tool writes on request. */
import { writePdf } from './pdfFiles';

export function formatStream(contents, entries = `/Length ${contents.length}`) {
  return `<<${entries}>>\nstream\n${contents}\nendstream`;
}

export function formatText(text, y = 250) {
  return `BT /F1 12 Tf 20 ${y} Td (${text}) Tj ET`;
}

export function formatPage(entries = '/Contents 4 0 R') {
  return `<</Type/Page/Parent 2 0 R${entries}>>`;
}

export function formatPageTree(kids, pageCount) {
  return `<</Type/Pages/Kids[${kids}]/Count ${pageCount}/MediaBox[0 0 300 300]/Resources 5 0 R>>`;
}

const BASE_OBJECTS = {
  1: '<</Type/Catalog/Pages 2 0 R>>',
  2: formatPageTree('3 0 R', 1),
  3: formatPage(),
  4: formatStream(formatText('original')),
  5: '<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>',
  6: '<</Title(Lease)/Producer(Scanner)/ModDate(D:20200102030405Z)>>',
};

/** The pixels that the default signature covers on the page of `buildPdf`. */
export const SIGNATURE_PIXEL_RECT = { x: 99, y: 159, width: 122, height: 42 };

/** Appends a revision. Each of `objects` is a body, the offset of an existing one, or null (free). */
export function appendRevision(previousText, objects, trailerEntries = '') {
  let text = previousText;
  let table = 'xref\n0 1\n0000000000 65535 f \n';
  for (const [objectNumber, value] of Object.entries(objects)) {
    const offset = typeof value === 'number' ? value : text.length;
    const entry =
      value === null ? '0000000000 00001 f' : `${String(offset).padStart(10, '0')} 00000 n`;
    table += `${objectNumber} 1\n${entry} \n`;
    if (typeof value === 'string') text += `${objectNumber} 0 obj\n${value}\nendobj\n`;
  }
  // An unbounded `\d+` can overflow V8's backtracking stack on a stream of digits.
  const objectHeaders = [...text.matchAll(/^(\d{1,10}) 0 obj/gm)];
  const size = Math.max(...objectHeaders.map((match) => Number(match[1]))) + 1;
  const previousOffset = /^.*startxref\n(\d+)/s.exec(previousText)?.[1];
  const previousEntry = previousOffset ? `/Prev ${previousOffset}` : '';
  const trailer = `<</Size ${size}/Root 1 0 R/Info 6 0 R${previousEntry}${trailerEntries}>>`;
  return `${text}${table}trailer\n${trailer}\nstartxref\n${text.length}\n%%EOF\n`;
}

/** Returns a one-page file with the text "original". `objects` add to or replace its objects. */
export function buildPdf(objects = {}) {
  return appendRevision('%PDF-1.4\n', { ...BASE_OBJECTS, ...objects });
}

export function writeRawPdf(text = buildPdf()) {
  return writePdf(Buffer.from(text, 'latin1'));
}
